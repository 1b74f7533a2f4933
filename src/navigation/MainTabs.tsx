import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from '../components/tabs/TabBar';
import {announcementsRoutes} from './routes/announcements';
import {clubsRoutes} from './routes/clubs';
import {feedRoutes} from './routes/feed';
import {matchesRoutes} from './routes/matches';
import {messagesRoutes} from './routes/messages';
import {profilesRoutes} from './routes/profiles';
import {scoutingRoutes} from './routes/scouting';

export const MainTabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    ...feedRoutes.tabs,
    ...matchesRoutes.tabs,
    ...scoutingRoutes.tabs,
    ...announcementsRoutes.tabs,
    ...messagesRoutes.tabs,
    ...profilesRoutes.tabs,
    ...clubsRoutes.tabs,
  },
});
