import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';

const CONNECTIONS = 5;

const POOL = {
  pool: true,
  maxConnections: CONNECTIONS,
  maxRequeues: 1,
  idleTimeout: 20_000,
  connectionTimeout: 10_000,
  greetingTimeout: 15_000,
  socketTimeout: 60_000,
};

/** Messages hold secret links, so they leave this machine only over verified TLS, unless the address says otherwise. */
function protectionOf({ hostname, searchParams }) {
  if (/^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname)) return { tls: { rejectUnauthorized: false } };
  return searchParams.has('requireTLS') ? {} : { requireTLS: true };
}

export const transportOptions = (url) => ({ ...POOL, ...protectionOf(new URL(url)), url });

const isAboutMessage = (error) => ['RCPT TO', 'DATA'].includes(error.command) && error.responseCode !== 421;

/** False when the server answered with a refusal, or was never reached. */
function mayHaveArrived({ responseCode, syscall, code, timeoutType = 'SOCKET_TIMEOUT' }) {
  const unreached =
    syscall === 'connect' || ['EDNS', 'ETLS', 'EAUTH'].includes(code) || timeoutType !== 'SOCKET_TIMEOUT';
  return !responseCode && !unreached;
}

const reasonOf = (error, to) =>
  `${isAboutMessage(error) ? `The mail server refused ${to}` : 'The mail server could not be used'}: ${
    error.response ?? (error.message || error.code)
  }`
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, 300);

/** The connections to the agency's mail server. The demo gives a `transport` of its own in place of `url`. */
export function openSmtp({ mail: { url, from, transport }, agency }) {
  const mailer = createTransport(transport ?? transportOptions(url));
  const limit = pLimit(CONNECTIONS);

  const send = ({ id, to, subject, text, headers }) =>
    mailer.sendMail({
      messageId: `<${id}@${from.address.split('@')[1]}>`,
      from: { name: from.name || agency.name, address: from.address },
      to: { address: to },
      replyTo: agency.email ? { address: agency.email } : undefined,
      subject,
      text,
      headers: { 'Auto-Submitted': 'auto-generated', ...headers },
    });

  return {
    /** Gives `failures`, as `{message, reason, maybeDone}`, and `outage`, a reason, if the server itself is at fault. */
    async sendAll(messages) {
      const [failures, outages] = [[], []];
      await limit.map(messages, async (message) => {
        // Once every connection has failed, the rest would only wait out the same timeouts.
        if (outages.length >= CONNECTIONS) return failures.push({ message, reason: outages[0], maybeDone: false });
        await send(message).catch((error) => {
          const reason = reasonOf(error, message.to);
          failures.push({ message, reason, maybeDone: mayHaveArrived(error) });
          if (!isAboutMessage(error)) outages.push(reason);
        });
      });
      return { failures, outage: failures.length === messages.length ? outages[0] : undefined };
    },
    close: () => mailer.close({ force: true }),
  };
}
