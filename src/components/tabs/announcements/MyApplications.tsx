import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMyApplications} from '../../../hooks/announcements/useAnnouncements';
import {useRosterInvitations} from '../../../hooks/clubs/useClub';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import ApplicationCard from './ApplicationCard';
import InvitationCard from './InvitationCard';
import {listStyles} from './listStyles';

/** The player's roster invitations, then their applications. */
export default function MyApplications({
  onBrowse,
}: {
  onBrowse(): void;
}): ReactElement {
  const {t} = useTranslation();
  const applications = useMyApplications();
  const invitations = useRosterInvitations();
  useMarkNoticesRead('application');
  useMarkNoticesRead('club');
  return (
    <PagedList
      state={{
        ...applications,
        refetch: () =>
          Promise.all([applications.refetch(), invitations.refetch()]),
      }}
      contentContainerStyle={listStyles.content}
      keyExtractor={({application}) => application.id}
      getItemType={({application}) => application.state}
      renderItem={({item}) => <ApplicationCard item={item} />}
      ListHeaderComponent={
        <View>
          {invitations.data?.map(club => (
            <InvitationCard key={club.userId} club={club} />
          ))}
        </View>
      }
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t('announcements.empty.applications.title')}
          message={t('announcements.empty.applications.message')}>
          <Button
            variant="secondary"
            size="small"
            label={t('announcements.empty.applications.action')}
            onPress={onBrowse}
          />
        </EmptyState>
      }
    />
  );
}
