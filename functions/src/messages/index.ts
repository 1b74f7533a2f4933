import type {messagesCommands} from '../../../domain/messages/commands';
import type {ServerArea} from '../core/area';

export const messagesArea: ServerArea<typeof messagesCommands> = {handlers: {}};
