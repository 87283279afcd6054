import { useEffect, useState } from 'react';

/** `value` as it was when it last stayed the same for `ms`; `initial` until it first has. */
export function useSettled(value, ms, initial) {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}

/** What is in a search box, and what to search for once the typing pauses. */
export function useSearch() {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, search: useSettled(typed.trim(), 200, '') };
}

const STEADY_MS = 600;

/** An accept cannot be undone, so a button ignores presses for a moment after it appears, or `place` changes. */
export function useSteady(place) {
  const [moves, setMoves] = useState({ place, count: 0 });
  if (moves.place !== place) setMoves({ place, count: moves.count + 1 });
  return useSettled(moves.count, STEADY_MS) === moves.count;
}
