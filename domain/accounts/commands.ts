import {z} from 'zod/v3';
import {declareResult, type CommandContracts} from '../command';
import {dateSchema, emailSchema} from '../schemas';
import {registrationSchema} from './registration';
import {codeAttemptSchema, codeRequestSchema} from './signIn';

export const accountsCommands = {
  requestSignInCode: {
    access: 'public',
    input: codeRequestSchema,
    result: declareResult(),
  },
  redeemSignInCode: {
    access: 'public',
    input: codeAttemptSchema,
    result: declareResult<{customToken: string}>(),
  },
  /** Refuses an age under 15, and deletes that user, before any other data is typed. */
  checkBirthDate: {
    access: 'token',
    input: z.object({birthDate: dateSchema}).strict(),
    result: declareResult(),
  },
  registerAccount: {
    access: 'token',
    input: registrationSchema,
    result: declareResult(),
  },
  resendConsentLink: {
    access: 'account',
    /** A null `guardianEmail` keeps the stored address. */
    input: z.object({guardianEmail: emailSchema.nullable()}).strict(),
    result: declareResult(),
  },
} as const satisfies CommandContracts;
