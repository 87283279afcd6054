import { isUnanswered, problemOf } from '@/helpers/problems';
import { http } from '@/net/http';
import { showToast } from './toast';

// A write whose reply never came may have been stored. Only the server can say.

const ASK_TIMEOUT_MS = 5000;
const ASK_AGAIN_MS = 3000;

const UNSURE = {
  code: 'unsure',
  message: 'No reply came, so this may or may not have gone through. Check your signal',
};
const NOT_SAVED = { code: 'not_saved', message: 'That did not get through. Please try again' };

const get = async (url, params) => (await http.get(url, { params, timeout: ASK_TIMEOUT_MS })).data;

/** `{data}` if the write is there, `{error}` if it is not, and undefined if the server cannot be asked. */
const ask = (landed) =>
  landed(get).then(
    (data) => (data ? { data } : { error: NOT_SAVED }),
    (error) => (isUnanswered(problemOf(error)) ? undefined : { error: { ...NOT_SAVED, code: error.code } }),
  );

const doubts = new Map(); // The latest unanswered write to each address.

function keepAsking(address, doubt, dispatch) {
  setTimeout(async () => {
    const answer = doubts.get(address) === doubt && (await ask(doubt.landed));
    if (doubts.get(address) !== doubt) return;
    if (!answer) return keepAsking(address, doubt, dispatch);
    doubts.delete(address);
    if (answer.error?.code === 'signed_out') return;
    const title = `${doubt.what} ${answer.data ? 'did reach' : 'did not reach'} the server`;
    dispatch(showToast({ tone: answer.data ? 'good' : 'warn', importance: 'notice', title }));
    doubt.refresh();
    doubt.resolve();
  }, ASK_AGAIN_MS);
}

export const forgetDoubts = () => doubts.clear();

/**
 * Runs `send`, and gives its `{data}` or `{error}` as far as the truth can be known. A `repeatable` write is sent once
 * more. `landed(get)` reads the server and gives the record if the write is there; if the server cannot be asked now,
 * it is asked until it can, a banner gives the answer, and the error's `answered` resolves.
 */
export async function sendAndVerify(
  send,
  { address, repeatable, landed, what = 'Your last change', refresh, dispatch },
) {
  const doubted = doubts.delete(address);
  let result = await send();
  const lost = isUnanswered(result.error);
  if (lost && repeatable) result = await send();

  // A repeat may be refused just because the first try was stored.
  if (landed && (lost || doubted) && [404, 409].includes(result.error?.status)) {
    const answer = await ask(landed);
    return answer?.data ? answer : result;
  }
  if (!isUnanswered(result.error)) return result;

  const answer = landed && (await ask(landed));
  if (answer) return answer.error && result.error.status ? result : answer;
  const answered =
    landed &&
    new Promise((resolve) => {
      doubts.set(address, { landed, what, refresh, resolve });
      keepAsking(address, doubts.get(address), dispatch);
    });
  return { error: { ...result.error, ...(result.error.code === 'unreachable' && UNSURE), answered } };
}
