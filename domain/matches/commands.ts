import {z} from 'zod/v3';
import {
  declareResult,
  PLAYER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {MAX_NAME_LENGTH} from '../limits';
import {citySchema, districtSchema} from '../locations';
import {cursorSchema, dateSchema, emptySchema, idSchema} from '../schemas';
import {MAX_DISTRICTS} from './alerts';
import {matchDetailsSchema} from './details';
import type {Match, MatchListItem, Responder} from './types';

const playerAction = {...PLAYER_ACCESS, result: declareResult()};

const matchSchema = z.object({matchId: idSchema}).strict();
const responseSchema = matchSchema.extend({playerId: idSchema});
const matchWithDetailsSchema = matchDetailsSchema.extend({matchId: idSchema});

const filterSchema = z
  .object({
    date: dateSchema,
    city: citySchema,
    districts: z.array(districtSchema).max(MAX_DISTRICTS).default([]),
    neighbourhood: z.string().max(MAX_NAME_LENGTH).default(''),
    isKeeperOnly: z.boolean().default(false),
    includesFull: z.boolean().default(false),
  })
  .strict();

export type MatchFilter = z.output<typeof filterSchema>;

export const matchesCommands = {
  /** `isCreated` is false for a replay, which changes nothing. */
  createMatch: {
    ...PLAYER_ACCESS,
    input: matchWithDetailsSchema,
    result: declareResult<{isCreated: boolean}>(),
  },
  editMatch: {...playerAction, input: matchWithDetailsSchema},
  cancelMatch: {...playerAction, input: matchSchema},
  repeatMatch: {
    ...PLAYER_ACCESS,
    input: matchSchema,
    result: declareResult<{matchId: string}>(),
  },
  respondToMatch: {
    ...playerAction,
    input: matchSchema.extend({isKeeper: z.boolean().default(false)}),
  },
  withdrawResponse: {...playerAction, input: matchSchema},
  confirmAttendance: {...playerAction, input: matchSchema},
  approveResponse: {...playerAction, input: responseSchema},
  /** Declines a pending response, or removes an approved player. */
  declineResponse: {...playerAction, input: responseSchema},
  listMatches: {
    ...PLAYER_ACCESS,
    input: filterSchema.extend({cursor: cursorSchema}),
    result: declareResult<Page<MatchListItem>>(),
  },
  listMyMatches: {
    ...PLAYER_ACCESS,
    input: z
      .object({period: z.enum(['upcoming', 'past']), cursor: cursorSchema})
      .strict(),
    result: declareResult<Page<MatchListItem>>(),
  },
  listResponders: {
    ...PLAYER_ACCESS,
    input: matchSchema,
    result: declareResult<Responder[]>(),
  },
  getLatestOwnMatch: {
    ...PLAYER_ACCESS,
    input: emptySchema,
    result: declareResult<{match: Match; addressPrivate: string} | null>(),
  },
  listNeighbourhoods: {
    access: 'token',
    input: z
      .object({
        city: citySchema,
        districts: z.array(districtSchema).max(MAX_DISTRICTS),
      })
      .strict(),
    result: declareResult<string[]>(),
  },
} as const satisfies CommandContracts;
