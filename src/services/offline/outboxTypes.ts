import type {QueryClient} from '@tanstack/react-query';
import type {RefusalData} from '../../../domain/refusal';
import type {Platform} from '../../platform/types';

/** A write that is saved on the device until the server has accepted it. */
export interface OutboxEntry<Payload = unknown> {
  /** The position in the replay order, and the entry's identity. */
  sequence: number;
  kind: string;
  payload: Payload;
  createdAt: number;
  /** Set when the server refused the write. The entry then waits for the user. */
  refusal: RefusalData | null;
}

export interface OutboxContext {
  platform: Platform;
  queryClient: QueryClient;
  userId: string;
}

export interface SendContext<Payload> extends OutboxContext {
  /** Aborted when the user discards the entry or the outbox stops. */
  signal: AbortSignal;
  /** Saves an intermediate result, such as an uploaded file's URL. Does nothing once `signal` is aborted. */
  savePayload(payload: Payload): Promise<void>;
  reportProgress(fraction: number): void;
}

export interface OutboxOperation<Payload> {
  /** Stored on the device with the payload, so neither may change without a migration. */
  kind: string;
  /** Must be idempotent: it runs again after a lost reply. It also updates the query cache. */
  send(context: SendContext<Payload>, payload: Payload): Promise<void>;
  /** Releases the payload's local files after the entry is sent or discarded. */
  releaseFiles?(context: OutboxContext, payload: Payload): Promise<void>;
}

export interface OutboxState {
  entries: OutboxEntry[];
  /** The entry that is being sent. */
  active: {sequence: number; progress: number} | null;
}
