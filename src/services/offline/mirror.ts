import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type {Platform} from '../../platform/types';
import {getUserKeyPrefix, readByPrefix} from './storage';

// Android fails near 2 MB per value and 6 MB in total. Turkish JSON text
// averages little over one byte per character in UTF-8.
export const MAX_ENTRY_LENGTH = 400_000;
export const MAX_TOTAL_LENGTH = 1_500_000;
export const MAX_ENTRY_COUNT = 400;
const MAX_PAGE_COUNT = 2;

interface MirrorEntry {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

type MirrorPlatform = Pick<Platform, 'storage' | 'crashReporter'>;

function selectMirroredData({meta, state}: Query): unknown {
  if (!meta?.isPaged) {
    return state.data;
  }
  const {pages, pageParams} = state.data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Saves one user's mirrored queries on the device, and evicts the least recently saved. */
export class Mirror {
  private readonly keyPrefix: string;
  /** Value lengths by storage key, least recently saved first. */
  private readonly lengthByKey = new Map<string, number>();

  constructor(
    private readonly platform: MirrorPlatform,
    private readonly queryClient: QueryClient,
    userId: string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(userId)}mirror/v1/`;
  }

  /** Loads the saved queries as stale data, so that each is fetched again on use. */
  async restore(): Promise<void> {
    const values = await readByPrefix(this.platform.storage, this.keyPrefix);
    const records = values
      .map(([key, text]) => ({
        key,
        length: text.length,
        ...(JSON.parse(text) as MirrorEntry),
      }))
      .sort((first, second) => first.savedAt - second.savedAt);
    for (const {key, length, queryKey, data} of records) {
      this.lengthByKey.set(key, length);
      this.queryClient.setQueryData(queryKey, data, {updatedAt: 1});
    }
  }

  /** Starts saving changes, and returns a function that stops. */
  start(): () => void {
    return this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') {
        return;
      }
      const {action, query} = event;
      const key = this.keyPrefix + query.queryHash;
      const isMirrored = query.meta?.isMirrored ?? this.lengthByKey.has(key);
      const {reportError} = this.platform.crashReporter;
      if (action.type === 'success' && isMirrored) {
        this.saveEntry(key, query).catch(reportError);
      } else if (action.type === 'setState' && query.state.data === undefined) {
        this.removeEntries([key]).catch(reportError);
      }
    });
  }

  private async saveEntry(key: string, query: Query): Promise<void> {
    const entry: MirrorEntry = {
      queryKey: query.queryKey,
      data: selectMirroredData(query),
      savedAt: Date.now(),
    };
    const text = JSON.stringify(entry);
    if (text.length > MAX_ENTRY_LENGTH) {
      return this.removeEntries([key]);
    }
    this.lengthByKey.delete(key);
    this.lengthByKey.set(key, text.length);
    await Promise.all([
      this.removeEntries(this.findKeysToEvict()),
      this.platform.storage.setItem(key, text),
    ]);
  }

  private findKeysToEvict(): string[] {
    const keys: string[] = [];
    let totalLength = 0;
    [...this.lengthByKey].reverse().forEach(([key, length], index) => {
      totalLength += length;
      if (totalLength > MAX_TOTAL_LENGTH || index >= MAX_ENTRY_COUNT) {
        keys.push(key);
      }
    });
    return keys;
  }

  private async removeEntries(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      keys.forEach(key => this.lengthByKey.delete(key));
      await this.platform.storage.removeMany(keys);
    }
  }
}
