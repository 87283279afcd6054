import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { itemsOf } from '@/context/api';
import { selectMatched, selectMine } from '@/context/board';
import { refreshSchools, saveSchools } from '@/context/saved-data';
import { useMatchedJobsInfiniteQuery, useMyJobsInfiniteQuery } from '@/context/teacher-api';
import { useOffline } from './useOffline';

const QUIET_MS = 2000;

/** Keeps a teacher's lists, and their schools, fetched whichever screen is open, so that they are there offline. */
export function useOfflineCopy() {
  const dispatch = useDispatch();
  const offline = useOffline();
  useMatchedJobsInfiniteQuery();
  const upcoming = useMyJobsInfiniteQuery({ segment: 'upcoming' }).data;
  useMyJobsInfiniteQuery({ segment: 'completed' });
  useMyJobsInfiniteQuery({ segment: 'history' });

  useEffect(() => {
    if (!offline) dispatch(refreshSchools(itemsOf(upcoming)));
  }, [upcoming, offline, dispatch]);

  // The rest wait, so that they are not fetched while everyone is racing to accept.
  const [matched, mine] = [useSelector(selectMatched), useSelector(selectMine)];
  useEffect(() => {
    const timer = setTimeout(() => offline || dispatch(saveSchools()), QUIET_MS * (1 + Math.random()));
    return () => clearTimeout(timer);
  }, [matched, mine, offline, dispatch]);
}
