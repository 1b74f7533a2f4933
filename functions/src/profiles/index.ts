import type {profilesCommands} from '../../../domain/profiles/commands';
import type {ServerArea} from '../core/area';

export const profilesArea: ServerArea<typeof profilesCommands> = {handlers: {}};
