import type {CommandContracts} from '../command';

export const mediaCommands = {} as const satisfies CommandContracts;
