import { createElement, useEffect, useState } from 'react';
import Button from '@/components/Button';
import EmptyState, { Spinner } from '@/components/EmptyState';
import Interlude from '@/components/Interlude';
import { reloadPage } from '@/device/page';
import { useOffline } from '@/hooks/useOffline';

// Only a coordinator's browser fetches their screens. Keep this the app's one `import()` of its own code: Expo puts
// whatever two such scripts share into a third, which everybody downloads first.

let fetched;

/** Gives `{screens}` once they have come, or `{failed}`. It tries again when the connection returns. */
export function useCoordinatorScreens(wanted = true) {
  const offline = useOffline();
  const [result, setResult] = useState({ screens: fetched });
  const missing = wanted && !result.screens;
  useEffect(() => {
    if (!missing) return;
    import('./coordinator').then(
      (module) => setResult({ screens: (fetched = module.default) }),
      () => setResult({ failed: true }),
    );
  }, [missing, offline]);
  return result;
}

export const coordinatorScreen = (name) =>
  function CoordinatorScreen(props) {
    const { screens, failed } = useCoordinatorScreens();
    if (screens) return createElement(screens(`./${name}.js`).default, props);
    return (
      <Interlude>
        {failed ? (
          <EmptyState icon="cloud-offline-outline" title="This screen could not be fetched">
            <Button title="Try again" look="plain" onPress={reloadPage} />
          </EmptyState>
        ) : (
          <Spinner />
        )}
      </Interlude>
    );
  };
