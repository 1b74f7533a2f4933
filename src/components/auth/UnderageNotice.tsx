import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/accounts/useSession';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';

export default function UnderageNotice(): ReactElement {
  const {t} = useTranslation();
  const {signOutAndErase} = useSession();
  return (
    <Screen
      footer={<Button label={t('common.done')} onPress={signOutAndErase} />}>
      <EmptyState
        icon={Hourglass}
        title={t('refusals.underage')}
        message={t('accounts.underageMessage')}
      />
    </Screen>
  );
}
