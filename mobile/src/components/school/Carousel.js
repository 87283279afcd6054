import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MovingView, useReducedMotion } from '@/helpers/motion';
import { easing, palette } from '@/helpers/theme';
import { IconButton } from '../Button';
import ServerImage from '../ServerImage';
import Text from '../Text';

const SWIPE = 40;

/** Swipe, or use the arrows. */
export default function Carousel({ photos, name }) {
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [dragged, setDragged] = useState(0);
  const ms = useReducedMotion() || dragged ? 0 : 300;
  const sliding = { ...easing('transform', ms), transform: [{ translateX: dragged - index * width }] };

  function go(steps) {
    setIndex(Math.min(Math.max(index + steps, 0), photos.length - 1));
    setDragged(0);
  }
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => setDragged(translationX))
    .onEnd(({ translationX }) => go(Math.abs(translationX) > SWIPE ? -Math.sign(translationX) : 0));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <MovingView style={[styles.strip, { width: `${100 * photos.length}%` }, sliding]}>
          {photos.map((path, place) => (
            <View key={path} style={styles.slide}>
              <ServerImage path={path} alt={`${name}, photo ${place + 1}`} style={styles.photo} />
            </View>
          ))}
        </MovingView>
      </GestureDetector>
      {photos.length > 1 && (
        <View style={styles.controls}>
          <IconButton icon="chevron-back" label="Previous photo" onPress={() => go(-1)} />
          <Text kind="smallStrong">{`${index + 1} of ${photos.length}`}</Text>
          <IconButton icon="chevron-forward" label="Next photo" onPress={() => go(1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 5 / 3, overflow: 'hidden', borderRadius: 20, backgroundColor: palette.mint },
  strip: { flex: 1, flexDirection: 'row' },
  slide: { flex: 1, pointerEvents: 'none' },
  photo: { flex: 1 },
  controls: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 22,
    backgroundColor: palette.paper,
  },
});
