import type {CommandContracts} from '../command';

export const endorsementsCommands = {} as const satisfies CommandContracts;
