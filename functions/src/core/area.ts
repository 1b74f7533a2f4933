import type {Router} from 'express';
import type {DocumentData} from 'firebase-admin/firestore';
import type {z} from 'zod/v3';
import type {CommandContracts, ResultOf} from '../../../domain/command';
import type {
  CallerContext,
  Context,
  PublicContext,
  ServerDependencies,
  TokenContext,
} from './context';
import type {JobDefinition} from './jobs';

interface ContextByAccess {
  public: PublicContext;
  token: TokenContext;
  account: CallerContext;
  active: CallerContext;
}

export type CommandHandlers<Contracts extends CommandContracts> = {
  [Name in keyof Contracts]: (
    context: ContextByAccess[Contracts[Name]['access']],
    input: z.output<Contracts[Name]['input']>,
  ) => Promise<ResultOf<Contracts[Name]>>;
};

/**
 * A write to a document. Events arrive at least once and in any order, so a
 * handler uses `before` and `after` to identify the work, then reads current state.
 */
export interface DocumentEvent {
  documentId: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

export type TriggerHandler = (
  context: Context,
  event: DocumentEvent,
) => Promise<void>;

type SweepTask = (context: Context) => Promise<void>;

/** One area's part of "Download my data" and of account erasure. */
export interface PersonalData {
  /** Returns the user's data by section name, without other users' private data. */
  exportData(
    context: Context,
    userId: string,
  ): Promise<Record<string, unknown>>;
  /** Idempotent, and safe to run again after it was interrupted at any point. */
  eraseData(context: Context, userId: string): Promise<void>;
}

/** What an area adds to the server besides its commands. */
export interface AreaExtensions {
  /** Handlers by top-level collection name. */
  triggers?: Record<string, TriggerHandler>;
  jobs?: JobDefinition<never>[];
  sweepTasks?: SweepTask[];
  /** Routes of the `web` function. */
  createRouter?(dependencies: ServerDependencies): Router;
}

export interface ServerArea<
  Contracts extends CommandContracts,
> extends AreaExtensions {
  handlers: CommandHandlers<Contracts>;
}
