import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {getLinkPath} from '../../../domain/links';
import {useIsPlayer} from '../../hooks/accounts/useAccount';
import {useMatchesBadge} from '../../hooks/matches/useMatchesBadge';
import CreateMatchScreen from '../../screens/tabs/matches/CreateMatchScreen';
import EditMatchScreen from '../../screens/tabs/matches/EditMatchScreen';
import MatchAlertsScreen from '../../screens/tabs/matches/MatchAlertsScreen';
import MatchesScreen from '../../screens/tabs/matches/MatchesScreen';
import MatchScreen from '../../screens/tabs/matches/MatchScreen';
import {createTabOptions} from '../tabOptions';

export const matchesRoutes = {
  tabs: {
    Matches: {
      if: useIsPlayer,
      screen: MatchesScreen,
      linking: 'matches',
      options: createTabOptions({
        labelKey: 'matches',
        icon: CalendarDays,
        useBadgeCount: useMatchesBadge,
      }),
    },
  },
  active: {
    Match: {
      screen: MatchScreen,
      linking: getLinkPath('match', ':matchId'),
    },
    CreateMatch: CreateMatchScreen,
    EditMatch: {screen: EditMatchScreen, linking: 'edit-match/:matchId'},
    MatchAlerts: MatchAlertsScreen,
  },
};
