import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { showProblem } from '@/context/toast';
import { boxOf, warnAt } from '@/helpers/aim';
import { MovingPressable, useReducedMotion } from '@/helpers/motion';
import { DOUBLE_TAP_MS, isEcho, watchScene } from '@/helpers/scene';
import { easing } from '@/helpers/theme';
import { usePressGuard } from '@/hooks/usePressGuard';
import Lookout from './Lookout';
import { Nudge, NUDGE, useNudge } from './Nudge';

const SPRING = easing('transform', 120);

let stopGuardingPlace;

/** Whoever tires of waiting taps again, perhaps just as the work ends and another screen takes this `place`. */
function guardPlace(place, node) {
  const warn = () => queueMicrotask(() => warnAt(place, node));
  warn();
  stopGuardingPlace = watchScene(warn);
  setTimeout(stopGuardingPlace, DOUBLE_TAP_MS);
}

/**
 * Anything that can be pressed. While a promise from `onPress` is pending, further presses are ignored and a function
 * given as `children` is told so. If it rejects, the banner says why.
 *
 * `guard` is for an action that is hard to undo: true, or a value that changes with what the press would agree to.
 */
export default function Touchable({ onPress, guard, disabled, role = 'button', label, style, children, ...props }) {
  const dispatch = useDispatch();
  const still = useReducedMotion();
  const [pressed, setPressed] = useState(false);
  const [busy, setBusy] = useState(false);
  const working = useRef(false);
  const { ref, wary, admits } = usePressGuard(guard, disabled);
  const [nudged, setNudged] = useNudge();

  // Two taps can be handled before anything is drawn, and the second must see what the first did.
  const [presses, setPresses] = useState(0);
  const undrawn = useRef(false);
  useEffect(() => void (undrawn.current = false), [presses]);

  async function press(event) {
    if (working.current || undrawn.current) return;
    const echo = isEcho(event);
    if (echo && !guard) return;
    if (echo || !admits(event)) {
      setNudged({});
      AccessibilityInfo.announceForAccessibility(NUDGE);
      return;
    }
    stopGuardingPlace?.();
    undrawn.current = true;
    setPresses(presses + 1);
    setNudged(undefined);
    const result = onPress();
    if (!result?.then) return;
    const [place, node] = [boxOf(ref.current), ref.current];
    working.current = true;
    setBusy(true);
    await result.then(undefined, (error) => dispatch(showProblem(error)));
    working.current = false;
    setBusy(false);
    guardPlace(place, node);
  }

  const look = still ? { opacity: pressed ? 0.6 : 1 } : { ...SPRING, transform: [{ scale: pressed ? 0.96 : 1 }] };
  return (
    <MovingPressable
      ref={ref}
      role={role}
      aria-label={label}
      aria-busy={busy}
      aria-disabled={wary}
      disabled={disabled || undefined}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, look]}
      {...props}
    >
      {typeof children === 'function' ? children(busy) : children}
      {nudged && <Nudge />}
      <Lookout on={presses} />
    </MovingPressable>
  );
}
