import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AnnouncementForm from '../../../components/tabs/announcements/AnnouncementForm';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useAnnouncement} from '../../../hooks/announcements/useAnnouncements';

export default function EditAnnouncementScreen({
  route,
}: StaticScreenProps<{announcementId: string}>): ReactElement {
  const {t} = useTranslation();
  const state = useAnnouncement(route.params.announcementId);
  return (
    <Screen header={<Header hasCloseButton title={t('announcements.edit')} />}>
      <ResourceView state={state}>
        {({announcement: {id, position, city, description}}) => (
          <AnnouncementForm
            announcementId={id}
            initialValues={{position, city, description}}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
