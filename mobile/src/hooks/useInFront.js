import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watch(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isOpen = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether a person could be looking at this screen: it is on top, and so is the app. */
export function useInFront() {
  const open = useSyncExternalStore(watch, isOpen);
  return useIsFocused() && open;
}

/** A tab stays mounted, so without this it would never show what was changed on another device. */
export function useRefetchOnReturn(query) {
  const focused = useIsFocused();
  const refetch = useEffectEvent(() => query.refetch());
  useEffect(() => {
    if (focused) refetch();
  }, [focused]);
}
