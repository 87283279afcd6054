import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { slotsOf } from '@rules/availability';
import { londonDate } from '@rules/time';
import { useAvailabilityQuery, useSaveAvailabilityMutation } from '@/context/teacher-api';
import { showDone, showToast } from '@/context/toast';
import { useDraft } from './useDraft';
import { useNow } from './useNow';

/**
 * A teacher's calendar, given its query and mutation. `saved` maps each date to the server's mark, and `slots` has the
 * `changes` made on this device laid over that. They are a draft until the server has them. `clashes` are the dates
 * among them that someone else has marked since, which must be marked again before they can be saved.
 */
export function useMarksOver(query, [send, { isLoading: saving }], draftKey) {
  const dispatch = useDispatch();
  const today = londonDate(useNow());
  const [draft, setDraft] = useDraft(draftKey);
  // `was` has the server's mark for each date, as of when it was tapped.
  const { was = {}, ...edits } = draft ?? {};

  const saved = slotsOf(query.currentData?.days ?? []);
  const unsent = Object.entries(edits).filter(([date, slot]) => date >= today && saved[date] !== slot);
  const changes = unsent.map(([date, slot]) => ({ date, slot }));
  const clashes = unsent
    .map(([date]) => date)
    .filter((date) => date in was && saved[date] && was[date] !== saved[date]);

  // A mark that the server has is forgotten, or it would later undo a change made elsewhere.
  const spent = !saving && Boolean(draft) && (!unsent.length || unsent.length < Object.keys(edits).length);
  useEffect(() => {
    if (spent) setDraft(unsent.length ? { ...Object.fromEntries(unsent), was } : undefined);
  });

  function mark(marks) {
    const seen = Object.fromEntries(Object.keys(marks).map((date) => [date, saved[date] ?? null]));
    setDraft((old) => ({ ...old, ...marks, was: { ...old?.was, ...seen } }));
  }

  async function save() {
    if (clashes.length) {
      const body = 'Some of those days were changed elsewhere. Choose which to keep, in Availability.';
      dispatch(showToast({ tone: 'warn', title: 'Availability not saved', body }));
      return;
    }
    const { error } = await send({ days: changes, revision: query.currentData?.revision });
    if (error?.status === 409) query.refetch();
    if (error) throw error;
    // A day tapped again meanwhile has been changed by this save, and not by someone else.
    setDraft((old) => old && { ...old, was: { ...old.was, ...slotsOf(changes) } });
    dispatch(showDone('Availability saved'));
  }

  return {
    query,
    today,
    saved,
    slots: { ...saved, ...Object.fromEntries(unsent) },
    changes,
    clashes: saving ? [] : clashes,
    saving,
    mark,
    discard: () => setDraft(undefined),
    save,
  };
}

/** The signed-in teacher's own. */
export const useMarks = () =>
  useMarksOver(
    useAvailabilityQuery(undefined, { refetchOnMountOrArgChange: false }),
    useSaveAvailabilityMutation({ fixedCacheKey: 'marks' }),
    'availability',
  );
