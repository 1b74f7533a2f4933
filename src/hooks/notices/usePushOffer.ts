import {useQuery} from '@tanstack/react-query';
import {getUserKeyPrefix} from '../../services/offline/storage';
import {useAccount} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {usePlatform} from '../core/usePlatform';

const QUERY_KEY = ['pushOfferDismissed'];

interface PushOffer {
  isOffered: boolean;
  dismissOffer(): void;
}

/** The inbox offers to turn on notifications until the user declines on this device. */
export function usePushOffer(): PushOffer {
  const {storage} = usePlatform();
  const storageKey = `${getUserKeyPrefix(useAccount().id)}pushOfferDismissed/v1`;
  const {data} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.getItem(storageKey),
  });
  const {run} = useAction(() => storage.setItem(storageKey, 'true'), {
    invalidates: [QUERY_KEY],
  });
  return {isOffered: data === null, dismissOffer: run};
}
