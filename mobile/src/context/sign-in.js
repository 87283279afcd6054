import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { keeping } from '@/device/disk';
import { stored } from '@/device/storage';
import { SERVER_URL } from '@/helpers/server-address';
import { bearing, credentials, http, requestTokens } from '@/net/http';
import { beginSession, signOut } from './lifecycle';

const redirectUri = Platform.OS === 'web' ? `${SERVER_URL}/app/callback` : 'supplyteacherjobs://callback';
const discovery = { authorizationEndpoint: `${SERVER_URL}/auth/authorize` };

async function exchange({ code, state }) {
  const pending = await stored.pendingSignIn.read();
  if (!code || !pending || pending.state !== state) throw new Error('That sign-in did not finish. Please try again');
  await stored.pendingSignIn.remove();

  const tokens = await requestTokens('/auth/token', {
    grant_type: 'authorization_code',
    code,
    code_verifier: pending.verifier,
    redirect_uri: redirectUri,
  });
  const { data: me } = await http.get('/me', bearing(tokens));
  // Another tab may have signed in while this one was at the sign-in page.
  if (await credentials.get()) await signOut({ keepDrafts: true });
  await credentials.set({ ...tokens, user_id: me.id, device_id: randomUUID() });
  await beginSession(me.id);
}

let last;

/** On Android the code arrives twice, as the browser's result and as a link to the callback screen. */
export function finishSignIn(params) {
  if (!last || last.code !== params.code) last = { code: params.code, done: exchange(params) };
  return last.done;
}

/** Opens the server's own sign-in page; with `prompt` 'create', its sign-up page. `keep` is "Keep me signed in". */
export async function openSignIn({ prompt, keep }) {
  keeping.choose(keep);
  const request = new AuthRequest({ clientId: 'app', redirectUri, prompt });
  const url = await request.makeAuthUrlAsync(discovery);
  // Kept on the device, since the page that asked is gone on the web, and a phone may close the app meanwhile.
  await stored.pendingSignIn.write({ state: request.state, verifier: request.codeVerifier });
  if (Platform.OS === 'web') return window.location.assign(url);

  const result = await request.promptAsync(discovery, { url, preferEphemeralSession: true });
  if (result.params) await finishSignIn(result.params);
}
