import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { slotsOf } from '@rules/availability';
import { londonDate } from '@rules/time';
import { useAvailabilityQuery, useSaveAvailabilityMutation } from '@/context/teacher-api';
import { showDone } from '@/context/toast';
import { useDraft } from './useDraft';
import { useNow } from './useNow';

/**
 * A teacher's calendar. `saved` maps each date to the server's mark, and `slots` has the `changes` made on this device
 * laid over that. They are a draft until the server has them.
 */
export function useMarks() {
  const dispatch = useDispatch();
  const today = londonDate(useNow());
  const query = useAvailabilityQuery(undefined, { refetchOnMountOrArgChange: false });
  const [send, { isLoading: saving }] = useSaveAvailabilityMutation({ fixedCacheKey: 'marks' });
  const [edits, setEdits] = useDraft('availability');

  const saved = slotsOf(query.data?.days ?? []);
  const unsent = Object.entries({ ...edits }).filter(([date, slot]) => date >= today && saved[date] !== slot);
  const changes = unsent.map(([date, slot]) => ({ date, slot }));

  // A mark that the server has is forgotten, or it would later undo a change made elsewhere.
  const spent = !saving && Boolean(edits) && (!unsent.length || unsent.length < Object.keys(edits).length);
  useEffect(() => {
    if (spent) setEdits(unsent.length ? Object.fromEntries(unsent) : undefined);
  });

  return {
    query,
    today,
    saved,
    slots: { ...saved, ...Object.fromEntries(unsent) },
    changes,
    saving,
    mark: (marks) => setEdits((old) => ({ ...old, ...marks })),
    discard: () => setEdits(undefined),
    async save() {
      await send({ days: changes }).unwrap();
      dispatch(showDone('Availability saved'));
    },
  };
}
