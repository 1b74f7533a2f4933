import House from 'lucide-react-native/icons/house';
import CommentsScreen from '../../screens/tabs/feed/CommentsScreen';
import ComposeShareScreen from '../../screens/tabs/feed/ComposeShareScreen';
import FeedScreen from '../../screens/tabs/feed/FeedScreen';
import {createTabOptions} from '../tabOptions';

export const feedRoutes = {
  tabs: {
    Feed: {
      screen: FeedScreen,
      linking: 'feed',
      options: createTabOptions({labelKey: 'feed', icon: House}),
    },
  },
  active: {
    ComposeShare: ComposeShareScreen,
    Comments: {
      screen: CommentsScreen,
      linking: 'comments/:shareId',
    },
  },
};
