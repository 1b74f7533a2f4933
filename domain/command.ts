import type {z} from 'zod/v3';
import {PLAYER_ROLES, type Role} from './accounts/types';

/**
 * Who may call a command:
 * - `public`: anyone, with or without a token.
 * - `token`: a signed-in user. The router loads no account.
 * - `account`: an account that is active, pending or suspended.
 * - `active`: an active account, limited to `roles` if they are given.
 */
type CommandAccess = 'public' | 'token' | 'account' | 'active';

export const PLAYER_ACCESS = {access: 'active', roles: PLAYER_ROLES} as const;

export const MANAGER_ACCESS = {
  access: 'active',
  roles: ['club_manager'],
} as const;

export const MODERATOR_ACCESS = {
  access: 'active',
  roles: ['moderator'],
} as const;

/** Carries a command's result type. It has no value at run time. */
export interface ResultType<Result> {
  readonly type?: Result;
}

export interface CommandContract {
  access: CommandAccess;
  roles?: readonly Role[];
  input: z.ZodTypeAny;
  result: ResultType<unknown>;
}

export type CommandContracts = Record<string, CommandContract>;

export type ResultOf<Contract extends CommandContract> =
  Contract['result'] extends ResultType<infer Result> ? Result : never;

export function declareResult<Result = void>(): ResultType<Result> {
  return {};
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. Filtering can leave a page short or empty before that. */
  nextCursor: string | null;
}
