import {z} from 'zod/v3';
import {declareResult, type CommandContracts} from '../command';
import {idSchema} from '../schemas';
import {MAX_UNREAD_NOTICES} from './types';

export const noticesCommands = {
  markNoticesRead: {
    access: 'active',
    input: z
      .object({noticeIds: z.array(idSchema).min(1).max(MAX_UNREAD_NOTICES)})
      .strict(),
    result: declareResult(),
  },
} as const satisfies CommandContracts;
