import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AnnouncementForm from '../../../components/tabs/announcements/AnnouncementForm';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';

export default function CreateAnnouncementScreen(): ReactElement {
  const {t} = useTranslation();
  const {city} = useOwnProfile();
  return (
    <Screen
      header={<Header hasCloseButton title={t('announcements.create')} />}>
      <AnnouncementForm initialValues={{position: '', city, description: ''}} />
    </Screen>
  );
}
