import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { watchMovement } from '@/helpers/movement';
import { watchScene } from '@/helpers/scene';

const STEADY_MS = 600;

function guardNode(node, onWary) {
  let timer;
  let wary;
  function set(value) {
    wary = value;
    onWary(value);
  }
  function unsettle() {
    set(true);
    clearTimeout(timer);
    timer = setTimeout(() => set(false), STEADY_MS);
  }

  const movement = watchMovement(node, unsettle);
  const stopWatching = watchScene((depth) => movement.isAbove(depth) && unsettle());
  unsettle();
  return {
    admits() {
      movement.look();
      return !wary;
    },
    stop() {
      clearTimeout(timer);
      movement.stop();
      stopWatching();
    },
  };
}

/**
 * A guarded control is wary for a moment after it appears, moves or is uncovered, or `guard` changes: whoever presses
 * it then was aiming at something else. Gives the `ref` to put on it, and `admits()` to ask at a press.
 */
export function usePressGuard(guard, disabled) {
  const ref = useRef(null);
  const running = useRef(null);
  const [wary, setWary] = useState(Boolean(guard));

  useLayoutEffect(() => {
    if (!guard) return undefined;
    running.current = guardNode(ref.current, setWary);
    return running.current.stop;
  }, [guard]);

  // react-native-web makes the prop a real `disabled`, which would swallow the press that is owed a nudge.
  useLayoutEffect(() => {
    if (!guard || Platform.OS !== 'web' || disabled || !wary) return undefined;
    const node = ref.current;
    node.setAttribute('aria-disabled', 'true');
    return () => node.removeAttribute('aria-disabled');
  }, [guard, wary, disabled]);

  return { ref, wary: Boolean(guard) && wary, admits: () => !guard || running.current.admits() };
}
