import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DecisionView} from '../../../../domain/moderation/views';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import DecisionSummary from './DecisionSummary';

interface Props {
  decision: DecisionView;
  now: number;
}

/** A decision on a report opens its case, where it can be reversed. */
export default function DecisionRow({decision, now}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {caseId, targetType} = decision.entry;
  const content = (
    <Row style={[commonStyles.borderTop, styles.row]}>
      <Column gap="xs" style={commonStyles.fill}>
        <Typography variant="meta" color="body" numberOfLines={1}>
          {joinDetails(
            targetType && t(`moderation.targets.${targetType}.name`),
            decision.subject?.displayName ?? t('moderation.deletedAccount'),
          )}
        </Typography>
        <DecisionSummary decision={decision} now={now} />
      </Column>
      {caseId !== null && <Icon glyph={ChevronRight} color="muted" />}
    </Row>
  );
  return caseId === null ? (
    content
  ) : (
    <Touchable onPress={() => navigation.navigate('ReportCase', {caseId})}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
