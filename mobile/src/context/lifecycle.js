import { AppState } from 'react-native';
import { keeping } from '@/device/disk';
import { forgetDownloads, forgetFiles } from '@/device/files';
import { askBeforeLeaving, keepAppCurrent, reloadPage } from '@/device/page';
import { forgetSignIn, stored } from '@/device/storage';
import { hasUnsavedWork } from '@/helpers/unsaved';
import { credentials, http, listeners, revoke } from '@/net/http';
import { startBackgroundAlerts, stopBackgroundAlerts } from '@/push/background';
import { pushService } from '@/push/service';
import { api } from './api';
import { watchConnectivity } from './connectivity';
import { draftsRestored } from './drafts';
import { followLiveChannel, refreshEverything } from './live';
import { settleAccepts } from './responses';
import { keepSaved, restoreSavedData } from './saved-data';
import { keychainLocked, signedIn, signedOut } from './session';
import { store } from './store';

// What starts and stops with the app, and with a sign-in. None of it depends on a screen being mounted.

const DELETED = 'Your account has been deleted.';
const ENDED = 'Your sign-in has ended. Sign in again to keep getting jobs.';

const { dispatch } = store;
const status = () => store.getState().session.status;
const isSet = (slot) => slot.read().catch(() => null);

let stops = [];

function followOtherTabsDrafts(userId) {
  const slot = stored.drafts(userId);
  return slot.watch(async () => dispatch(draftsRestored({ ...(await slot.read()) })));
}

/** If the server still knows the user, a deletion that got no reply did not happen. If not, it refuses the sign-in. */
async function settleDeletion() {
  if (!(await isSet(stored.deletionAsked))) return;
  await http.get('/me');
  await stored.deletionAsked.remove();
}

function catchUp() {
  settleDeletion().catch(() => {});
  startBackgroundAlerts().catch((error) => console.warn(error));
}

export async function beginSession(userId) {
  await dispatch(restoreSavedData(userId));
  if (!(await credentials.get()) || status() === 'signed_in') return;
  dispatch(signedIn(userId));
  stops = [keepSaved(store), followOtherTabsDrafts(userId), followLiveChannel(store)];
  dispatch(settleAccepts());
  pushService.register();
  catchUp();
}

/** Clears the device, and waits for no server. */
async function wipe({ notice, keepDrafts, unexpected, userId = store.getState().session.userId }) {
  stops.splice(0).forEach((stop) => stop());
  await Promise.allSettled([
    credentials.set(null),
    forgetSignIn(),
    (keepDrafts && Object.keys(store.getState().drafts).length) || stored.drafts(userId).remove(),
    forgetFiles(),
    pushService.unregister(),
  ]);
  // What was being shown may have been remembered since. Android may freeze the app once its service stops.
  await Promise.allSettled([stored.shownAlerts.remove(), unexpected && pushService.askToSignIn()]);
  await stopBackgroundAlerts().catch((error) => console.warn(error));
  dispatch(signedOut(notice));
  dispatch(api.util.resetApiState());
}

let ending;

/** A deletion's reply and the refusals that follow it both end the session. The first says why. */
const endSession = (how) => (ending ??= wipe(how).finally(() => (ending = undefined)));

async function endRefusedSession() {
  if (status() === 'signed_out') return;
  const userId = await isSet(stored.deletionAsked);
  await endSession(userId ? { notice: DELETED, userId } : { notice: ENDED, keepDrafts: true, unexpected: true });
}

/** The server is told afterwards. If it never hears, the tokens are still destroyed. */
export async function signOut({ keepDrafts } = {}) {
  const tokens = await credentials.get().catch(() => null);
  await endSession({ keepDrafts });
  if (tokens) revoke(tokens).catch(() => {});
}

export async function deleteAccount() {
  // Once the sign-in is known to be good, its refusal can be taken to mean that the account has gone.
  await http.get('/me');
  await stored.deletionAsked.write(store.getState().session.userId);
  try {
    await http.delete('/me');
    await endSession({ notice: DELETED });
  } catch (error) {
    if (error.response?.status < 500) await stored.deletionAsked.remove();
    else await settleDeletion().catch(() => {});
    if (await credentials.get()) throw error;
  }
}

export async function resumeSession() {
  let held;
  try {
    held = await credentials.get();
  } catch {
    return dispatch(keychainLocked());
  }
  if (held) return beginSession(held.user_id);
  return (await isSet(stored.signInRefused)) ? endRefusedSession() : endSession({ keepDrafts: true });
}

function wake() {
  if (status() === 'locked') resumeSession();
  if (status() !== 'signed_in') return;
  pushService.wake();
  dispatch(refreshEverything());
  catchUp();
}

const isSending = () => Object.values(store.getState().api.mutations).some((write) => write.status === 'pending');

const hasDraftsInTabAlone = () => !keeping.lasts && Object.keys(store.getState().drafts).length > 0;

let started;

export function startApp() {
  if (started) return;
  started = true;
  listeners.onRefused = endRefusedSession;
  listeners.onChangedElsewhere = (present) => (present ? reloadPage() : endSession({ keepDrafts: true }));
  watchConnectivity(store, wake);
  AppState.addEventListener('change', (state) => state === 'active' && wake());
  askBeforeLeaving(() => status() === 'signed_in' && (hasUnsavedWork() || hasDraftsInTabAlone()));
  keepAppCurrent(() => hasUnsavedWork() || isSending());
  forgetDownloads().catch((error) => console.warn(error));
  resumeSession();
}
