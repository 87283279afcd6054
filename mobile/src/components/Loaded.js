import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useOffline } from '@/hooks/useOffline';
import { useRetry } from '@/hooks/useRetry';
import Button from './Button';
import EmptyState, { Spinner } from './EmptyState';
import { useShowing } from './Freshness';

const PATIENCE_MS = 3000;

/** Fetches the nearest Loaded's query again. */
export const Refetch = createContext(null);

/** Whether the server has been asked since this mounted, or there is no use in waiting for it. */
function useAsked(query, wanted) {
  const offline = useOffline();
  const [asked, setAsked] = useState(!wanted || offline);
  const done = () => setAsked(true);
  const ask = useEffectEvent(() => query.refetch().then(done));
  useEffect(() => {
    if (asked) return undefined;
    // The query is started by an effect further up, which runs after this one.
    const timers = [setTimeout(ask), setTimeout(() => setAsked(true), PATIENCE_MS)];
    return () => timers.forEach(clearTimeout);
  }, [asked]);
  return asked;
}

/**
 * Draws `children(data)` once a query has data, and its loading and failed states until then. With `fresh`, as for a
 * form, a copy fetched earlier will do only if the server cannot give another.
 */
export default function Loaded({ query, fresh, children }) {
  useRetry(query);
  useShowing(query);
  if (!useAsked(query, fresh)) return <Spinner />;
  if (query.currentData) return <Refetch value={query.refetch}>{children(query.currentData)}</Refetch>;
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <EmptyState
      icon={query.error.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={query.error.message}
    >
      {query.error.status !== 404 && <Button title="Try again" look="plain" onPress={query.refetch} />}
    </EmptyState>
  );
}
