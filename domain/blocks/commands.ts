import type {CommandContracts} from '../command';

export const blocksCommands = {} as const satisfies CommandContracts;
