import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { PRIORITY } from '../server/mail/outbox.js';
import { readFailure } from '../server/mail/replies.js';
import { transportOptions } from '../server/mail/smtp.js';
import { SAVED_AT, savedRows, serveUpgraded } from './support/formats.js';
import { smtpRefusal, startMailServer } from './support/mail-server.js';
import { agencyWithMail, openPage } from './support/mail.js';
import { phoneOf, until } from './support/phone.js';
import { spawnServer } from './support/processes.js';
import { visitSignIn } from './support/sign-in.js';

const troubleOf = ({ coordinator }) => coordinator.get('/coordinator/mail');
const WELL = { failing_since: null, reason: null, waiting: 0 };
const never = () => new Promise(() => {});

test('a mail server that is down loses nothing, and coordinators are told once it lasts', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  await agency.mail.stop();
  await agency.job();
  await agency.mailAfter(10);
  await agency.mailAfter(10);
  await agency.job();
  for (const seconds of [10, 60, 600]) await agency.mailAfter(seconds);

  const trouble = await troubleOf(agency);
  assert.match(trouble.reason, /could not be used: .*ECONNREFUSED/);
  assert.ok(trouble.waiting && trouble.failing_since < agency.ctx.now());

  await agency.mail.start();
  const messages = await agency.mailAfter(120);
  const links = messages.flatMap((message) => message.links.filter((link) => link.includes('/offer/')));
  assert.deepEqual([messages.length, messages[0].to, links.length], [1, teacher.email, 2]);
  assert.equal((await agency.ctx.db.selectFrom('offer_links').selectAll().execute()).length, 2);
  assert.deepEqual(await troubleOf(agency), WELL);
});

test('a refused mailbox is tried after growing waits, and holds up nobody else', async (t) => {
  const agency = await agencyWithMail(t);
  const [full, other] = [await agency.reader(), await agency.reader()];
  agency.mail.onRecipient = (address) => address === full.email && Promise.reject(smtpRefusal(552, 'Mailbox full'));
  await agency.job();
  assert.deepEqual(
    (await agency.mailAfter(10)).map((message) => message.to),
    [other.email],
  );
  assert.deepEqual(await troubleOf(agency), WELL, 'A hiccup is not shown');

  const waits = [];
  for (let round = 0; round < 10; round++) {
    await agency.mailAfter(1800);
    const { retry_at } = await agency.ctx.db
      .selectFrom('outbox')
      .selectAll()
      .where('user_id', '=', full.id)
      .executeTakeFirst();
    waits.push(Date.parse(retry_at) - Date.parse(agency.ctx.now()));
  }
  assert.ok(waits[0] <= 10_000 && waits[5] > 160_000 && waits[9] <= 1800_000, `${waits}`);
  assert.equal((await full.get('/me')).mail.refusal, `The mail server refused ${full.email}: 552 Mailbox full`);
  assert.deepEqual(await troubleOf(agency), WELL);

  agency.mail.onRecipient = undefined;
  assert.equal((await agency.mailAfter(1800))[0].to, full.email);
  assert.equal((await full.get('/me')).mail.refusal, undefined);
});

test('an address that does not exist is tried once, and shown on that teacher until it is mended', async (t) => {
  const agency = await agencyWithMail(t);
  const { coordinator, mail } = agency;
  const { id, email } = await agency.reader();
  const shown = async () => (await coordinator.get(`/coordinator/teachers/${id}`)).mail_refusal;
  mail.onRecipient = t.mock.fn(() => Promise.reject(smtpRefusal(550, '5.1.1 No such user')));
  await agency.job();
  for (const seconds of [2, 600, 3600]) await agency.mailAfter(seconds);
  assert.deepEqual(
    [mail.onRecipient.mock.callCount(), await troubleOf(agency), await shown()],
    [1, WELL, `The mail server refused ${email}: 550 5.1.1 No such user`],
  );
  await coordinator.put(`/coordinator/teachers/${id}/email`, { email: 'right@sample.example' });
  assert.equal(await shown(), null);
});

test('a reply is read as the server’s state, or as the fault of one address', () => {
  const to = 'daily.rate@sample.example';
  for (const [command, response, meaning] of [
    ['CONN', '432 4.3.2 Concurrent connections limit exceeded', 'throttled'],
    ['DATA', '432 4.3.2 STOREDRV.ClientSubmit; sender thread limit exceeded', 'throttled'],
    ['RCPT TO', '421 4.4.2 Message submission rate for this client has exceeded the configured limit', 'throttled'],
    ['RCPT TO', '450 4.7.1 Error: too much mail from 192.0.2.1', 'throttled'],
    ['MAIL FROM', '451 4.3.0 Try later', 'throttled'],
    ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'allowance_spent'],
    ['RCPT TO', '550-5.4.5 Sending limit exceeded.\n550 5.4.5 Learn more', 'allowance_spent'],
    ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SendAsDeniedException', 'sign_in_refused'],
    ['RCPT TO', '530 5.7.57 Client not authenticated to send mail', 'sign_in_refused'],
    ['RCPT TO', `554 5.7.1 <${to}>: Relay access denied`, 'down'],
    ['RCPT TO', '553 5.7.1 Sender address rejected: not owned by user', 'down'],
    ['RCPT TO', `550 5.1.1 <${to}>: User unknown in relay recipient table`, 'given up'],
    ['RCPT TO', `550 <${to}> is not here`, 'given up'],
    ['RCPT TO', '450 4.2.1 The user you are trying to contact is receiving mail at too high a rate', 'address'],
    ['RCPT TO', '450 4.1.2 Recipient address rejected: Domain not found', 'address'],
    ['DATA', '451 Try again later', 'message'],
  ]) {
    const { state, ofAddress, final } = readFailure({ command, response, responseCode: parseInt(response) }, to);
    assert.equal(state ?? (final ? 'given up' : ofAddress ? 'address' : 'message'), meaning, response);
  }
});

test('mail that was held up while the clock was a year ahead goes once it is put right', async (t) => {
  const agency = await agencyWithMail(t);
  const person = await agency.account();
  await agency.mail.stop();
  agency.passMinutes(365 * 24 * 60);
  await person.post('/me/email/confirm');
  await agency.mailAfter(0);
  await agency.mail.start();
  assert.equal((await agency.mailAfter(-365 * 24 * 3600)).length, 1);
});

test('mail that 0.2.0 had queued is in the outbox after the upgrade', async (t) => {
  const format = '0007-upkeep';
  const [, { id: user_id }] = savedRows(format).find(([table]) => table === 'users');
  const queued = (kind, priority) => [
    'due_work',
    { kind, key: kind, user_id, priority, run_at: SAVED_AT, details: '{"ids":[]}' },
  ];
  const rows = [...savedRows(format), queued('mail_alerts', 1), queued('mail_reset', 0)];
  const { ctx } = await serveUpgraded(t, { format, rows });
  assert.deepEqual(await ctx.db.selectFrom('outbox').select(['id', 'user_id', 'priority']).orderBy('id').execute(), [
    { id: 'mail_alerts', user_id, priority: PRIORITY.later },
    { id: 'mail_reset', user_id, priority: PRIORITY.awaited },
  ]);
});

test('a refused sign-in is seldom repeated, and coordinators are told whom to ring, but not the password', async (t) => {
  const agency = await agencyWithMail(t);
  const { mail } = agency;
  const { password } = mail;
  const [first, holder, refuser] = [await agency.reader(), await agency.reader(), await agency.reader()];
  const held = await agency.job();
  await holder.accept(held);
  await agency.act(held, 'cancel');
  mail.password = 'changed';
  const job = await agency.job();
  await agency.mailAfter(2);
  await refuser.post(`/jobs/${job.id}/reject`, {});

  const { state, reason, advice, to_ring } = await troubleOf(agency);
  assert.deepEqual([state, reason], ['sign_in_refused', 'The mail server could not be used: 535 Bad login']);
  assert.match(advice, /refused our sign-in.* ring /);
  assert.deepEqual(
    to_ring.map(({ user_id, phone, about }) => [user_id, phone, about]),
    [
      [holder.id, '+447700900123', 'Your job is cancelled'],
      [first.id, '+447700900123', 'Maths, Year 9 · Tue 12 Jan 08:30–15:30'],
    ],
  );
  for (let minute = 0; minute < 40; minute++) await agency.mailAfter(60);
  assert.equal(mail.logins, 3);

  mail.password = password;
  await agency.coordinator.post('/coordinator/mail/retry');
  assert.deepEqual([(await agency.mailAfter(0)).length, await troubleOf(agency)], [2, WELL]);
});

test('a stalled mail server holds up no post, alert, accept, other due work or shutdown', async (t) => {
  const agency = await agencyWithMail(t);
  const { ctx, mail, worker } = agency;
  const [away, present] = [await agency.reader(), await agency.teacher()];
  mail.onMessage = never;
  await agency.job();
  agency.passMinutes(1);
  await until(() => mail.messages.length);

  const phone = await phoneOf(t, present);
  const [taken, next] = [await agency.job(), await agency.job()];
  await until(() => phone.jobIds().includes(next.id));
  assert.equal((await present.accept(taken)).status, 200);
  agency.passMinutes(1);
  const queued = () =>
    ctx.db.selectFrom('outbox').select('begun').where('user_id', '=', away.id).orderBy('begun').execute();
  await until(async () => (await queued()).length === 2);

  await worker.stop();
  assert.deepEqual(await queued(), [{ begun: 0 }, { begun: 1 }], 'Both wait for the next start');
});

test('deleting an account drops the mail that was waiting for it', async (t) => {
  const agency = await agencyWithMail(t);
  const teacher = await agency.reader();
  await agency.mail.stop();
  await agency.job();
  await agency.mailAfter(10);
  await teacher.delete('/me');
  await agency.mail.start();
  assert.deepEqual(await agency.mailAfter(600), []);
});

test('the demo prints each message’s subject and link, and never uses the mail settings', async (t) => {
  const mail = await startMailServer(t);
  const demo = await spawnServer(mail.env, { command: 'demo' });
  t.after(() => demo.stop());
  const { email } = (await openPage(visitSignIn(demo.url).address)).forms[0].fields;
  await (await openPage(`${demo.url}/auth/forgot`)).submit(0, { email });
  const [, link] = await until(() => /Email to \S+: Set a new password.*\n\s+(\S+)\n/.exec(demo.output()));
  assert.deepEqual([(await openPage(link)).title, mail.messages], ['Set your password', []]);
});

test('mail settings are checked at start-up, and another machine must offer TLS unless the address says not', () => {
  const SMTP_URL = 'smtp://mail.example.org';
  assert.equal(readConfig({ MAIL_FROM: 'jobs@example.org' }).mail, null);
  assert.deepEqual(readConfig({ SMTP_URL, MAIL_FROM: '"Sample, Supply" <jobs@example.org>' }).mail.from, {
    name: 'Sample, Supply',
    address: 'jobs@example.org',
  });
  for (const MAIL_FROM of [undefined, ' ', 'jobs', 'Jobs <>', 'a@example.org, b@example.org']) {
    assert.throws(() => readConfig({ SMTP_URL, MAIL_FROM }), /^Error: MAIL_FROM: /);
  }
  for (const wrong of ['mail.example.org', 'https://user:secret@example.org', 'smtp://']) {
    assert.throws(
      () => readConfig({ SMTP_URL: wrong, MAIL_FROM: 'jobs@example.org' }),
      /^Error: SMTP_URL: (?!.*secret)/,
    );
  }

  const protection = (url) => transportOptions(url).requireTLS;
  assert.deepEqual(
    [SMTP_URL, 'smtp://127.0.0.1.example.org', `${SMTP_URL}?requireTLS=false`, 'smtp://localhost'].map(protection),
    [true, true, undefined, undefined],
  );
});
