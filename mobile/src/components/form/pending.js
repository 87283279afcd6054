import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { holdWork } from '@/helpers/unsaved';

// Work that a form's values depend on, such as an upload or a look-up.

const FRAME_AT_MOST_MS = 150;

/** The form's side. `settle()` resolves once the work is done and its results are drawn, and rejects if any failed. */
export function useWork() {
  const [work] = useState(() => ({ running: new Set(), lastSteps: new Set() }));
  const [waiter, setWaiter] = useState(null);
  useEffect(() => waiter?.resolve(), [waiter]);

  async function drawn() {
    // The store tells screens of a reply only at the next frame, and a hidden page has no frames.
    await new Promise((resolve) => [requestAnimationFrame(resolve), setTimeout(resolve, FRAME_AT_MOST_MS)]);
    await new Promise((resolve) => setWaiter({ resolve }));
  }

  async function settle() {
    if (!work.running.size && !work.lastSteps.size) return;
    await Promise.all([...work.lastSteps].map((step) => step()));
    while (work.running.size) await Promise.all(work.running);
    await drawn();
  }
  return { work, drawn, settle };
}

/** Gives `track(promise)`, which returns it. Submit waits for it, and sends nothing if it rejects. */
export function usePendingWork() {
  const { work } = useFormikContext();
  return (promise) => {
    const release = holdWork();
    function forget() {
      work.running.delete(promise);
      release();
    }
    work.running.add(promise);
    promise.then(forget, forget);
    return promise;
  };
}

/** Submit runs `step` first, and waits for it. On a phone, a tap on a button does not blur the field being typed in. */
export function useBeforeSubmit(step) {
  const { work } = useFormikContext();
  const run = useEffectEvent(step);
  useEffect(() => {
    const latest = () => run();
    work.lastSteps.add(latest);
    return () => void work.lastSteps.delete(latest);
  }, [work]);
}
