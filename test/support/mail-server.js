import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './processes.js';

export const smtpRefusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP server on loopback, which wants a password. It keeps what it accepts in `messages`, as `{to, at, raw}`.
 * A test may set `onRecipient(address)` and `onMessage(message)`, to wait or to throw a refusal. The message is kept
 * before the second is called, and forgotten if that refuses it. So may `onConnect()` and `onSender()`. It counts
 * `logins`, and has the sessions that are `open`.
 */
export async function startMailServer(t, { parse = true } = {}) {
  const port = await freePort();
  const password = 'p@ss word';
  let server;

  async function receive(stream, { envelope, hostNameAppearsAs: greeting }) {
    const raw = await buffer(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join();
    const message = { ...(parse && (await simpleParser(raw))), to, greeting, at: Date.now(), raw };
    message.links = message.text?.match(/http\S+/g);
    mail.messages.push(message);
    try {
      await mail.onMessage?.(message);
    } catch (refusal) {
      mail.messages.splice(mail.messages.indexOf(message), 1);
      throw refusal;
    }
  }
  const answer = (work, done) => (async () => work())().then(() => done(), done);

  const mail = {
    env: {
      SMTP_URL: `smtp://agency:${encodeURIComponent(password)}@127.0.0.1:${port}`,
      MAIL_FROM: 'jobs@agency.example',
    },
    password,
    messages: [],
    logins: 0,
    open: new Set(),
    to: ({ email }) => mail.messages.filter((message) => message.to === email),

    async start() {
      server = new SMTPServer({
        logger: false,
        closeTimeout: 1,
        disableReverseLookup: true,
        onConnect: ({ id }, done) => answer(() => mail.open.add(id) && mail.onConnect?.(), done),
        onClose: ({ id }) => mail.open.delete(id),
        onAuth({ username, password }, session, done) {
          mail.logins++;
          return password === mail.password ? done(null, { user: username }) : done(smtpRefusal(535, 'Bad login'));
        },
        onMailFrom: (from, session, done) => answer(() => mail.onSender?.(), done),
        onRcptTo: ({ address }, session, done) => answer(() => mail.onRecipient?.(address), done),
        onData: (stream, session, done) => answer(() => receive(stream, session), done),
      });
      // A sender that is killed resets its connections.
      server.on('error', () => {});
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  await mail.start();
  t.after(mail.stop);
  return mail;
}
