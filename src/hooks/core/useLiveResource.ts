import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {isTransientRefusal, type Refusal} from '../../../domain/refusal';
import {startListener} from '../../services/core/listener';
import type {LiveResource} from '../../services/core/resources';
import {dropRefusedData} from '../../services/offline/queryClient';
import {useOfflineRefusal} from './useIsOnline';
import {usePlatform} from './usePlatform';
import {DISABLED_QUERY_KEY, type ResourceState} from './useResource';

export interface LiveResourceState<Data> extends ResourceState<Data> {
  /** The listener has lost the server and is retrying. `data` may be out of date. */
  isReconnecting: boolean;
}

/**
 * Listens to `resource` until the component unmounts. Null disables the listener.
 * No `useResource` may share its key: a refetch would find this hook's `skipToken` and fail.
 */
export function useLiveResource<Data>(
  resource: LiveResource<Data> | null,
): LiveResourceState<Data> {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const [listenerRefusal, setListenerRefusal] = useState<Refusal | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const queryKey = resource?.key ?? DISABLED_QUERY_KEY;
  const {data} = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    meta: {isMirrored: resource?.isMirrored},
  });

  const subscribeToResource = useEffectEvent(() => {
    setListenerRefusal(null);
    if (!resource) {
      return undefined;
    }
    return startListener(platform, resource, {
      onData(newData) {
        queryClient.setQueryData(queryKey, newData);
        setListenerRefusal(null);
      },
      onRefusal(refusal) {
        dropRefusedData(queryClient.getQueryCache(), queryKey, refusal);
        setListenerRefusal(refusal);
      },
    });
  });
  const keyHash = hashKey(queryKey);
  useEffect(() => subscribeToResource(), [keyHash, restartCount]);

  // The SDK dates a document's absence by the stream's latest marker, and drops a
  // creation that arrives behind that marker. A new subscription reads it afresh.
  const isDocumentMissing = data === null;
  useEffect(() => {
    if (!isDocumentMissing) {
      return undefined;
    }
    return queryClient.getMutationCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        setRestartCount(count => count + 1);
      }
    });
  }, [isDocumentMissing, queryClient]);

  const offlineRefusal = useOfflineRefusal(
    resource !== null && data === undefined,
  );
  const refusal = listenerRefusal ?? offlineRefusal;
  return {
    data,
    refusal,
    isReconnecting: refusal !== null && isTransientRefusal(refusal),
    refetch: async () => setRestartCount(count => count + 1),
  };
}
