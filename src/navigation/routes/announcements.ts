import Megaphone from 'lucide-react-native/icons/megaphone';
import {useAnnouncementsBadge} from '../../hooks/announcements/useAnnouncementsBadge';
import AnnouncementScreen from '../../screens/tabs/announcements/AnnouncementScreen';
import AnnouncementsScreen from '../../screens/tabs/announcements/AnnouncementsScreen';
import CreateAnnouncementScreen from '../../screens/tabs/announcements/CreateAnnouncementScreen';
import EditAnnouncementScreen from '../../screens/tabs/announcements/EditAnnouncementScreen';
import MakeOfferScreen from '../../screens/tabs/announcements/MakeOfferScreen';
import {createTabOptions} from '../tabOptions';

export const announcementsRoutes = {
  tabs: {
    Announcements: {
      screen: AnnouncementsScreen,
      linking: 'announcements',
      options: createTabOptions({
        labelKey: 'announcements',
        icon: Megaphone,
        useBadgeCount: useAnnouncementsBadge,
      }),
    },
  },
  active: {
    Announcement: {
      screen: AnnouncementScreen,
      linking: 'announcement/:announcementId',
    },
    CreateAnnouncement: CreateAnnouncementScreen,
    EditAnnouncement: {
      screen: EditAnnouncementScreen,
      linking: 'edit-announcement/:announcementId',
    },
    MakeOffer: {
      screen: MakeOfferScreen,
      linking: 'offer/:applicationId/:playerId',
    },
  },
};
