import type {CommandContracts} from '../command';

export const moderationCommands = {} as const satisfies CommandContracts;
