import {z} from 'zod/v3';
import {
  declareResult,
  MANAGER_ACCESS,
  PLAYER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {citySchema} from '../locations';
import {positionSchema} from '../profiles/positions';
import {cursorSchema, idSchema, pageSchema} from '../schemas';
import {announcementDetailsSchema} from './details';
import {offerSchema} from './offer';
import {
  APPLICATION_STATES,
  type AnnouncementItem,
  type Applicant,
  type ApplicationItem,
} from './types';

const managerAction = {...MANAGER_ACCESS, result: declareResult()};
const playerAction = {...PLAYER_ACCESS, result: declareResult()};

const announcementSchema = z.object({announcementId: idSchema}).strict();
const announcementWithDetailsSchema = announcementDetailsSchema.extend({
  announcementId: idSchema,
});
const applicationSchema = z.object({applicationId: idSchema}).strict();

/** Null matches every value. */
const filterSchema = z
  .object({
    city: citySchema.nullable().default(null),
    position: positionSchema.nullable().default(null),
  })
  .strict();

export type AnnouncementFilter = z.output<typeof filterSchema>;

export const announcementsCommands = {
  /** `isCreated` is false for a replay, which changes nothing. */
  createAnnouncement: {
    ...MANAGER_ACCESS,
    input: announcementWithDetailsSchema,
    result: declareResult<{isCreated: boolean}>(),
  },
  editAnnouncement: {...managerAction, input: announcementWithDetailsSchema},
  closeAnnouncement: {...managerAction, input: announcementSchema},
  getAnnouncement: {
    access: 'active',
    input: announcementSchema,
    result: declareResult<AnnouncementItem>(),
  },
  listAnnouncements: {
    access: 'active',
    input: filterSchema.extend({cursor: cursorSchema}),
    result: declareResult<Page<AnnouncementItem>>(),
  },
  listOwnAnnouncements: {
    ...MANAGER_ACCESS,
    input: pageSchema.extend({state: z.enum(['open', 'closed'])}),
    result: declareResult<Page<AnnouncementItem>>(),
  },
  applyToAnnouncement: {
    ...PLAYER_ACCESS,
    input: announcementSchema,
    result: declareResult<{applicationId: string}>(),
  },
  withdrawApplication: {...playerAction, input: applicationSchema},
  acceptOffer: {...playerAction, input: applicationSchema},
  declineOffer: {...playerAction, input: applicationSchema},
  shortlistApplication: {...managerAction, input: applicationSchema},
  makeOffer: {
    ...managerAction,
    input: offerSchema.extend({applicationId: idSchema}),
  },
  rejectApplication: {...managerAction, input: applicationSchema},
  listMyApplications: {
    ...PLAYER_ACCESS,
    input: pageSchema,
    result: declareResult<Page<ApplicationItem>>(),
  },
  listApplicants: {
    ...MANAGER_ACCESS,
    input: pageSchema.extend({
      announcementId: idSchema,
      state: z.enum(APPLICATION_STATES).nullable().default(null),
    }),
    result: declareResult<Page<Applicant>>(),
  },
} as const satisfies CommandContracts;
