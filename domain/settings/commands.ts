import type {CommandContracts} from '../command';

export const settingsCommands = {} as const satisfies CommandContracts;
