import type {moderationCommands} from '../../../domain/moderation/commands';
import type {ServerArea} from '../core/area';

export const moderationArea: ServerArea<typeof moderationCommands> = {
  handlers: {},
};
