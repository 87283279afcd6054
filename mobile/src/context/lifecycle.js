import { AppState } from 'react-native';
import { forgetFiles } from '@/device/files';
import { forgetSignIn, stored } from '@/device/storage';
import { credentials, http, listeners } from '@/net/http';
import { startBackgroundAlerts, stopBackgroundAlerts } from '@/push/background';
import { pushService } from '@/push/service';
import { api } from './api';
import { watchConnectivity } from './connectivity';
import { followLiveChannel, refreshEverything } from './live';
import { selectOffline } from './network';
import { settleAccepts } from './responses';
import { keepSaved, restoreSavedData } from './saved-data';
import { keychainLocked, signedIn, signedOut } from './session';
import { store } from './store';

// What starts and stops with the app, and with a sign-in. None of it depends on a screen being mounted.

const { dispatch } = store;
const status = () => store.getState().session.status;

let stops = [];

export async function beginSession(userId) {
  await dispatch(restoreSavedData(userId));
  if (status() === 'signed_in') return;
  dispatch(signedIn(userId));
  stops = [keepSaved(store), followLiveChannel(store)];
  dispatch(settleAccepts());
  pushService.register();
  startBackgroundAlerts().catch((error) => console.warn(error));
}

async function endSession({ notice, keepDrafts }) {
  const { userId } = store.getState().session;
  stops.splice(0).forEach((stop) => stop());
  await Promise.allSettled([pushService.unregister(), stopBackgroundAlerts(), credentials.set(null)]);
  await Promise.allSettled([
    forgetSignIn(),
    keepDrafts || stored.drafts(userId).remove(),
    (async () => forgetFiles())(),
  ]);
  dispatch(signedOut(notice));
  dispatch(api.util.resetApiState());
}

/** Runs the request that ends the sign-in on the server. The refusals that follow it are not an expiry. */
async function leave(request, notice) {
  const { onRefused } = listeners;
  listeners.onRefused = () => {};
  try {
    await request();
    await endSession({ notice });
  } finally {
    listeners.onRefused = onRefused;
  }
}

/** With no signal the server is not told, but the tokens are still destroyed. */
export const signOut = () =>
  leave(() => selectOffline(store.getState()) || http.post('/auth/sign-out').catch(() => {}));

export const deleteAccount = () => leave(() => http.delete('/me'), 'Your account has been deleted.');

export async function resumeSession() {
  let held;
  try {
    held = await credentials.get();
  } catch {
    return dispatch(keychainLocked());
  }
  return held ? beginSession(held.user_id) : endSession({ keepDrafts: true });
}

function wake() {
  if (status() === 'locked') resumeSession();
  if (status() !== 'signed_in') return;
  pushService.wake();
  dispatch(refreshEverything());
}

let started;

export function startApp() {
  if (started) return;
  started = true;
  listeners.onRefused = () => endSession({ notice: 'Your sign-in has ended. Please sign in again.', keepDrafts: true });
  watchConnectivity(store, wake);
  AppState.addEventListener('change', (state) => state === 'active' && wake());
  resumeSession();
}
