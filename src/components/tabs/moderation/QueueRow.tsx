import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isOverdue} from '../../../../domain/moderation/cases';
import type {CaseAction, ReportCase} from '../../../../domain/moderation/types';
import type {QueueItem} from '../../../../domain/moderation/views';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Touchable from '../../ui/Touchable';
import CaseActions from './CaseActions';
import CaseSummary from './CaseSummary';
import ContentBody from './ContentBody';

interface Props {
  item: QueueItem;
  now: number;
  /** Adds the content and, for a single report, the two most common actions. */
  isExpanded: boolean;
  onDecide(reportCase: ReportCase, action: CaseAction): void;
}

export default function QueueRow({
  item: {reportCase, firstReport, author},
  now,
  isExpanded,
  onDecide,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLate = isOverdue(reportCase, now);
  // A note or a second report must be read in the case before a decision.
  const hasActions =
    author !== null &&
    reportCase.reportCount === 1 &&
    firstReport.note.length === 0;
  return (
    <View style={[commonStyles.borderTop, isLate && styles.overdue]}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('ReportCase', {caseId: reportCase.id})
        }>
        <CaseSummary
          reportCase={reportCase}
          source={firstReport.source}
          authorName={author?.displayName ?? t('moderation.deletedAccount')}
          now={now}
          trailing={<Icon glyph={ChevronRight} color="muted" />}
        />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <View style={[styles.quote, isLate && styles.overdueQuote]}>
            <ContentBody content={firstReport.content} />
          </View>
          {hasActions && (
            <CaseActions
              reportCase={reportCase}
              actions={['dismiss', 'hide']}
              onSelect={onDecide}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overdue: {borderTopColor: colors.canvas, backgroundColor: colors.dangerWash},
  summary: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  details: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  quote: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  overdueQuote: {backgroundColor: colors.canvas},
});
