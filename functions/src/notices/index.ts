import type {noticesCommands} from '../../../domain/notices/commands';
import type {ServerArea} from '../core/area';
import {getNotice, listNotices} from './listNotices';
import {mailUrgentNotices} from './mailUrgentNotices';
import {markNoticesRead} from './markNoticesRead';
import {deleteOldNotices, deleteStalePushTokens} from './retention';

export const noticesArea: ServerArea<typeof noticesCommands> = {
  handlers: {listNotices, getNotice, markNoticesRead},
  sweepTasks: [mailUrgentNotices, deleteOldNotices, deleteStalePushTokens],
};
