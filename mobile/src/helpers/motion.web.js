// A browser runs CSS transitions by itself, so it is spared Reanimated, which would add a fifth to its script.

export { Pressable as MovingPressable, View as MovingView } from 'react-native';

const reduced = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
export const useReducedMotion = () => reduced;
