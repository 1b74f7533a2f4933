import {declareResult, type CommandContracts} from '../command';
import type {Operator} from '../legal/types';
import {emptySchema} from '../schemas';
import {deletionSchema} from './confirmation';

export interface DataExport {
  fileName: string;
  /** Indented JSON. */
  text: string;
}

export const settingsCommands = {
  getOperator: {
    access: 'public',
    input: emptySchema,
    result: declareResult<Operator>(),
  },
  exportPersonalData: {
    access: 'account',
    input: emptySchema,
    result: declareResult<DataExport>(),
  },
  deleteAccount: {
    /** Not `account`, so that a retry after a lost reply succeeds. */
    access: 'token',
    input: deletionSchema,
    result: declareResult(),
  },
} as const satisfies CommandContracts;
