import NoticeSettingsScreen from '../../screens/tabs/notices/NoticeSettingsScreen';
import NoticesScreen from '../../screens/tabs/notices/NoticesScreen';

export const noticesRoutes = {
  active: {Notices: NoticesScreen, NoticeSettings: NoticeSettingsScreen},
};
