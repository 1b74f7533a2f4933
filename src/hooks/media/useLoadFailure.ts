import {useIsFetching} from '@tanstack/react-query';
import {useState} from 'react';
import {MEDIA_TICKET_KEY} from './useMediaUri';

interface LoadFailure {
  hasFailed: boolean;
  reportFailure(): void;
  retry(): void;
}

/** Remembers that `uri` did not load. A new ticket changes `uri`, so no failure is shown while one loads. */
export function useLoadFailure(uri: string | null): LoadFailure {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isTicketLoading = useIsFetching({queryKey: MEDIA_TICKET_KEY}) > 0;
  return {
    hasFailed: uri !== null && uri === failedUri && !isTicketLoading,
    reportFailure: () => setFailedUri(uri),
    retry: () => setFailedUri(null),
  };
}
