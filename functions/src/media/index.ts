import type {mediaCommands} from '../../../domain/media/commands';
import type {ServerArea} from '../core/area';

export const mediaArea: ServerArea<typeof mediaCommands> = {handlers: {}};
