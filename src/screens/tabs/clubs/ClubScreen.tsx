import type {StaticScreenProps} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ClubContent from '../../../components/tabs/clubs/ClubContent';
import ProfileActions from '../../../components/tabs/profiles/ProfileActions';
import ProfileUnavailable from '../../../components/tabs/profiles/ProfileUnavailable';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useHasBlocked} from '../../../hooks/blocks/useBlocks';
import {useClubPage} from '../../../hooks/clubs/useClub';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function ClubScreen({
  route,
}: StaticScreenProps<{clubId: string}>): ReactElement {
  const {t} = useTranslation();
  const {clubId} = route.params;
  const state = useClubPage(clubId);
  const hasBlocked = useHasBlocked(state.data ? clubId : null);
  useMarkNoticesRead('club', clubId);

  const renderContent = (): ReactElement => {
    if (state.refusal?.code === 'profileNotAvailable') {
      return <ProfileUnavailable />;
    }
    if (hasBlocked) {
      return (
        <EmptyState
          icon={Ban}
          title={t('profiles.blocked.title')}
          message={t('profiles.blocked.message')}
        />
      );
    }
    return (
      <ResourceView state={state}>
        {page => <ClubContent page={page} onRefresh={state.refetch} />}
      </ResourceView>
    );
  };
  return (
    <Screen
      header={
        <Header
          title={t('common.club')}
          actions={
            state.data && <ProfileActions profile={state.data.profile} />
          }
        />
      }>
      {renderContent()}
    </Screen>
  );
}
