import {z} from 'zod/v3';
import {
  declareResult,
  MANAGER_ACCESS,
  MODERATOR_ACCESS,
  PLAYER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {mediaUrlSchema} from '../media/urls';
import type {ProfileSummary} from '../profiles/types';
import {emptySchema, idSchema, pageSchema} from '../schemas';
import {clubDetailsSchema} from './club';
import type {ClubPage, RosterStatus, VerificationQueueItem} from './types';
import {documentUrlsSchema, rejectionSchema} from './verification';

const managerAction = {...MANAGER_ACCESS, result: declareResult()};
const playerAction = {...PLAYER_ACCESS, result: declareResult()};
const moderatorAction = {...MODERATOR_ACCESS, result: declareResult()};

const clubSchema = z.object({clubId: idSchema}).strict();
const playerSchema = z.object({playerId: idSchema}).strict();
const requestSchema = clubSchema.extend({submittedAt: z.number().int()});

export const clubsCommands = {
  getClubPage: {
    access: 'public',
    input: clubSchema,
    result: declareResult<ClubPage>(),
  },
  editClub: {...managerAction, input: clubDetailsSchema},
  setClubLogo: {
    ...managerAction,
    input: z.object({logoUrl: mediaUrlSchema.nullable()}).strict(),
  },
  inviteToRoster: {...managerAction, input: playerSchema},
  cancelRosterInvitation: {...managerAction, input: playerSchema},
  removeFromRoster: {...managerAction, input: playerSchema},
  acceptRosterInvitation: {...playerAction, input: clubSchema},
  declineRosterInvitation: {...playerAction, input: clubSchema},
  leaveRoster: {...playerAction, input: clubSchema},
  getRosterStatus: {
    ...MANAGER_ACCESS,
    input: playerSchema,
    result: declareResult<RosterStatus>(),
  },
  /** The other side of the caller's pending invitations: clubs for a player, and players for a manager. */
  listRosterInvitations: {
    access: 'active',
    input: emptySchema,
    result: declareResult<ProfileSummary[]>(),
  },
  submitVerification: {
    ...managerAction,
    input: z.object({docUrls: documentUrlsSchema}).strict(),
  },
  listVerificationQueue: {
    ...MODERATOR_ACCESS,
    input: pageSchema,
    result: declareResult<Page<VerificationQueueItem>>(),
  },
  approveVerification: {...moderatorAction, input: requestSchema},
  rejectVerification: {
    ...moderatorAction,
    input: requestSchema.merge(rejectionSchema),
  },
} as const satisfies CommandContracts;
