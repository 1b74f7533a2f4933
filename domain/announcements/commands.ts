import type {CommandContracts} from '../command';

export const announcementsCommands = {} as const satisfies CommandContracts;
