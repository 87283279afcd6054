import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { sceneChanged } from '@/helpers/scene';

/** Tells the press guard of each change of screen, and of the app coming to the front. */
export function useSceneChanges() {
  const pathname = usePathname();
  useLayoutEffect(() => sceneChanged(), [pathname]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sceneChanged());
    return () => subscription?.remove();
  }, []);
}
