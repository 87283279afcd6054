import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hideBannerFor } from '@/context/banners';
import { useOpenJobMutation } from '@/context/teacher-api';
import { mayHaveOpenedItself } from '@/device/page';
import { useInFront } from './useInFront';

/** The first answer that came after the screen was opened, as `{notice_id}`. A copy from before is not one. */
function useOpening(query, inFront) {
  const [earlier] = useState(!query.isFetching && query.requestId);
  const [opening, setOpening] = useState();
  if (!opening && !query.isFetching && query.requestId !== earlier) {
    const watched = query.isSuccess && inFront && !mayHaveOpenedItself();
    setOpening({ notice_id: watched ? query.currentData.notice?.id : undefined });
  }
  return opening;
}

/**
 * Tells the server that the job of this query has been opened, and which notice has been seen. Coordinators stop
 * chasing on that, so it takes an act after the notice arrived: opening the job, or tapping the notice (`tapped` is its
 * id). Gives the `notice` to show and, for one that only landed here, `acknowledge()`.
 */
export function useOpenedJob(query, tapped) {
  const dispatch = useDispatch();
  const [markOpened, marking] = useOpenJobMutation();
  const { id, revision, notice } = query.currentData ?? {};
  const inFront = useInFront();
  const opening = useOpening(query, inFront);
  const seen = notice && [opening?.notice_id, tapped].includes(notice.id) ? notice.id : null;

  function mark(notice_id) {
    if (notice_id) dispatch(hideBannerFor(notice));
    return markOpened({ id, notice_id });
  }
  const shown = Boolean(opening) && inFront && query.isSuccess;
  const report = useEffectEvent(() => (seen || marking.isUninitialized) && mark(seen));
  useEffect(() => {
    if (shown) report();
  }, [shown, seen]);

  // The server drops a notice once it is seen. It stays here for as long as the job is as it describes.
  const [last, setLast] = useState({});
  if (notice && (notice !== last.notice || revision !== last.revision)) setLast({ notice, revision });
  return {
    notice: notice ?? (revision === last.revision ? last.notice : undefined),
    acknowledge: notice && opening && (!seen || marking.isError) ? () => mark(notice.id).unwrap() : undefined,
  };
}
