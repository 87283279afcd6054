import { useEffect, useEffectEvent } from 'react';
import { useOffline } from './useOffline';

/** Tries a failed query again when the connection comes back. */
export function useRetry(query) {
  const offline = useOffline();
  const retry = useEffectEvent(() => query.isError && query.refetch());
  useEffect(() => {
    if (!offline) retry();
  }, [offline]);
}
