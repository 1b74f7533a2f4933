import type {endorsementsCommands} from '../../../domain/endorsements/commands';
import type {ServerArea} from '../core/area';

export const endorsementsArea: ServerArea<typeof endorsementsCommands> = {
  handlers: {},
};
