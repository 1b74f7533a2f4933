import type {QueryKey} from '@tanstack/react-query';
import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {Page} from '../../../domain/command';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '../../../domain/commands';
import type {Platform} from '../../platform/types';
import {callCommand} from './commands';
import {sendRequest} from './request';

export interface ResourceOptions {
  /** Saves the data on the device, so that it is shown at launch and offline. */
  isMirrored?: boolean;
}

export const MIRRORED: ResourceOptions = {isMirrored: true};

interface KeyedResource extends ResourceOptions {
  key: QueryKey;
}

/** Server data that is fetched on demand. */
export interface Resource<Data> extends KeyedResource {
  fetchData(platform: Platform): Promise<Data>;
}

export interface PagedResource<Item> extends KeyedResource {
  fetchPage(platform: Platform, cursor: string | null): Promise<Page<Item>>;
}

interface SnapshotObserver<Data> {
  onSnapshot(data: Data, isFromCache: boolean): void;
  onError(error: unknown): void;
}

/** Server data that a listener keeps current. */
export interface LiveResource<Data> extends KeyedResource {
  subscribe(platform: Platform, observer: SnapshotObserver<Data>): () => void;
}

export type PageItem<Name extends CommandName> =
  CommandResult<Name> extends Page<infer Item> ? Item : never;

const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** The key is `[name, input]`, so the prefix `[name]` invalidates every input. */
export function createCommandResource<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  options?: ResourceOptions,
): Resource<CommandResult<Name>> {
  return {
    ...options,
    key: [name, input],
    fetchData: platform => callCommand(platform, name, input),
  };
}

/** For a command that takes a `cursor` and returns a `Page`. The key is `[name, input]`. */
export function createPagedCommandResource<Name extends CommandName>(
  name: Name,
  input: Omit<CommandInput<Name>, 'cursor'>,
  options?: ResourceOptions,
): PagedResource<PageItem<Name>> {
  return {
    ...options,
    key: [name, input],
    fetchPage: (platform, cursor) => {
      const pageInput = {...input, cursor} as unknown as CommandInput<Name>;
      return callCommand(platform, name, pageInput) as Promise<
        Page<PageItem<Name>>
      >;
    },
  };
}

/** One document, or null if it does not exist. The key is the segments of `path`. */
export function createDocumentResource<Data>(
  path: [string, string, ...string[]],
  options?: ResourceOptions,
): Resource<Data | null> & LiveResource<Data | null> {
  return {
    ...options,
    key: path,
    fetchData: async platform => {
      const snapshot = await sendRequest(platform, () =>
        getDocFromServer(doc(platform.firebase.db, ...path)),
      );
      return (snapshot.data() as Data | undefined) ?? null;
    },
    subscribe: ({firebase}, observer) =>
      onSnapshot(
        doc(firebase.db, ...path),
        LISTEN_OPTIONS,
        snapshot =>
          observer.onSnapshot(
            (snapshot.data() as Data | undefined) ?? null,
            snapshot.metadata.fromCache,
          ),
        observer.onError,
      ),
  };
}

/** The documents of a query, which must have a limit. */
export function createQueryResource<Data>(
  key: QueryKey,
  buildQuery: (db: Firestore) => Query,
  options?: ResourceOptions,
): Resource<Data[]> & LiveResource<Data[]> {
  const toDocuments = ({docs}: QuerySnapshot): Data[] =>
    docs.map(document => document.data() as Data);
  return {
    ...options,
    key,
    fetchData: platform =>
      sendRequest(platform, () =>
        getDocsFromServer(buildQuery(platform.firebase.db)),
      ).then(toDocuments),
    subscribe: ({firebase}, observer) =>
      onSnapshot(
        buildQuery(firebase.db),
        LISTEN_OPTIONS,
        snapshot =>
          observer.onSnapshot(
            toDocuments(snapshot),
            snapshot.metadata.fromCache,
          ),
        observer.onError,
      ),
  };
}
