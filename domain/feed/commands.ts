import {z} from 'zod/v3';
import {declareResult, type CommandContracts, type Page} from '../command';
import {mediaUrlSchema} from '../media/urls';
import {cursorSchema, idSchema, pageSchema} from '../schemas';
import {commentContentSchema, shareContentSchema} from './share';
import type {CommentListItem, ShareListItem} from './types';

const shareIdSchema = z.object({shareId: idSchema}).strict();

export const feedCommands = {
  createShare: {
    access: 'active',
    input: shareContentSchema.extend({
      shareId: idSchema,
      mediaUrl: mediaUrlSchema.nullable().default(null),
    }),
    result: declareResult<ShareListItem>(),
  },
  deleteShare: {
    access: 'active',
    input: shareIdSchema,
    result: declareResult(),
  },
  getShare: {
    access: 'active',
    input: shareIdSchema,
    result: declareResult<ShareListItem>(),
  },
  /** For active accounts. The handler reads the account with the page, which saves a round trip. */
  listFeed: {
    access: 'token',
    input: pageSchema,
    result: declareResult<Page<ShareListItem>>(),
  },
  listProfileShares: {
    access: 'public',
    input: z.object({authorId: idSchema, cursor: cursorSchema}).strict(),
    result: declareResult<Page<ShareListItem>>(),
  },
  addComment: {
    access: 'active',
    input: commentContentSchema.extend({
      commentId: idSchema,
      shareId: idSchema,
    }),
    result: declareResult<{item: CommentListItem; commentCount: number}>(),
  },
  /** For the comment's author and the share's author. */
  deleteComment: {
    access: 'active',
    input: z.object({commentId: idSchema}).strict(),
    result: declareResult(),
  },
  listComments: {
    access: 'active',
    input: shareIdSchema.extend({cursor: cursorSchema}),
    result: declareResult<Page<CommentListItem>>(),
  },
} as const satisfies CommandContracts;
