import type {scoutingCommands} from '../../../domain/scouting/commands';
import type {ServerArea} from '../core/area';

export const scoutingArea: ServerArea<typeof scoutingCommands> = {handlers: {}};
