import { useEffect } from 'react';
import { Provider } from 'react-redux';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Interlude from '@/components/Interlude';
import { api } from '@/context/api';
import { store } from '@/context/store';

/** Shown if a screen cannot be drawn. The cache is dropped, so that a damaged copy cannot do it again. */
export default function CrashScreen({ retry }) {
  useEffect(() => void store.dispatch(api.util.resetApiState()), []);
  return (
    <Provider store={store}>
      <Interlude>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          detail="Nothing that you have sent is lost."
        >
          <Button title="Try again" onPress={retry} />
        </EmptyState>
      </Interlude>
    </Provider>
  );
}
