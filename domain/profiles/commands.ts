import type {CommandContracts} from '../command';

export const profilesCommands = {} as const satisfies CommandContracts;
