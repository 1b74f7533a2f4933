import {z} from 'zod/v3';
import {declareResult, type CommandContracts, type Page} from '../command';
import {idSchema, pageSchema} from '../schemas';
import {MAX_UNREAD_NOTICES, type NoticeItem} from './types';

export const noticesCommands = {
  listNotices: {
    access: 'active',
    input: pageSchema,
    result: declareResult<Page<NoticeItem>>(),
  },
  /** Returns null for a notice that the caller's inbox would not list. */
  getNotice: {
    access: 'active',
    input: z.object({noticeId: idSchema}).strict(),
    result: declareResult<NoticeItem | null>(),
  },
  markNoticesRead: {
    access: 'active',
    input: z
      .object({noticeIds: z.array(idSchema).min(1).max(MAX_UNREAD_NOTICES)})
      .strict(),
    result: declareResult(),
  },
} as const satisfies CommandContracts;
