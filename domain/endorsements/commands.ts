import {z} from 'zod/v3';
import {
  declareResult,
  MODERATOR_ACCESS,
  PLAYER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {idSchema, pageSchema} from '../schemas';
import {toIssueMessage} from '../validation';
import {
  ATTRIBUTES,
  MAX_ENDORSED_ATTRIBUTES,
  type EndorsementReview,
  type GivenEndorsement,
  type ReceivedEndorsement,
} from './types';

const playerSchema = z.object({playerId: idSchema}).strict();

const attributesSchema = z
  .array(z.enum(ATTRIBUTES))
  .min(1, toIssueMessage('attributeRequired'))
  .max(
    MAX_ENDORSED_ATTRIBUTES,
    toIssueMessage('tooManyAttributes', {maxCount: MAX_ENDORSED_ATTRIBUTES}),
  )
  .transform(attributes => [...new Set(attributes)]);

export const endorsementsCommands = {
  /** Replaces the caller's earlier endorsement of the player. */
  endorsePlayer: {
    access: 'active',
    input: playerSchema.extend({attributes: attributesSchema}),
    result: declareResult<{voided: boolean}>(),
  },
  withdrawEndorsement: {
    access: 'active',
    input: playerSchema,
    result: declareResult(),
  },
  getGivenEndorsement: {
    access: 'active',
    input: playerSchema,
    result: declareResult<GivenEndorsement>(),
  },
  /** Takes no user id: a player can list only their own endorsers. */
  listReceivedEndorsements: {
    ...PLAYER_ACCESS,
    input: pageSchema,
    result: declareResult<Page<ReceivedEndorsement>>(),
  },
  listEndorsementReviews: {
    ...MODERATOR_ACCESS,
    input: pageSchema,
    result: declareResult<Page<EndorsementReview>>(),
  },
  reviewEndorsement: {
    ...MODERATOR_ACCESS,
    input: z
      .object({
        endorsementId: idSchema,
        decision: z.enum(['release', 'discard']),
      })
      .strict(),
    result: declareResult(),
  },
} as const satisfies CommandContracts;
