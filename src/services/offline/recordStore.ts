import type {Platform} from '../../platform/types';
import {readByPrefix} from './storage';

export type StoragePlatform = Pick<Platform, 'storage' | 'crashReporter'>;

interface StoredRecord<Value> {
  name: string;
  value: Value;
  /** The length of the serialised value. */
  length: number;
}

/**
 * JSON records under one key prefix. AsyncStorage does not order concurrent
 * calls, so writes go through a queue.
 */
export class RecordStore<Value> {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly platform: StoragePlatform,
    private readonly keyPrefix: string,
  ) {}

  /** A record that is not valid JSON is reported and removed, so that it cannot block a launch. */
  async readRecords(): Promise<StoredRecord<Value>[]> {
    const {storage, crashReporter} = this.platform;
    const records: StoredRecord<Value>[] = [];
    for (const [key, text] of await readByPrefix(storage, this.keyPrefix)) {
      const name = key.slice(this.keyPrefix.length);
      try {
        records.push({
          name,
          value: JSON.parse(text) as Value,
          length: text.length,
        });
      } catch {
        // The parser's own message can quote the user's text.
        crashReporter.reportError(
          new Error('A stored record is not valid JSON'),
        );
        await this.removeRecords([name]);
      }
    }
    return records;
  }

  writeRecord(name: string, serializedValue: string): Promise<void> {
    return this.enqueueWrite(() =>
      this.platform.storage.setItem(this.keyPrefix + name, serializedValue),
    );
  }

  removeRecords(names: string[]): Promise<void> {
    return this.enqueueWrite(() =>
      this.platform.storage.removeMany(
        names.map(name => this.keyPrefix + name),
      ),
    );
  }

  /** Rejects later writes, and resolves when the earlier ones have settled. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(new Error('The record store is closed'));
    }
    const result = this.lastWrite.then(write);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }
}
