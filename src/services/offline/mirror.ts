import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {DAY_MS} from '../../../domain/time';
import {RecordStore, type StoragePlatform} from './recordStore';
import {getUserKeyPrefix} from './storage';

// Android fails near 2 MB per value and 6 MB in total. A UTF-16 code unit takes
// at most 3 bytes in UTF-8, so these lengths are at most 1.2 MB and 4.5 MB.
export const MAX_ENTRY_LENGTH = 400_000;
export const MAX_TOTAL_LENGTH = 1_500_000;
export const MAX_ENTRY_COUNT = 400;
const MAX_PAGE_COUNT = 2;

/** Equal to the erasure deadline, so that an erased user does not stay on other users' devices. */
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

interface MirrorEntry {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

export function getMirrorKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}mirror/v1/`;
}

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
  private readonly store: RecordStore<MirrorEntry>;
  private readonly pinnedHashes: string[];
  /** Value lengths by query hash, least recently saved first. */
  private readonly lengthByHash = new Map<string, number>();

  /** The queries of `pinnedKeys` are never evicted: the app cannot start offline without them. */
  constructor(
    private readonly platform: StoragePlatform,
    private readonly queryClient: QueryClient,
    userId: string,
    pinnedKeys: QueryKey[] = [],
  ) {
    this.store = new RecordStore(platform, getMirrorKeyPrefix(userId));
    this.pinnedHashes = pinnedKeys.map(key => hashKey(key));
  }

  /** Loads the saved queries as stale data, so that each is fetched again on use. */
  async restore(): Promise<void> {
    const records = await this.store.readRecords();
    records.sort((first, second) => first.value.savedAt - second.value.savedAt);
    const expiredHashes: string[] = [];
    for (const {name: hash, length, value} of records) {
      if (
        value.savedAt < Date.now() - MAX_ENTRY_AGE_MS &&
        !this.pinnedHashes.includes(hash)
      ) {
        expiredHashes.push(hash);
      } else {
        this.lengthByHash.set(hash, length);
        this.queryClient.setQueryData(value.queryKey, value.data, {
          updatedAt: 1,
        });
      }
    }
    await this.removeEntries(expiredHashes);
  }

  /** Starts saving changes. Returns a function that stops, and resolves after the last write. */
  start(): () => Promise<void> {
    const unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') {
        return;
      }
      const {action, query} = event;
      const isSaved = this.lengthByHash.has(query.queryHash);
      const {reportError} = this.platform.crashReporter;
      if (action.type === 'success' && (query.meta?.isMirrored ?? isSaved)) {
        this.saveEntry(query).catch(reportError);
      } else if (
        action.type === 'setState' &&
        query.state.data === undefined &&
        isSaved
      ) {
        this.removeEntries([query.queryHash]).catch(reportError);
      }
    });
    return () => {
      unsubscribe();
      return this.store.close();
    };
  }

  private async saveEntry(query: Query): Promise<void> {
    const {queryKey, queryHash} = query;
    const entry: MirrorEntry = {
      queryKey,
      data: selectMirroredData(query),
      savedAt: Date.now(),
    };
    const text = JSON.stringify(entry);
    if (text.length > MAX_ENTRY_LENGTH) {
      return this.removeEntries([queryHash]);
    }
    this.lengthByHash.delete(queryHash);
    this.lengthByHash.set(queryHash, text.length);
    await Promise.all([
      this.removeEntries(this.findHashesToEvict()),
      this.store.writeRecord(queryHash, text),
    ]);
  }

  private findHashesToEvict(): string[] {
    const hashes: string[] = [];
    let totalLength = [...this.lengthByHash.values()].reduce(
      (sum, length) => sum + length,
      0,
    );
    for (const [hash, length] of this.lengthByHash) {
      const entryCount = this.lengthByHash.size - hashes.length;
      if (totalLength <= MAX_TOTAL_LENGTH && entryCount <= MAX_ENTRY_COUNT) {
        break;
      }
      if (!this.pinnedHashes.includes(hash)) {
        hashes.push(hash);
        totalLength -= length;
      }
    }
    return hashes;
  }

  private async removeEntries(hashes: string[]): Promise<void> {
    if (hashes.length > 0) {
      hashes.forEach(hash => this.lengthByHash.delete(hash));
      await this.store.removeRecords(hashes);
    }
  }
}
