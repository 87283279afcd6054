import { useRetry } from '@/hooks/useRetry';
import Button from './Button';
import EmptyState, { Spinner } from './EmptyState';

/** Draws `children(data)` once a query has data, and its loading and failed states until then. */
export default function Loaded({ query, children }) {
  useRetry(query);
  if (query.currentData) return children(query.currentData);
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <EmptyState
      icon={query.error.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={query.error.message}
    >
      <Button title="Try again" look="plain" onPress={query.refetch} />
    </EmptyState>
  );
}
