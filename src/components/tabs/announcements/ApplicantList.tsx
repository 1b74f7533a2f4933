import Inbox from 'lucide-react-native/icons/inbox';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sumCounts} from '../../../../domain/announcements/counts';
import {
  APPLICATION_STATES,
  type AnnouncementItem,
  type ApplicationCounts,
  type ApplicationState,
} from '../../../../domain/announcements/types';
import {useApplicants} from '../../../hooks/announcements/useAnnouncements';
import {commonStyles} from '../../../styles/commonStyles';
import Chip from '../../ui/Chip';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import Row from '../../ui/Row';
import SectionHeading from '../../ui/SectionHeading';
import AnnouncementSummary from './AnnouncementSummary';
import ApplicantCard from './ApplicantCard';

interface Props {
  item: AnnouncementItem;
  counts: ApplicationCounts;
  refetchCounts(): Promise<unknown>;
}

/** A manager's own announcement with its applicants. */
export default function ApplicantList({
  item,
  counts,
  refetchCounts,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [selectedState, setSelectedState] = useState<ApplicationState | null>(
    null,
  );
  const applicants = useApplicants(item.announcement.id, selectedState);
  const filterStates = APPLICATION_STATES.filter(
    state => counts[state] > 0 || state === selectedState,
  );
  const hasFilters = filterStates.length > 1 || selectedState !== null;
  const getStateLabel = (state: ApplicationState): string =>
    state === 'submitted'
      ? t('announcements.applicants.new')
      : t(`announcements.states.${state}`);

  const header = (
    <Column gap="xxl" style={commonStyles.padded}>
      <AnnouncementSummary item={item} />
      <Column gap="xs">
        <SectionHeading
          title={t('announcements.applicants.title')}
          count={sumCounts(counts)}
        />
        {hasFilters && (
          <Row isWrapping>
            {filterStates.map(state => (
              <Chip
                key={state}
                label={`${getStateLabel(state)} · ${counts[state]}`}
                isSelected={state === selectedState}
                onPress={() =>
                  setSelectedState(state === selectedState ? null : state)
                }
              />
            ))}
          </Row>
        )}
      </Column>
    </Column>
  );
  return (
    <PagedList
      state={{
        ...applicants,
        refetch: () => Promise.all([applicants.refetch(), refetchCounts()]),
      }}
      keyExtractor={({application}) => application.id}
      renderItem={({item: applicant}) => (
        <ApplicantCard applicant={applicant} />
      )}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('announcements.empty.applicants.title')}
          message={
            item.announcement.state === 'open'
              ? t('announcements.empty.applicants.message')
              : undefined
          }
        />
      }
    />
  );
}
