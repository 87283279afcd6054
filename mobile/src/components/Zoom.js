import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, SHADOW } from '@/helpers/theme';
import { IconButton } from './Button';

const STEPS = [1, 1.5, 2, 3, 4];

/** Scrolls both ways over `children(size, zoom)`, where `size` is the frame’s times the zoom. */
export default function Zoom({ children }) {
  const [frame, setFrame] = useState();
  const [step, setStep] = useState(0);
  const button = (icon, label, to) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!STEPS[to]}
      color={STEPS[to] ? palette.ink : palette.outline}
      onPress={() => setStep(to)}
    />
  );
  return (
    <View testID="zoom" style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && (
        <ScrollView horizontal tabIndex={0} maximumZoomScale={STEPS.at(-1)}>
          <ScrollView nestedScrollEnabled tabIndex={0} showsVerticalScrollIndicator={false}>
            {children({ width: frame.width * STEPS[step], height: frame.height * STEPS[step] }, STEPS[step])}
          </ScrollView>
        </ScrollView>
      )}
      <View style={styles.buttons}>
        {button('remove', 'Zoom out', step - 1)}
        {button('add', 'Zoom in', step + 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    flexDirection: 'row',
    borderRadius: 22,
    backgroundColor: palette.paper,
    ...SHADOW,
  },
});
