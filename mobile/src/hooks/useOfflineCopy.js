import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { itemsOf } from '@/context/api';
import { selectMatched, selectMine } from '@/context/board';
import { useLiveNoticesQuery } from '@/context/inbox-api';
import { SAVED_PAGES, saveSchools } from '@/context/saved-data';
import { useAvailabilityQuery, useMatchedJobsInfiniteQuery, useMyJobsInfiniteQuery } from '@/context/teacher-api';
import { useOffline } from './useOffline';
import { useOwnRecords } from './useOwnRecords';

// What is only for later waits, so that it is not fetched while everyone is racing to accept.
const quietMs = () => 2000 * (1 + Math.random());

function useSavedPages(query) {
  const pages = query.data?.pages.length;
  const wanted = !useOffline() && query.isSuccess && !query.isFetching && query.hasNextPage && pages < SAVED_PAGES;
  const fetchNext = useEffectEvent(() => query.fetchNextPage());
  useEffect(() => {
    const timer = wanted && setTimeout(() => fetchNext(), pages > 1 ? 0 : quietMs());
    return () => clearTimeout(timer);
  }, [wanted, pages]);
  return query.data;
}

/** Keeps a teacher's lists, and their schools, fetched whichever screen is open, so that they are there offline. */
export function useOfflineCopy() {
  const dispatch = useDispatch();
  const offline = useOffline();
  useSavedPages(useMatchedJobsInfiniteQuery());
  const upcoming = useSavedPages(useMyJobsInfiniteQuery({ segment: 'upcoming' }));
  useSavedPages(useMyJobsInfiniteQuery({ segment: 'completed' }));
  useSavedPages(useMyJobsInfiniteQuery({ segment: 'history' }));
  useLiveNoticesQuery();
  useAvailabilityQuery();
  useOwnRecords();

  useEffect(() => {
    if (!offline) dispatch(saveSchools(itemsOf(upcoming)));
  }, [upcoming, offline, dispatch]);

  const [matched, mine] = [useSelector(selectMatched), useSelector(selectMine)];
  useEffect(() => {
    const timer = setTimeout(() => offline || dispatch(saveSchools([...mine, ...matched])), quietMs());
    return () => clearTimeout(timer);
  }, [matched, mine, offline, dispatch]);
}
