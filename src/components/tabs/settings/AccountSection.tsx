import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSignOut} from '../../../hooks/accounts/useSignOut';
import {useDataExport} from '../../../hooks/settings/useDataRights';
import {colors} from '../../../styles/tokens';
import ListRow from '../../ui/ListRow';
import LinkRow from './LinkRow';
import SettingsSection from './SettingsSection';

export default function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dataExport = useDataExport();
  const signOut = useSignOut();
  const startExport = (): void => {
    if (!dataExport.isPending) {
      dataExport.run();
    }
  };
  return (
    <SettingsSection title={t('settings.account')}>
      <ListRow
        icon={Download}
        label={t('settings.export.action')}
        description={t('settings.export.description')}
        trailing={
          dataExport.isPending && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.muted}
            />
          )
        }
        onPress={startExport}
      />
      <ListRow
        icon={LogOut}
        label={t('accounts.signOut.action')}
        onPress={signOut}
      />
      <LinkRow
        icon={Trash}
        label={t('settings.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
