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
