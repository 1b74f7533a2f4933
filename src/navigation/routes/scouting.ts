import Compass from 'lucide-react-native/icons/compass';
import {useIsClubManager} from '../../hooks/accounts/useAccount';
import ScoutingScreen from '../../screens/tabs/scouting/ScoutingScreen';
import {createTabOptions} from '../tabOptions';

export const scoutingRoutes = {
  tabs: {
    Scouting: {
      if: useIsClubManager,
      screen: ScoutingScreen,
      linking: 'scouting',
      options: createTabOptions({labelKey: 'scouting', icon: Compass}),
    },
  },
};
