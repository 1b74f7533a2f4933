import {onlineManager} from '@tanstack/react-query';
import {toRefusal} from '../core/errors';
import type {
  OutboxContext,
  OutboxEntry,
  OutboxOperation,
  OutboxState,
} from './outboxTypes';
import {RecordStore} from './recordStore';
import {RetryPolicy} from './retryPolicy';
import {getUserKeyPrefix} from './storage';

/** Saves one user's writes on the device and sends them in order, one at a time. */
export class Outbox {
  private readonly store: RecordStore<OutboxEntry>;
  private readonly retryPolicy = new RetryPolicy();
  private readonly listeners = new Set<() => void>();
  private state: OutboxState = {entries: [], active: null};
  private lastSequence = 0;
  private isStarted = false;
  private isFlushing = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private abortController: AbortController | null = null;

  constructor(
    private readonly context: OutboxContext,
    private readonly operations: OutboxOperation<unknown>[],
  ) {
    this.store = new RecordStore(
      context.platform,
      `${getUserKeyPrefix(context.userId)}outbox/v1/`,
    );
  }

  getState = (): OutboxState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restore(): Promise<void> {
    const entries = (await this.store.readRecords())
      .map(({value}) => value)
      .sort((first, second) => first.sequence - second.sequence);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.setState({entries});
  }

  /** Starts sending. Returns a function that stops permanently, and resolves after the last write to storage. */
  start(): () => Promise<void> {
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
      return this.store.close();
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
    this.setState({entries: [...this.state.entries, entry]});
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

  private requestFlush(): void {
    if (!this.isFlushing) {
      this.cancelRetry();
      void this.flush();
    }
  }

  private async flush(): Promise<void> {
    const {reportError} = this.context.platform.crashReporter;
    this.isFlushing = true;
    while (this.isStarted && this.retryTimer === null) {
      const entry = this.state.entries.find(({refusal}) => refusal === null);
      if (!entry) {
        break;
      }
      // Memory changes before storage, so the loop advances after a storage error.
      await this.sendEntry(entry).catch(reportError);
    }
    this.isFlushing = false;
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    this.abortController = new AbortController();
    const {signal} = this.abortController;
    const [result] = await Promise.allSettled([
      this.runOperation(entry, signal),
    ]);
    this.setState({active: null});
    if (signal.aborted) {
      return;
    }
    await (result.status === 'fulfilled'
      ? this.removeEntry(entry.sequence)
      : this.handleFailure(entry, result.reason));
  }

  private async runOperation(
    {sequence, kind, payload}: OutboxEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const operation = this.findOperation(kind);
    if (!operation) {
      throw new Error(`No outbox operation for kind "${kind}"`);
    }
    const reportProgress = (progress: number): void =>
      this.setState({active: {sequence, progress}});
    const savePayload = async (newPayload: unknown): Promise<void> => {
      if (!signal.aborted) {
        await this.updateEntry(sequence, {payload: newPayload});
      }
    };
    reportProgress(0);
    await operation.send(
      {...this.context, signal, savePayload, reportProgress},
      payload,
    );
  }

  private async handleFailure(
    entry: OutboxEntry,
    error: unknown,
  ): Promise<void> {
    const refusal = toRefusal(this.context.platform, error);
    const delayMs = this.retryPolicy.recordFailure(entry, refusal);
    if (delayMs === null) {
      await this.updateEntry(entry.sequence, {refusal: refusal.toData()});
    } else {
      this.retryTimer = setTimeout(() => this.requestFlush(), delayMs);
    }
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }

  private findOperation(kind: string): OutboxOperation<unknown> | undefined {
    return this.operations.find(operation => operation.kind === kind);
  }

  private findEntry(sequence: number): OutboxEntry | undefined {
    return this.state.entries.find(entry => entry.sequence === sequence);
  }

  private writeEntry(entry: OutboxEntry): Promise<void> {
    return this.store.writeRecord(
      String(entry.sequence),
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
      this.setState({
        entries: this.state.entries.map(entry =>
          entry === current ? updated : entry,
        ),
      });
      await this.writeEntry(updated);
    }
  }

  private async removeEntry(sequence: number): Promise<void> {
    const current = this.findEntry(sequence);
    if (current) {
      this.setState({
        entries: this.state.entries.filter(entry => entry !== current),
      });
      await this.store.removeRecords([String(sequence)]);
      await this.findOperation(current.kind)?.releaseFiles?.(
        this.context,
        current.payload,
      );
    }
  }

  private setState(changes: Partial<OutboxState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }
}
