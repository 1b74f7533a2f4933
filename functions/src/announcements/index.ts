import type {announcementsCommands} from '../../../domain/announcements/commands';
import type {ServerArea} from '../core/area';

export const announcementsArea: ServerArea<typeof announcementsCommands> = {
  handlers: {},
};
