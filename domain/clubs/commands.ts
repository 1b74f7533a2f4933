import type {CommandContracts} from '../command';

export const clubsCommands = {} as const satisfies CommandContracts;
