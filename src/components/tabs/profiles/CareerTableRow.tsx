import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CareerRow} from '../../../../domain/profiles/career';
import {commonStyles} from '../../../styles/commonStyles';
import {sizes, spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import CareerCells from './CareerCells';

interface Props {
  row: CareerRow;
  onPress?(): void;
}

export default function CareerTableRow({row, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const label = joinDetails(
    t('profiles.career.rowLabel', {...row}),
    row.isConfirmed && t('profiles.careerTable.confirmed'),
  );
  const content = (
    <>
      <Row gap="md" isWrapping style={commonStyles.fill}>
        <Typography variant="meta" color="muted" style={styles.season}>
          {row.season}
        </Typography>
        <Row gap="xs" style={commonStyles.shrink}>
          <Typography numberOfLines={2} style={commonStyles.shrink}>
            {row.clubName}
          </Typography>
          {row.isConfirmed && (
            <Icon glyph={CircleCheck} size="inline" color="accent" isBold />
          )}
        </Row>
      </Row>
      <CareerCells values={row} />
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...commonStyles.borderTop,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  season: {fontVariant: ['tabular-nums']},
});
