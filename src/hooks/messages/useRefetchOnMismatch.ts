import {useEffect, useEffectEvent} from 'react';

/** Calls `refetch` when a listener and a command have both answered, with different sets of keys. */
export function useRefetchOnMismatch(
  liveKeys: string[] | undefined,
  fetchedKeys: string[] | undefined,
  refetch: () => unknown,
): void {
  const [liveSignature, fetchedSignature] = [liveKeys, fetchedKeys].map(
    keys => keys && [...keys].sort().join(),
  );
  const refetchData = useEffectEvent(() => refetch());
  useEffect(() => {
    if (
      liveSignature !== undefined &&
      fetchedSignature !== undefined &&
      liveSignature !== fetchedSignature
    ) {
      refetchData();
    }
  }, [liveSignature, fetchedSignature]);
}
