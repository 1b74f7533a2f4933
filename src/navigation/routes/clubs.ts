import Shield from 'lucide-react-native/icons/shield';
import {getLinkPath} from '../../../domain/links';
import {useIsClubManager} from '../../hooks/accounts/useAccount';
import {useClubBadge} from '../../hooks/clubs/useClub';
import ClubScreen from '../../screens/tabs/clubs/ClubScreen';
import ClubVerificationScreen from '../../screens/tabs/clubs/ClubVerificationScreen';
import EditClubScreen from '../../screens/tabs/clubs/EditClubScreen';
import OwnClubScreen from '../../screens/tabs/clubs/OwnClubScreen';
import RosterScreen from '../../screens/tabs/clubs/RosterScreen';
import {createTabOptions} from '../tabOptions';

export const clubsRoutes = {
  tabs: {
    OwnClub: {
      if: useIsClubManager,
      screen: OwnClubScreen,
      linking: 'club',
      options: createTabOptions({
        labelKey: 'club',
        icon: Shield,
        useBadgeCount: useClubBadge,
      }),
    },
  },
  active: {EditClub: EditClubScreen, ClubVerification: ClubVerificationScreen},
  public: {
    Club: {
      screen: ClubScreen,
      linking: getLinkPath('club', ':clubId'),
    },
    Roster: {
      screen: RosterScreen,
      linking: 'roster/:clubId',
    },
  },
};
