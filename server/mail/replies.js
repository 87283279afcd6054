// What a failure to send means. A `state` is the mail server's, and holds for every message: see server-state.js.

// The first that fits wins. Servers agree on few codes, so their words count too.
const STATES = [
  ['allowance_spent', /^5\d\d[ -]5\.4\.5|^554[ -]5\.2\.0(?!.*sendas)|daily|per day|submissionquota/i],
  ['sign_in_refused', /^53[0458]|sendasdenied|too many login/i],
  ['throttled', /^(421|432)|\brate\b|throttl|too (many|much|fast)|per (hour|minute)|\bbusy\b/i],
  ['down', /\brelay|\bsender\b|client host/i],
];

// An unknown mailbox or domain, or one that is full or disabled.
const BLAMES_ADDRESS = /^\d+[ -]\d\.(1\.([1-6]|10)|2\.[12])\b/;

function stateOf({ code, command, response = '' }, to) {
  const words = response.replaceAll(to, '').replace(/\s+/g, ' ');
  if (command === 'RCPT TO' && BLAMES_ADDRESS.test(words)) return undefined;
  const [named] = STATES.find(([, pattern]) => pattern.test(words)) ?? [];
  if (named) return named;
  if (code === 'EAUTH') return response.startsWith('4') ? 'down' : 'sign_in_refused';
  if (['RCPT TO', 'DATA', 'API'].includes(command)) return undefined;
  return response.startsWith('4') ? 'throttled' : 'down';
}

/** False when the server answered with a refusal, or was never reached. */
function mayHaveArrived({ responseCode, syscall, code, timeoutType = 'SOCKET_TIMEOUT' }) {
  const unreached =
    syscall === 'connect' || ['EDNS', 'ETLS', 'EAUTH'].includes(code) || timeoutType !== 'SOCKET_TIMEOUT';
  return !responseCode && !unreached;
}

/**
 * Reads nodemailer's error for a message `to` an address. With no `state`, it is about that message alone: `ofAddress`
 * if the server blames the address, and `final` if another try would get the same answer.
 */
export function readFailure(error, to) {
  const { command, responseCode, response } = error;
  const state = stateOf(error, to);
  const ofAddress = !state && (BLAMES_ADDRESS.test(response) || (command === 'RCPT TO' && responseCode >= 500));
  const said = response ?? (error.message || error.code);
  return {
    state,
    ofAddress,
    // A full mailbox, 552, may be emptied.
    final: ofAddress && responseCode >= 500 && responseCode !== 552,
    maybeSent: mayHaveArrived(error),
    reason: `${state ? 'The mail server could not be used' : `The mail server refused ${to}`}: ${said}`
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .slice(0, 300),
  };
}
