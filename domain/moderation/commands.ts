import {declareResult, type CommandContracts} from '../command';
import {idSchema} from '../schemas';
import {reportDetailsSchema, reportTargetSchema} from './reports';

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
} as const satisfies CommandContracts;
