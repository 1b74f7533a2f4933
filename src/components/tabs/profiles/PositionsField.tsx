import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {POSITIONS, type Position} from '../../../../domain/profiles/positions';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import {toggleItem} from '../../../utils/toggleItem';
import Field from '../../ui/Field';
import type {ControlProps} from '../../ui/FormControl';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import Pitch from './Pitch';

/** Chooses positions on a pitch. `value` keeps the order of selection. */
export default function PositionsField({
  value,
  error,
  onChange,
}: ControlProps<Position[]>): ReactElement {
  const {t} = useTranslation();
  const renderMarker = (position: Position): ReactElement => {
    const isSelected = value.includes(position);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t(`common.positions.${position}`)}
        onPress={() => onChange(toggleItem(value, position))}
        style={[
          commonStyles.center,
          styles.marker,
          isSelected && styles.selected,
        ]}>
        <Typography
          variant="captionStrong"
          color={isSelected ? 'canvas' : 'body'}
          maxFontSizeMultiplier={1.3}>
          {t(`common.positionCodes.${position}`)}
        </Typography>
      </Touchable>
    );
  };
  return (
    <Field
      label={t('profiles.editor.positions')}
      hint={t('profiles.editor.positionsHint')}
      error={error}>
      <Pitch positions={POSITIONS} renderMarker={renderMarker} />
      <Row isWrapping style={styles.tags}>
        {value.map((position, index) => (
          <Tag
            key={position}
            tone={index === 0 ? 'accent' : 'neutral'}
            label={joinDetails(
              t(`common.positions.${position}`),
              index === 0 && t('profiles.editor.mainPosition'),
            )}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  marker: {
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  tags: {rowGap: spacing.sm},
});
