import {z} from 'zod/v3';
import {declareResult, type CommandContracts} from '../command';
import {emptySchema} from '../schemas';
import {mediaUrlSchema} from './urls';

export const mediaCommands = {
  /** The ticket identifies the viewer in media URLs for `TICKET_LIFETIME_MS`. */
  getMediaTicket: {
    access: 'account',
    input: emptySchema,
    result: declareResult<{ticket: string}>(),
  },
  /** For a file that another app opens, which must not receive the viewer's ticket. */
  getSignedMediaUrl: {
    access: 'account',
    input: z.object({url: mediaUrlSchema}).strict(),
    result: declareResult<{signedUrl: string}>(),
  },
} as const satisfies CommandContracts;
