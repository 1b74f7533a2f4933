import {useState} from 'react';

interface LoadFailure {
  hasFailed: boolean;
  reportFailure(): void;
  retry(): void;
}

/** Remembers that `uri` did not load. A new ticket changes `uri`, which retries without a tap. */
export function useLoadFailure(uri: string | null): LoadFailure {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return {
    hasFailed: uri !== null && uri === failedUri,
    reportFailure: () => setFailedUri(uri),
    retry: () => setFailedUri(null),
  };
}
