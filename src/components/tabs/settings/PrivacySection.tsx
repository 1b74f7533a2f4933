import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REQUEST_AUDIENCES,
  type UserSettings,
} from '../../../../domain/settings/types';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useVisitorAccess} from '../../../hooks/profiles/useVisitorAccess';
import {useUpdateSettings} from '../../../hooks/settings/useSettings';
import SwitchRow from '../../ui/SwitchRow';
import ChoiceRow from './ChoiceRow';
import LinkRow from './LinkRow';
import SettingsSection from './SettingsSection';

export default function PrivacySection({
  settings,
}: {
  settings: UserSettings;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isMinor, kind} = useOwnProfile();
  const visitorAccess = useVisitorAccess();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection
      title={t('settings.privacy.title')}
      footnote={isMinor ? t('settings.privacy.minorFootnote') : undefined}>
      {visitorAccess.canChange && (
        <SwitchRow
          icon={Globe}
          label={t('settings.privacy.visitors')}
          description={t('settings.privacy.visitorsDescription')}
          value={visitorAccess.isOpenToVisitors}
          onChange={visitorAccess.setOpenToVisitors}
        />
      )}
      {kind === 'player' && (
        <SwitchRow
          icon={Binoculars}
          label={t('settings.privacy.scouting')}
          description={t('settings.privacy.scoutingDescription')}
          value={settings.shownInScouting}
          onChange={shownInScouting => updateSettings({shownInScouting})}
        />
      )}
      <ChoiceRow
        icon={MessageCircle}
        label={t('settings.privacy.requests')}
        value={settings.requestsFrom}
        options={REQUEST_AUDIENCES.map(value => ({
          value,
          label: t(`settings.privacy.audiences.${value}`),
        }))}
        onChange={requestsFrom => updateSettings({requestsFrom})}
      />
      <LinkRow
        icon={Ban}
        label={t('blocks.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsSection>
  );
}
