import { useEffect, useState } from 'react';

const TICK_MS = 15_000;
const now = () => new Date().toISOString();

const clocks = new Set();
let timer;

/** The present instant, often enough for a job to leave a list when it ends. All who ask tick together. */
export function useNow() {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    if (!clocks.size) timer = setInterval(() => clocks.forEach((set) => set(now())), TICK_MS);
    clocks.add(setInstant);
    return () => {
      clocks.delete(setInstant);
      if (!clocks.size) clearInterval(timer);
    };
  }, []);
  return instant;
}
