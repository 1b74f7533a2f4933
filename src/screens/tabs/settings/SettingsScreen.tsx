import {useNavigation} from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AccountSection from '../../../components/tabs/settings/AccountSection';
import LegalSection from '../../../components/tabs/settings/LegalSection';
import LinkRow from '../../../components/tabs/settings/LinkRow';
import PreferencesSection from '../../../components/tabs/settings/PreferencesSection';
import PrivacySection from '../../../components/tabs/settings/PrivacySection';
import Card from '../../../components/ui/Card';
import Header from '../../../components/ui/Header';
import ProfileRow from '../../../components/ui/ProfileRow';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useAccount, useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useSettings} from '../../../hooks/settings/useSettings';
import {commonStyles} from '../../../styles/commonStyles';

export default function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useAccount();
  const profile = useOwnProfile();
  const state = useSettings();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileRow profile={profile} avatarSize="large" />
        {role === 'moderator' && (
          <Card style={commonStyles.gutter}>
            <LinkRow
              icon={ShieldAlert}
              label={t('settings.moderation')}
              onPress={() => navigation.navigate('Moderation')}
            />
          </Card>
        )}
        <ResourceView state={state}>
          {settings => <PrivacySection settings={settings} />}
        </ResourceView>
        <PreferencesSection />
        <LegalSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
