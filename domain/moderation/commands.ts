import {z} from 'zod/v3';
import {
  declareResult,
  MODERATOR_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {MAX_NAME_LENGTH} from '../limits';
import {cursorSchema, emptySchema, idSchema, pageSchema} from '../schemas';
import {decisionReasonSchema} from './cases';
import {reportDetailsSchema, reportTargetSchema} from './reports';
import {CASE_ACTIONS} from './types';
import {
  DECISION_FILTERS,
  type CaseView,
  type DecisionView,
  type OwnActionView,
  type QueueCounts,
  type QueueItem,
} from './views';

const caseSchema = z.object({caseId: idSchema}).strict();

export const moderationCommands = {
  submitReport: {
    access: 'active',
    input: reportTargetSchema.extend({
      reportId: idSchema,
      ...reportDetailsSchema.shape,
    }),
    result: declareResult(),
  },
  /** Null unless the target is hidden and the caller is its author. */
  getHiddenReason: {
    access: 'active',
    input: reportTargetSchema,
    result: declareResult<{reason: string} | null>(),
  },
  getOwnModerationAction: {
    access: 'active',
    input: z.object({actionId: idSchema}).strict(),
    result: declareResult<OwnActionView>(),
  },
  /** The open cases, oldest first. */
  listReportCases: {
    ...MODERATOR_ACCESS,
    input: pageSchema,
    result: declareResult<Page<QueueItem>>(),
  },
  countModerationQueues: {
    ...MODERATOR_ACCESS,
    input: emptySchema,
    result: declareResult<QueueCounts>(),
  },
  getReportCase: {
    ...MODERATOR_ACCESS,
    input: caseSchema,
    result: declareResult<CaseView>(),
  },
  decideReportCase: {
    ...MODERATOR_ACCESS,
    input: caseSchema.extend({
      actionId: idSchema,
      action: z.enum(CASE_ACTIONS),
      reason: decisionReasonSchema,
      /** A dismissal is refused if the case has more reports than the moderator saw. */
      seenReportCount: z.number().int().min(1).max(Number.MAX_SAFE_INTEGER),
    }),
    result: declareResult(),
  },
  /** The audit log, newest first. */
  listModerationDecisions: {
    ...MODERATOR_ACCESS,
    input: z
      .object({
        filter: z.enum(DECISION_FILTERS).default('all'),
        subjectId: idSchema.nullable().default(null),
        subjectName: z.string().max(MAX_NAME_LENGTH).default(''),
        cursor: cursorSchema,
      })
      .strict(),
    result: declareResult<Page<DecisionView>>(),
  },
} as const satisfies CommandContracts;
