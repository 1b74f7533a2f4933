import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isSameContent} from '../../../../domain/moderation/masking';
import type {CaseView, ReportView} from '../../../../domain/moderation/views';
import {useNow} from '../../../hooks/core/useNow';
import {joinDetails} from '../../../utils/formatProfile';
import {formatDayAndTime} from '../../../utils/formatTime';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import ScrollContent from '../../ui/ScrollContent';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import AuthorCard from './AuthorCard';
import CaseSummary from './CaseSummary';
import CopyCard from './CopyCard';
import DecisionSummary from './DecisionSummary';
import MaskedText from './MaskedText';

export default function CaseContent({view}: {view: CaseView}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {reportCase, status, reports, currentContent, authors, decisions} =
    view;
  const [firstReport] = reports;
  const isEdited =
    currentContent !== null &&
    !isSameContent(currentContent, reports.at(-1)?.content);
  const hasChatCopy = ({precedingContent}: ReportView): boolean =>
    reportCase.targetType === 'match' && precedingContent.length > 0;
  return (
    <ScrollContent>
      {firstReport && (
        <>
          <CaseSummary
            reportCase={reportCase}
            source={firstReport.source}
            now={now}
          />
          <AuthorCard view={view} />
          <CopyCard
            content={firstReport.content}
            precedingContent={firstReport.precedingContent}
            authors={authors}
            now={now}
          />
        </>
      )}
      {status.targetState === 'hidden' && (
        <Hint icon={EyeOff} text={t('moderation.case.targetHidden')} />
      )}
      {status.targetState === 'deleted' && (
        <Hint icon={Info} text={t('moderation.case.targetDeleted')} />
      )}
      {isEdited && (
        <Column>
          <Hint icon={Pencil} text={t('moderation.case.targetEdited')} />
          <CopyCard content={currentContent} authors={authors} now={now} />
        </Column>
      )}

      <SectionHeading
        title={t('moderation.tabs.reports')}
        count={reportCase.reportCount}
      />
      {reports.map((report, index) => (
        <Column key={report.id}>
          <View>
            <Typography variant="bodyStrong">
              {t(`moderation.reasons.${report.reason}`)}
            </Typography>
            {report.note.length > 0 && (
              <MaskedText segments={report.note} color="body" />
            )}
            <Typography variant="meta" color="muted">
              {joinDetails(
                t(`moderation.sources.${report.source}`),
                formatDayAndTime(report.createdAt, now),
              )}
            </Typography>
          </View>
          {index > 0 &&
            (hasChatCopy(report) ||
              !isSameContent(report.content, reports[index - 1]?.content)) && (
              <CopyCard
                content={report.content}
                precedingContent={report.precedingContent}
                authors={authors}
                now={now}
              />
            )}
        </Column>
      ))}
      {reportCase.reportCount > reports.length && (
        <Hint
          icon={Info}
          text={t('moderation.case.reportLimit', {count: reports.length})}
        />
      )}

      {decisions.length > 0 && (
        <SectionHeading title={t('moderation.case.decisions')} />
      )}
      {decisions.map(decision => (
        <DecisionSummary
          key={decision.entry.id}
          decision={decision}
          now={now}
        />
      ))}
    </ScrollContent>
  );
}
