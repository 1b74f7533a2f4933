import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../../domain/language';
import {useIsPlayer} from '../../../hooks/accounts/useAccount';
import {useLanguageChoice} from '../../../hooks/settings/useLanguageChoice';
import ChoiceRow from './ChoiceRow';
import LinkRow from './LinkRow';
import SettingsSection from './SettingsSection';

export default function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPlayer = useIsPlayer();
  const {choice, selectChoice} = useLanguageChoice();
  return (
    <SettingsSection title={t('settings.preferences')}>
      <LinkRow
        icon={Bell}
        label={t('notices.title')}
        onPress={() => navigation.navigate('NoticeSettings')}
      />
      {isPlayer && (
        <LinkRow
          icon={BellRing}
          label={t('matches.alerts.title')}
          onPress={() => navigation.navigate('MatchAlerts')}
        />
      )}
      <ChoiceRow
        icon={Languages}
        label={t('settings.language.title')}
        value={choice}
        options={[null, ...LANGUAGES].map(value => ({
          value,
          label: t(`settings.language.${value ?? 'device'}`),
        }))}
        onChange={selectChoice}
      />
    </SettingsSection>
  );
}
