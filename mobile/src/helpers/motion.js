import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

// Movement is written as CSS transitions, which Reanimated runs on a phone.

export { useReducedMotion } from 'react-native-reanimated';
export const MovingView = Animated.View;
export const MovingPressable = Animated.createAnimatedComponent(Pressable);
