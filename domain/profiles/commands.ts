import {z} from 'zod/v3';
import {
  declareResult,
  PLAYER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {MAX_NAME_LENGTH} from '../limits';
import {mediaUrlSchema} from '../media/urls';
import {
  createTextSchema,
  cursorSchema,
  emptySchema,
  idSchema,
} from '../schemas';
import type {CareerRow} from './career';
import {FOLLOW_DIRECTIONS, type ProfileSummary} from './types';

const userSchema = z.object({userId: idSchema}).strict();

export const profilesCommands = {
  /** Null removes the photo. */
  setProfilePhoto: {
    ...PLAYER_ACCESS,
    input: z.object({photoUrl: mediaUrlSchema.nullable()}).strict(),
    result: declareResult(),
  },
  getCareer: {
    access: 'public',
    input: userSchema,
    result: declareResult<CareerRow[]>(),
  },
  listFollows: {
    access: 'active',
    input: userSchema.extend({
      direction: z.enum(FOLLOW_DIRECTIONS),
      cursor: cursorSchema,
    }),
    result: declareResult<Page<ProfileSummary>>(),
  },
  searchProfiles: {
    access: 'active',
    input: z
      .object({
        query: createTextSchema({maxLength: MAX_NAME_LENGTH}),
        kind: z.enum(['player', 'club']).nullable().default(null),
        cursor: cursorSchema,
      })
      .strict(),
    result: declareResult<Page<ProfileSummary>>(),
  },
  listSuggestedPlayers: {
    access: 'active',
    input: emptySchema,
    result: declareResult<ProfileSummary[]>(),
  },
} as const satisfies CommandContracts;
