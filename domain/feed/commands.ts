import type {CommandContracts} from '../command';

export const feedCommands = {} as const satisfies CommandContracts;
