import { useEffect, useEffectEvent } from 'react';
import { isUnanswered } from '@/helpers/problems';
import { useOffline } from './useOffline';

const RETRY_MS = 5000;

/** Tries a failed query again when the connection comes back, and every so often while the server is at fault. */
export function useRetry(query) {
  const offline = useOffline();
  const retry = useEffectEvent(() => query.isError && query.refetch());
  useEffect(() => {
    if (!offline) retry();
  }, [offline]);

  const failing = !offline && query.isError && isUnanswered(query.error);
  useEffect(() => {
    const timer = failing ? setInterval(retry, RETRY_MS * (1 + Math.random())) : undefined;
    return () => clearInterval(timer);
  }, [failing]);
}
