import type {Transaction} from 'firebase-admin/firestore';
import type {Content} from '../../../../domain/moderation/types';
import type {CallerContext} from '../../core/context';

/** A reportable document, as read in one transaction. Its methods use that transaction. */
export interface LoadedTarget {
  content: Content;
  isHidden: boolean;
  /** Whether the caller has access to the target, apart from `isHidden`. */
  checkCallerAccess(): Promise<boolean>;
  readPrecedingContent?(): Promise<Content[]>;
  /** Reads nothing, so it can follow the transaction's other writes. */
  writeHidden(hidden: boolean): void;
}

/** Resolves with null if `targetId` does not exist. */
export type TargetLoader = (
  context: CallerContext,
  transaction: Transaction,
  targetId: string,
) => Promise<LoadedTarget | null>;
