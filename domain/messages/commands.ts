import type {CommandContracts} from '../command';

export const messagesCommands = {} as const satisfies CommandContracts;
