import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

// A finger that has just scrolled a list is about to tap it.
const LINGER_MS = 1000;

/** Gives `[id, over]`: the row that a finger or a moving mouse is on, or has just left, and `over(id)`, a row's props. */
export function useFinger() {
  const [id, setId] = useState();
  const timer = useRef(undefined);
  function over(row) {
    function stay() {
      clearTimeout(timer.current);
      setId(row);
    }
    function pass() {
      stay();
      timer.current = setTimeout(() => setId(undefined), LINGER_MS);
    }
    return { onTouchStart: stay, onTouchEnd: pass, onTouchCancel: pass, onMouseMove: pass };
  }
  return [id, over];
}

/** `rows`, except that none comes, goes or changes place at or above the one with this `id`. That waits until it is unset. */
export function useStillRows(rows, id) {
  const [shown, setShown] = useState(rows);
  const held = new Map(shown.slice(0, shown.findIndex((row) => row.id === id) + 1).map((row) => [row.id, row]));
  const below = rows.findLastIndex((row) => held.has(row.id));
  rows.forEach((row, index) => (held.has(row.id) || index > below) && held.set(row.id, row));
  const next = [...held.values()];
  if (!shallowEqual(next, shown)) setShown(next);
  return shown;
}

/** `rows` as they were before `still` became true. */
export function useHeldRows(rows, still) {
  const [shown, setShown] = useState(rows);
  if (!still && !shallowEqual(rows, shown)) setShown(rows);
  return shown;
}
