import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hideBannerFor } from '@/context/banners';
import { useOpenJobMutation } from '@/context/teacher-api';
import { useInFront } from './useInFront';

// A notice that arrives just as the screen is left has not been read.
const READ_AFTER_MS = 800;

/**
 * Tells the server that the job of this query has been opened, and which notice was on the screen with it. Coordinators
 * stop chasing a notice once it is read, so a saved copy does not count. Returns the notice to show.
 */
export function useOpenedJob(query) {
  const dispatch = useDispatch();
  const [markOpened] = useOpenJobMutation();
  const { id, revision, notice } = query.currentData ?? {};
  const seen = useInFront() && query.isSuccess && !query.isFetching;

  const marked = useRef(false);
  useEffect(() => {
    if (!seen || marked.current) return;
    marked.current = true;
    markOpened({ id, notice_id: null });
  }, [seen, id, markOpened]);

  const notice_id = notice?.id;
  const read = useEffectEvent(() => {
    markOpened({ id, notice_id });
    dispatch(hideBannerFor(notice));
  });
  useEffect(() => {
    if (!seen || !notice_id) return undefined;
    const timer = setTimeout(read, READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [seen, notice_id]);

  // The server drops a notice once it is read. It stays here for as long as the job is as it describes.
  const [last, setLast] = useState({});
  if (notice && (notice.id !== last.notice?.id || revision !== last.revision)) setLast({ notice, revision });
  return notice ?? (revision === last.revision ? last.notice : undefined);
}
