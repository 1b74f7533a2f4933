import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SignOutHeader from '../../components/auth/SignOutHeader';
import ActionExplanation from '../../components/tabs/moderation/ActionExplanation';
import AppealCard from '../../components/tabs/moderation/AppealCard';
import DataRightsLinks from '../../components/tabs/settings/DataRightsLinks';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import {useAccount} from '../../hooks/accounts/useAccount';

export default function SuspendedScreen(): ReactElement {
  const {t} = useTranslation();
  const {suspension} = useAccount();
  return (
    <Screen header={<SignOutHeader />}>
      <ScrollContent>
        {suspension && (
          <ActionExplanation
            icon={ShieldAlert}
            title={t('moderation.suspended.title')}
            message={t('moderation.suspended.message')}
            reason={suspension.reason}
            decidedAt={suspension.suspendedAt}
          />
        )}
        <AppealCard />
        <DataRightsLinks />
      </ScrollContent>
    </Screen>
  );
}
