import {useIsModerator} from '../../hooks/moderation/useConsole';
import SuspendedScreen from '../../screens/setup/SuspendedScreen';
import ModerationActionScreen from '../../screens/tabs/moderation/ModerationActionScreen';
import ModerationHistoryScreen from '../../screens/tabs/moderation/ModerationHistoryScreen';
import ModerationScreen from '../../screens/tabs/moderation/ModerationScreen';
import ReportCaseScreen from '../../screens/tabs/moderation/ReportCaseScreen';
import {identifyByParam} from '../screenId';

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
      getId: identifyByParam('caseId'),
    },
    ModerationHistory: {
      if: useIsModerator,
      screen: ModerationHistoryScreen,
      linking: 'moderation/history',
      getId: identifyByParam('subjectId'),
    },
    ModerationAction: {
      screen: ModerationActionScreen,
      linking: 'moderation-action/:actionId',
      getId: identifyByParam('actionId'),
    },
  },
};
