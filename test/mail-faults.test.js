import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { transportOptions } from '../server/mail/smtp.js';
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
    const { run_at } = await agency.ctx.db
      .selectFrom('due_work')
      .selectAll()
      .where('user_id', '=', full.id)
      .executeTakeFirst();
    waits.push(Date.parse(run_at) - Date.parse(agency.ctx.now()));
  }
  assert.ok(waits[0] <= 10_000 && waits[5] > 160_000 && waits[9] <= 1800_000, `${waits}`);
  assert.equal((await troubleOf(agency)).reason, `The mail server refused ${full.email}: 552 Mailbox full`);

  agency.mail.onRecipient = undefined;
  assert.equal((await agency.mailAfter(1800))[0].to, full.email);
});

test('a wrong password is reported without showing it', async (t) => {
  const agency = await agencyWithMail(t);
  const { password } = agency.mail;
  agency.mail.password = 'changed';
  await (await agency.account()).post('/me/email/confirm');
  for (const seconds of [0, 120]) await agency.mailAfter(seconds);
  assert.equal((await troubleOf(agency)).reason, 'The mail server could not be used: 535 Bad login');
  agency.mail.password = password;
  assert.equal((await agency.mailAfter(120)).length, 1);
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
    ctx.db.selectFrom('due_work').select('begun').where('user_id', '=', away.id).orderBy('begun').execute();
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
