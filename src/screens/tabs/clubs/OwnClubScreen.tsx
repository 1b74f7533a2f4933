import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ClubContent from '../../../components/tabs/clubs/ClubContent';
import ProfileActions from '../../../components/tabs/profiles/ProfileActions';
import IconButton from '../../../components/ui/IconButton';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import TabHeader from '../../../components/ui/TabHeader';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useClubPage} from '../../../hooks/clubs/useClub';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function OwnClubScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const state = useClubPage(profile.userId);
  useMarkNoticesRead('club');
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.club')}
          actions={
            <>
              <ProfileActions profile={profile} />
              <IconButton
                icon={Settings}
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }>
      <ResourceView state={state}>
        {page => <ClubContent page={page} onRefresh={state.refetch} />}
      </ResourceView>
    </Screen>
  );
}
