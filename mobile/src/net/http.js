import { create } from 'axios';
import pLimit from 'p-limit';
import { oneTabAtATime } from '@/device/disk';
import { stored } from '@/device/storage';
import { isUnreachable } from '@/helpers/problems';
import { SERVER_URL } from '@/helpers/server-address';

/** The app's one connection to the API. Pass `anonymous: true` to send no token. */
export const http = create({
  baseURL: SERVER_URL,
  timeout: 15_000,
  // The API uses no cookies. Looking for one would hold each request, an accept too, until the browser had drawn a frame.
  withXSRFToken: false,
});

/** The store fills these in. A background check runs without it. */
export const listeners = { onContact() {}, onRefused() {}, onChangedElsewhere() {} };

const signedOut = () => Object.assign(new Error('Please sign in again'), { code: 'signed_out' });

let held; // `{access_token, refresh_token, user_id, device_id}`; null when signed out; undefined until read.
let refreshing;
const inTurn = pLimit(1);

export const requestTokens = async (path, fields) =>
  (await http.post(path, new URLSearchParams({ client_id: 'app', ...fields }).toString(), { anonymous: true })).data;

/** Options for a request with a token that the app does not hold. */
export const bearing = ({ access_token }) => ({
  anonymous: true,
  headers: { Authorization: `Bearer ${access_token}` },
});

/** Takes up another tab's refresh. If it signed out, or in as someone else, this tab's sign-in is over. */
async function followOtherTabs() {
  const present = await inTurn(stored.credentials.read);
  if (held === undefined || held?.access_token === present?.access_token) return;
  if (held && held.device_id === present?.device_id) return void (held = present);
  held = null;
  listeners.onChangedElsewhere(present);
}

stored.credentials.watch(followOtherTabs);

async function refresh(old) {
  await followOtherTabs();
  if (held !== old) return;
  const tokens = await requestTokens('/auth/refresh', { refresh_token: old.refresh_token }).catch(async (error) => {
    // Only the server's refusal signs anyone out. A bad signal never does.
    if (error.response?.status !== 400 || !error.response.data?.error) throw error;
    if (held === old) {
      await Promise.allSettled([credentials.set(null), stored.signInRefused.write(true)]);
      await listeners.onRefused();
    }
    throw signedOut();
  });
  await followOtherTabs();
  if (held !== old) throw signedOut();
  await credentials.set({ ...old, ...tokens });
}

export const credentials = {
  /** Throws if the keychain is locked, which is not the same as being signed out. */
  async get() {
    if (held !== undefined) return held;
    const read = await stored.credentials.read();
    if (held === undefined) held = read;
    return held;
  },

  /** Stored before use: using a new token ends the old refresh token, which is all that a restart would find. */
  set(value) {
    if (!value) held = null;
    return inTurn(async () => {
      await (value ? stored.credentials.write(value) : stored.credentials.remove());
      held = value;
    });
  },

  /** Gets past `staleToken`. However many requests, sockets and tabs ask at once, there is one refresh. */
  async renew(staleToken) {
    const old = await credentials.get();
    if (!old) throw signedOut();
    if (old.access_token !== staleToken) return;
    await (refreshing ??= oneTabAtATime(() => refresh(old)).finally(() => (refreshing = undefined)));
  },
};

/** Ends on the server a sign-in that the app has already let go of. */
export async function revoke(tokens) {
  const send = (current) => http.post('/auth/sign-out', undefined, bearing(current));
  await send(tokens).catch(async (error) => {
    if (error.response?.status !== 401) throw error;
    await send(await requestTokens('/auth/refresh', { refresh_token: tokens.refresh_token }));
  });
}

http.interceptors.request.use(async (request) => {
  if (request.anonymous) return request;
  const current = await credentials.get();
  // A retry must never go out as whoever signed in meanwhile.
  if (!current || current.device_id !== (request.sentAs ?? current).device_id) throw signedOut();
  request.headers.setAuthorization(`Bearer ${current.access_token}`);
  return { ...request, sentAs: current };
});

http.interceptors.response.use(
  (response) => {
    listeners.onContact(true);
    return response;
  },
  async (error) => {
    if (!error.isAxiosError) throw error;
    listeners.onContact(!isUnreachable(error));
    const { config: request, response } = error;
    if (response?.status !== 401 || request.anonymous || request.retried) throw error;
    await credentials.renew(request.sentAs.access_token);
    return http({ ...request, retried: true });
  },
);
