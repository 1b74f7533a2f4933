import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isOverdue} from '../../../../domain/moderation/cases';
import {useNow} from '../../../hooks/core/useNow';
import {
  useQueueCounts,
  useReportQueue,
} from '../../../hooks/moderation/useConsole';
import {useDecisionForm} from '../../../hooks/moderation/useDecisionForm';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import DecisionSheet from './DecisionSheet';
import QueueRow from './QueueRow';

export default function ReportQueue(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const queue = useReportQueue();
  const counts = useQueueCounts();
  const decision = useDecisionForm();

  const items = queue.data ?? [];
  const overdueRowCount = items.filter(({reportCase}) =>
    isOverdue(reportCase, now),
  ).length;
  // The server's counts include unloaded pages. The rows include cases that fell overdue since.
  const overdueCount = Math.max(
    overdueRowCount,
    counts.data?.overdueCaseCount ?? 0,
  );
  const openCount = Math.max(items.length, counts.data?.openCaseCount ?? 0);

  const renderHeading = (index: number): ReactElement => (
    <Row style={styles.heading}>
      <Typography
        role="heading"
        variant="bodyStrong"
        color={index < overdueRowCount ? 'danger' : 'ink'}
        style={commonStyles.fill}>
        {index < overdueRowCount
          ? joinDetails(t('moderation.queue.overdue'), String(overdueCount))
          : joinDetails(
              t('moderation.queue.upcoming'),
              String(openCount - overdueCount),
            )}
      </Typography>
      {index === 0 && (
        <Typography variant="meta" color="muted">
          {t('moderation.queue.order')}
        </Typography>
      )}
    </Row>
  );

  return (
    <>
      <PagedList
        state={{
          ...queue,
          refetch: () => Promise.all([queue.refetch(), counts.refetch()]),
        }}
        keyExtractor={({reportCase}) => reportCase.id}
        renderItem={({item, index}) => (
          <>
            {(index === 0 || index === overdueRowCount) && renderHeading(index)}
            <QueueRow
              item={item}
              now={now}
              isExpanded={index === 0}
              onDecide={decision.open}
            />
          </>
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.queue.emptyTitle')}
            message={t('moderation.queue.emptyMessage')}
          />
        }
      />
      <DecisionSheet decision={decision} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
