import { isIP } from 'node:net';
import { createTransport } from 'nodemailer';
import { publicUrlOf } from '../config.js';
import { readFailure } from './replies.js';

// Each is a pool of one, so that the number open is ours to choose. It is closed before its sender's turn lapses.
const CONNECTION = {
  pool: true,
  maxConnections: 1,
  maxRequeues: 1,
  idleTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 15_000,
  socketTimeout: 60_000,
};

/**
 * How many connections to use after this many messages have gone in a row. The first goes alone, so that a wrong
 * password is tried once. An ordinary mailbox allows three, and has throttled us long before the hundredth message.
 */
const widthAfter = (streak) => (streak < 1 ? 1 : streak < 100 ? 3 : 5);
const ALONE_AFTER_OUTAGE = 10;

// When this many messages in a row are refused, and the addresses are not blamed, the server is the likelier cause.
const UNEXPLAINED = 5;

/** Messages hold secret links, so they leave this machine only over verified TLS, unless the address says otherwise. */
function protectionOf({ hostname, searchParams }) {
  if (/^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname)) return { tls: { rejectUnauthorized: false } };
  return searchParams.has('requireTLS') ? {} : { requireTLS: true };
}

export const transportOptions = (url) => ({ ...CONNECTION, ...protectionOf(new URL(url)), url });

/** Some servers refuse a greeting that is not a host name. */
function greetingName(config) {
  const { hostname } = new URL(publicUrlOf(config));
  return hostname.includes('.') && !isIP(hostname) ? hostname : domainOf(config.mail.from);
}

const domainOf = ({ address }) => address.split('@')[1];

/** The connections to the agency's mail server. The demo gives a `transport` of its own in place of `url`. */
export function openSmtp(config) {
  const { url, from, transport } = config.mail;
  const { agency } = config;
  const connections = [];
  let [streak, allowed, unexplained, closed] = [0, Infinity, 0, false];

  const closeFrom = (index) => connections.splice(index).forEach((mailer) => mailer.close({ force: true }));

  function send({ id, to, subject, text, headers, attachments }, index) {
    connections[index] ??= createTransport(transport ?? { name: greetingName(config), ...transportOptions(url) });
    return connections[index].sendMail({
      messageId: `<${id}@${domainOf(from)}>`,
      from: { name: from.name || agency.name, address: from.address },
      to: { address: to },
      replyTo: agency.email ? { address: agency.email } : undefined,
      ...{ subject, text, attachments },
      headers: { 'Auto-Submitted': 'auto-generated', ...headers },
    });
  }

  /** Sends one message on each connection, and gives the failure of each, if any. */
  const sendTogether = (wave) =>
    Promise.all(
      wave.map((message, index) =>
        send(message, index).then(
          () => undefined,
          (error) => readFailure(error, message.to),
        ),
      ),
    );

  /** Learns from one wave how fast to go, and gives the outage if the server will take nothing. */
  function adapt(failures) {
    for (const failure of failures) {
      if (!failure) [streak, unexplained] = [streak + 1, 0];
      else if (!failure.state && !failure.ofAddress && ++unexplained >= UNEXPLAINED)
        return { ...failure, state: 'down' };
    }
    const stopped = failures.filter((failure) => failure?.state);
    if (stopped.length === failures.length) return stopped[0];
    if (stopped.length) {
      // Keep the connections that the server did take.
      const refused = connections.filter((_mailer, index) => failures[index]?.state);
      connections.sort((a, b) => refused.includes(a) - refused.includes(b));
      closeFrom((allowed = failures.length - stopped.length));
    }
  }

  return {
    /**
     * Sends the messages in order, until the server will take no more. Gives `failures`, a map from each message that
     * did not go to what readFailure says of it, and `outage`, the failure that stopped the rest, if one did.
     */
    async sendAll(messages) {
      const [waiting, failures] = [[...messages], new Map()];
      let outage;
      while (waiting.length && !outage && !closed) {
        const wave = waiting.splice(0, Math.min(widthAfter(streak), allowed));
        const results = await sendTogether(wave);
        for (const [index, message] of wave.entries()) {
          const [failure, earlier] = [results[index], failures.get(message)];
          if (failure) failures.set(message, { ...failure, maybeSent: failure.maybeSent || earlier?.maybeSent });
          else failures.delete(message);
        }
        waiting.unshift(...wave.filter((_message, index) => results[index]?.state));
        outage = adapt(results);
      }
      for (const message of waiting) if (!failures.has(message)) failures.set(message, { state: 'untried' });
      if (outage) {
        [streak, allowed] = [1 - ALONE_AFTER_OUTAGE, Infinity];
        closeFrom(0);
      }
      return { failures, outage };
    },
    /** The outbox is empty. What the server will allow by the next message is not known. */
    rest() {
      [streak, allowed, unexplained] = [0, Infinity, 0];
    },
    close() {
      closed = true;
      closeFrom(0);
    },
  };
}
