import type {CommandContracts} from '../command';

export const scoutingCommands = {} as const satisfies CommandContracts;
