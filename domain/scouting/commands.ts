import {
  declareResult,
  MANAGER_ACCESS,
  type CommandContracts,
  type Page,
} from '../command';
import {cursorSchema} from '../schemas';
import {toIssueMessage} from '../validation';
import {scoutingFilterSchema} from './filter';
import type {ScoutedPlayer} from './types';

export const scoutingCommands = {
  scoutPlayers: {
    ...MANAGER_ACCESS,
    input: scoutingFilterSchema
      .extend({cursor: cursorSchema})
      .refine(
        ({minAge, maxAge}) => minAge <= maxAge,
        toIssueMessage('ageRangeInvalid'),
      ),
    result: declareResult<Page<ScoutedPlayer>>(),
  },
} as const satisfies CommandContracts;
