import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Account} from '../../../domain/accounts/types';
import type {Mailer} from '../mail/mailer';
import type {MediaDependencies} from '../media/dependencies';
import type {ServerConfig} from './config';

/** What an entry point hands to `createFunctions`. */
export interface ServerDependencies {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  media: MediaDependencies;
  config: ServerConfig;
  getTime(): number;
}

export interface Context extends ServerDependencies {
  /** Epoch milliseconds at the start of the request. */
  now: number;
}

/** The context of a `public` command. */
export interface PublicContext extends Context {
  callerId: string | null;
  ipAddress: string;
}

/** The context of a `token` command. */
export interface TokenContext extends PublicContext {
  callerId: string;
}

/** The context of an `account` or `active` command. */
export interface CallerContext extends TokenContext {
  caller: Account;
}

export function createContext(dependencies: ServerDependencies): Context {
  return {...dependencies, now: dependencies.getTime()};
}
