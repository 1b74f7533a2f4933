import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OwnPlayerProfile from '../../../components/tabs/profiles/OwnPlayerProfile';
import ProfileActions from '../../../components/tabs/profiles/ProfileActions';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import TabHeader from '../../../components/ui/TabHeader';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';

export default function OwnProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const actions = (
    <>
      <ProfileActions profile={profile} />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.profile')} actions={actions} />}>
      <OwnPlayerProfile />
    </Screen>
  );
}
