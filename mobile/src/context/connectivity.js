import NetInfo from '@react-native-community/netinfo';
import { watchOnline } from '@/device/page';
import { SERVER_URL } from '@/helpers/server-address';
import { http, listeners } from '@/net/http';
import { networkChanged, selectOffline } from './network';

const PROBE_EVERY_MS = 3000;
const PATIENCE_MS = 1500;

/** Any reply or failure reaches the store through `listeners.onContact`. */
export const probeServer = () => http.get('/health', { anonymous: true }).catch(() => {});

/** Keeps the store's idea of being offline true, and calls `onBack` each time that ends. */
export function watchConnectivity(store, onBack) {
  const state = () => store.getState().network;
  function update(change) {
    if (Object.entries(change).every(([name, value]) => state()[name] === value)) return;
    const wasOffline = selectOffline(store.getState());
    store.dispatch(networkChanged(change));
    if (wasOffline && !selectOffline(store.getState())) onBack();
  }
  listeners.onContact = (reachable) => update({ reachable });

  // Left alone, netinfo would probe a Google address. Our own requests already say whether the server can be reached.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    update({ connected: isConnected !== false });
    if (isConnected && !state().reachable) probeServer();
  });
  // In Chromium netinfo hears only of changes in the connection's quality, and going offline is not always one.
  watchOnline(NetInfo.refresh);

  // A server that hangs should not leave saved data looking fresh for the whole of a 15-second timeout.
  setTimeout(() => state().reachable === null && update({ reachable: false }), PATIENCE_MS);
  setInterval(() => state().connected && state().reachable === false && probeServer(), PROBE_EVERY_MS);
}
