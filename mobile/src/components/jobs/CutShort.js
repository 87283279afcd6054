import { itemsOf } from '@/context/api';
import { useOffline } from '@/hooks/useOffline';
import Button from '../Button';
import { Spinner } from '../EmptyState';
import Notice from '../Notice';

/** The end of a saved list of jobs, which must not look complete when there is more on the server. */
export default function CutShort({ query }) {
  const offline = useOffline();
  if (!query.hasNextPage) return null;
  if (!offline && query.isFetching) return <Spinner />;
  if (!offline) return <Button look="plain" title="Show more" onPress={() => query.fetchNextPage()} />;
  return (
    <Notice
      tone="plain"
      title={`Only the first ${itemsOf(query.currentData).length} jobs are saved`}
      detail="There are more. Connect to see them."
    />
  );
}
