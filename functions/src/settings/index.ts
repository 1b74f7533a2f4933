import type {settingsCommands} from '../../../domain/settings/commands';
import type {ServerArea} from '../core/area';

export const settingsArea: ServerArea<typeof settingsCommands> = {handlers: {}};
