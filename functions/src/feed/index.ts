import type {feedCommands} from '../../../domain/feed/commands';
import type {ServerArea} from '../core/area';

export const feedArea: ServerArea<typeof feedCommands> = {handlers: {}};
