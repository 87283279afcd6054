import { useEffect, useState } from 'react';

const TICK_MS = 15_000;
const now = () => new Date().toISOString();

/** The present instant, often enough for a job to leave a list when it ends. */
export function useNow() {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setInstant(now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return instant;
}
