import type {clubsCommands} from '../../../domain/clubs/commands';
import type {ServerArea} from '../core/area';

export const clubsArea: ServerArea<typeof clubsCommands> = {handlers: {}};
