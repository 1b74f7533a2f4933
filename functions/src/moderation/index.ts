import type {moderationCommands} from '../../../domain/moderation/commands';
import type {ServerArea} from '../core/area';
import {getHiddenReason, getOwnModerationAction} from './authorView';
import {decideReportCase} from './decideCase';
import {getReportCase} from './getReportCase';
import {listModerationDecisions} from './listDecisions';
import {countModerationQueues, listReportCases} from './queue';
import {sendDeadlineReminders} from './reminders';
import {redactExpiredCopies, settleReportsJob} from './settlement';
import {submitReport} from './submitReport';

export const moderationArea: ServerArea<typeof moderationCommands> = {
  handlers: {
    submitReport,
    getHiddenReason,
    getOwnModerationAction,
    listReportCases,
    countModerationQueues,
    getReportCase,
    decideReportCase,
    listModerationDecisions,
  },
  jobs: [settleReportsJob],
  sweepTasks: [sendDeadlineReminders, redactExpiredCopies],
};
