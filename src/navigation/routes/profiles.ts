import UserRound from 'lucide-react-native/icons/user-round';
import {getLinkPath} from '../../../domain/links';
import {useIsPlayer} from '../../hooks/accounts/useAccount';
import {useEndorsementsBadge} from '../../hooks/endorsements/useEndorsements';
import CareerEntryScreen from '../../screens/tabs/profiles/CareerEntryScreen';
import EditProfileScreen from '../../screens/tabs/profiles/EditProfileScreen';
import FollowsScreen from '../../screens/tabs/profiles/FollowsScreen';
import OwnProfileScreen from '../../screens/tabs/profiles/OwnProfileScreen';
import ProfileScreen from '../../screens/tabs/profiles/ProfileScreen';
import SearchScreen from '../../screens/tabs/profiles/SearchScreen';
import {createTabOptions} from '../tabOptions';

export const profilesRoutes = {
  tabs: {
    OwnProfile: {
      if: useIsPlayer,
      screen: OwnProfileScreen,
      linking: 'profile',
      options: createTabOptions({
        labelKey: 'profile',
        icon: UserRound,
        useBadgeCount: useEndorsementsBadge,
      }),
    },
  },
  active: {
    EditProfile: EditProfileScreen,
    CareerEntry: CareerEntryScreen,
    Follows: {
      screen: FollowsScreen,
      linking: 'follows/:userId/:direction(followers|following)',
    },
    Search: SearchScreen,
  },
  public: {
    Profile: {
      screen: ProfileScreen,
      linking: getLinkPath('profile', ':userId'),
    },
  },
};
