import {useIsModerator} from '../../hooks/moderation/useConsole';
import SuspendedScreen from '../../screens/setup/SuspendedScreen';
import ModerationActionScreen from '../../screens/tabs/moderation/ModerationActionScreen';
import ModerationHistoryScreen from '../../screens/tabs/moderation/ModerationHistoryScreen';
import ModerationScreen from '../../screens/tabs/moderation/ModerationScreen';
import ReportCaseScreen from '../../screens/tabs/moderation/ReportCaseScreen';

export const moderationRoutes = {
  suspended: {Suspended: SuspendedScreen},
  active: {
    Moderation: {
      if: useIsModerator,
      screen: ModerationScreen,
      linking: 'moderation',
    },
    ReportCase: {
      if: useIsModerator,
      screen: ReportCaseScreen,
      linking: 'moderation/cases/:caseId',
    },
    ModerationHistory: {
      if: useIsModerator,
      screen: ModerationHistoryScreen,
      linking: 'moderation/history',
    },
    ModerationAction: {
      screen: ModerationActionScreen,
      linking: 'moderation-action/:actionId',
    },
  },
};
