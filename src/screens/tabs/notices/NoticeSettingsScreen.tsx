import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChannelSettings from '../../../components/tabs/notices/ChannelSettings';
import PushPermissionCard from '../../../components/tabs/notices/PushPermissionCard';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useSettings} from '../../../hooks/settings/useSettings';

export default function NoticeSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useSettings();
  return (
    <Screen header={<Header title={t('notices.settingsTitle')} />}>
      <ResourceView state={state}>
        {settings => (
          <ScrollContent>
            <PushPermissionCard />
            <ChannelSettings settings={settings} />
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}
