import {onlineManager} from '@tanstack/react-query';
import {
  isNetworkRefusal,
  isTransientRefusal,
  type Refusal,
} from '../../../domain/refusal';
import {toRefusal} from '../core/errors';
import {getBackoffMs} from '../core/listener';
import type {
  OutboxContext,
  OutboxEntry,
  OutboxOperation,
  OutboxState,
} from './outboxTypes';
import {getUserKeyPrefix, readByPrefix} from './storage';

/** After this many server failures an entry counts as refused, so that later ones are sent. */
const MAX_SERVER_FAILURES = 3;

/** Saves one user's writes on the device and sends them in order, one at a time. */
export class Outbox {
  private readonly keyPrefix: string;
  private readonly listeners = new Set<() => void>();
  private state: OutboxState = {entries: [], active: null};
  private lastSequence = 0;
  private retryCount = 0;
  private serverFailureCount = 0;
  private isStarted = false;
  private isFlushing = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private abortController: AbortController | null = null;

  constructor(
    private readonly context: OutboxContext,
    private readonly operations: OutboxOperation<unknown>[],
  ) {
    this.keyPrefix = `${getUserKeyPrefix(context.userId)}outbox/v1/`;
  }

  getState = (): OutboxState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restore(): Promise<void> {
    const {storage} = this.context.platform;
    const values = await readByPrefix(storage, this.keyPrefix);
    this.setEntries(values.map(([, text]) => JSON.parse(text) as OutboxEntry));
    this.lastSequence = this.state.entries.at(-1)?.sequence ?? 0;
  }

  /** Starts sending, and returns a function that stops. */
  start(): () => void {
    this.isStarted = true;
    this.requestFlush();
    const unsubscribe = onlineManager.subscribe(isOnline => {
      if (isOnline) {
        this.requestFlush();
      }
    });
    return () => {
      this.isStarted = false;
      this.abortController?.abort();
      this.cancelRetry();
      unsubscribe();
    };
  }

  /** Resolves with the entry's sequence when it is saved, before it is sent. */
  async enqueue<Payload>(
    {kind}: OutboxOperation<Payload>,
    payload: Payload,
  ): Promise<number> {
    this.lastSequence += 1;
    const sequence = this.lastSequence;
    const entry = {
      sequence,
      kind,
      payload,
      createdAt: Date.now(),
      refusal: null,
    };
    await this.writeEntry(entry);
    this.setEntries([...this.state.entries, entry]);
    this.requestFlush();
    return sequence;
  }

  /** Sends an entry again, with `editedPayload` if it is given. */
  async retry(sequence: number, editedPayload?: unknown): Promise<void> {
    const payload = editedPayload ?? this.findEntry(sequence)?.payload;
    await this.updateEntry(sequence, {payload, refusal: null});
    this.requestFlush();
  }

  async discard(sequence: number): Promise<void> {
    if (this.state.active?.sequence === sequence) {
      this.abortController?.abort();
    }
    await this.removeEntry(sequence);
  }

  async discardAll(): Promise<void> {
    await Promise.all(
      this.state.entries.map(({sequence}) => this.discard(sequence)),
    );
  }

  private requestFlush(): void {
    if (!this.isFlushing) {
      this.cancelRetry();
      this.flush().catch(this.context.platform.crashReporter.reportError);
    }
  }

  private async flush(): Promise<void> {
    this.isFlushing = true;
    try {
      while (this.isStarted && this.retryTimer === null) {
        const entry = this.state.entries.find(({refusal}) => refusal === null);
        if (!entry) {
          return;
        }
        await this.sendEntry(entry);
      }
    } finally {
      this.isFlushing = false;
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const {sequence} = entry;
    this.abortController = new AbortController();
    const {signal} = this.abortController;
    const reportProgress = (progress: number): void =>
      this.setState({active: {sequence, progress}});
    const savePayload = (payload: unknown): Promise<void> =>
      this.updateEntry(sequence, {payload});
    reportProgress(0);
    try {
      await this.getOperation(entry).send(
        {...this.context, signal, savePayload, reportProgress},
        entry.payload,
      );
      this.resetFailureCounts();
      await this.removeEntry(sequence);
    } catch (error) {
      if (!signal.aborted) {
        await this.handleFailure(
          sequence,
          toRefusal(this.context.platform, error),
        );
      }
    } finally {
      this.setState({active: null});
    }
  }

  private async handleFailure(
    sequence: number,
    refusal: Refusal,
  ): Promise<void> {
    if (isNetworkRefusal(refusal) || refusal.code === 'unauthenticated') {
      return this.scheduleRetry();
    }
    this.serverFailureCount += 1;
    if (
      isTransientRefusal(refusal) &&
      this.serverFailureCount < MAX_SERVER_FAILURES
    ) {
      return this.scheduleRetry();
    }
    this.resetFailureCounts();
    await this.updateEntry(sequence, {refusal: refusal.toData()});
  }

  private scheduleRetry(): void {
    const delayMs = getBackoffMs(this.retryCount);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.requestFlush(), delayMs);
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }

  private resetFailureCounts(): void {
    this.retryCount = 0;
    this.serverFailureCount = 0;
  }

  private getOperation({kind}: OutboxEntry): OutboxOperation<unknown> {
    const operation = this.operations.find(
      candidate => candidate.kind === kind,
    );
    if (!operation) {
      throw new Error(`No outbox operation for kind "${kind}"`);
    }
    return operation;
  }

  private findEntry(sequence: number): OutboxEntry | undefined {
    return this.state.entries.find(entry => entry.sequence === sequence);
  }

  private writeEntry(entry: OutboxEntry): Promise<void> {
    const {storage} = this.context.platform;
    return storage.setItem(
      this.keyPrefix + entry.sequence,
      JSON.stringify(entry),
    );
  }

  private async updateEntry(
    sequence: number,
    changes: Partial<OutboxEntry>,
  ): Promise<void> {
    const current = this.findEntry(sequence);
    if (current) {
      const updated = {...current, ...changes};
      this.setEntries(
        this.state.entries.map(entry => (entry === current ? updated : entry)),
      );
      await this.writeEntry(updated);
    }
  }

  private async removeEntry(sequence: number): Promise<void> {
    const current = this.findEntry(sequence);
    if (current) {
      this.setEntries(this.state.entries.filter(entry => entry !== current));
      await this.context.platform.storage.removeItem(this.keyPrefix + sequence);
      await this.getOperation(current).releaseFiles?.(
        this.context,
        current.payload,
      );
    }
  }

  private setEntries(entries: OutboxEntry[]): void {
    entries.sort((first, second) => first.sequence - second.sequence);
    this.setState({entries});
  }

  private setState(changes: Partial<OutboxState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }
}
