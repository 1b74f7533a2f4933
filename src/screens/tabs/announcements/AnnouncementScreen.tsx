import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AnnouncementContent from '../../../components/tabs/announcements/AnnouncementContent';
import AnnouncementMenu from '../../../components/tabs/announcements/AnnouncementMenu';
import ApplicantList from '../../../components/tabs/announcements/ApplicantList';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useAnnouncement} from '../../../hooks/announcements/useAnnouncements';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function AnnouncementScreen({
  route,
}: StaticScreenProps<{announcementId: string}>): ReactElement {
  const {t} = useTranslation();
  const {announcementId} = route.params;
  const state = useAnnouncement(announcementId);
  useMarkNoticesRead('announcement', announcementId);
  return (
    <Screen
      header={
        <Header
          title={t('announcements.title')}
          actions={
            state.data && (
              <AnnouncementMenu announcement={state.data.announcement} />
            )
          }
        />
      }>
      <ResourceView state={state}>
        {item =>
          item.counts ? (
            <ApplicantList
              item={item}
              counts={item.counts}
              refetchCounts={state.refetch}
            />
          ) : (
            <AnnouncementContent item={item} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
