import type {moderationCommands} from '../../../domain/moderation/commands';
import type {ServerArea} from '../core/area';
import {getHiddenReason} from './authorView';
import {submitReport} from './submitReport';

export const moderationArea: ServerArea<typeof moderationCommands> = {
  handlers: {submitReport, getHiddenReason},
};
