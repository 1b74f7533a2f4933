import {z} from 'zod/v3';
import {declareResult, type CommandContracts, type Page} from '../command';
import {idSchema, pageSchema} from '../schemas';
import type {BlockedUser} from './types';

const userAction = {
  access: 'active',
  input: z.object({userId: idSchema}).strict(),
  result: declareResult(),
} as const;

export const blocksCommands = {
  blockUser: userAction,
  unblockUser: userAction,
  listBlockedUsers: {
    access: 'active',
    input: pageSchema,
    result: declareResult<Page<BlockedUser>>(),
  },
} as const satisfies CommandContracts;
