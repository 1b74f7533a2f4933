import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AlertForm from '../../../components/tabs/matches/AlertForm';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useAlertSettings} from '../../../hooks/matches/useAlertSettings';

export default function MatchAlertsScreen(): ReactElement {
  const {t} = useTranslation();
  const settings = useAlertSettings();
  return (
    <Screen header={<Header title={t('matches.alerts.title')} />}>
      <ResourceView state={settings}>
        {savedSettings => <AlertForm savedSettings={savedSettings} />}
      </ResourceView>
    </Screen>
  );
}
