import type {blocksCommands} from '../../../domain/blocks/commands';
import type {ServerArea} from '../core/area';

export const blocksArea: ServerArea<typeof blocksCommands> = {handlers: {}};
