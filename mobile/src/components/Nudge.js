import { useEffect, useLayoutEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { echoZone, FINGER, watchScene } from '@/helpers/scene';
import { palette } from '@/helpers/theme';
import Text from './Text';

// What shows that a press was felt, and ignored.

const NUDGE_MS = 1200;
export const NUDGE = 'Sure? Tap again';

/** Gives `[nudge, setNudge]`, where what is set goes by itself. */
export function useNudge() {
  const [nudge, setNudge] = useState();
  useEffect(() => {
    const timer = nudge && setTimeout(setNudge, NUDGE_MS);
    return () => clearTimeout(timer);
  }, [nudge]);
  return [nudge, setNudge];
}

/** Lies over the control that it is in. */
export const Nudge = () => (
  <View aria-hidden testID="nudge" style={styles.cover}>
    <Text kind="smallStrong" centred numberOfLines={2} most={1.2}>
      {NUDGE}
    </Text>
  </View>
);

/** Catches the second half of a double tap whose first half changed the screen. It is no larger than a fingertip. */
export function EchoCatcher() {
  const [zone, setZone] = useState();
  const [caught, setCaught] = useNudge();
  useLayoutEffect(() => watchScene(() => setZone(echoZone())), []);
  useEffect(() => {
    const timer = zone && setTimeout(setZone, zone.until - performance.now());
    return () => clearTimeout(timer);
  }, [zone]);

  const at = ({ x, y }) => [styles.spot, { left: x - FINGER / 2, top: y - FINGER / 2 }];
  return (
    <>
      {zone && (
        <Pressable aria-hidden accessible={false} tabIndex={-1} style={at(zone)} onPress={() => setCaught(zone)} />
      )}
      {caught && <View aria-hidden testID="nudge" style={[at(caught), styles.ring]} />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 30,
    backgroundColor: palette.amber,
    pointerEvents: 'none',
  },
  spot: { position: 'absolute', width: FINGER, height: FINGER },
  ring: { borderRadius: FINGER / 2, borderWidth: 5, borderColor: palette.amber, pointerEvents: 'none' },
});
