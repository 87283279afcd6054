import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { startWorker } from '../server/due/worker.js';
import { queueMail } from '../server/mail/outbox.js';
import { mailKind } from '../server/mail/sender.js';
import { openSmtp } from '../server/mail/smtp.js';
import { TASKS } from '../server/tasks.js';
import { smtpRefusal, startMailServer } from './support/mail-server.js';
import { agencyWithMail } from './support/mail.js';
import { NEWPORT } from './support/people.js';
import { until } from './support/phone.js';

const [MINUTE, DAY] = [60, 86_400];
const TEACHERS = 65;

/** An agency whose clock moves only when it is told to. */
async function stoppedAgency(t, options) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const workers = [];
  t.after(() => Promise.all(workers.map((worker) => worker.stop())));
  const agency = await agencyWithMail(t, options);
  const anotherWorker = (tasks = TASKS) => workers[workers.push(startWorker(agency.ctx, tasks)) - 1];
  return { ...agency, anotherWorker };
}

const RATE = [421, '4.4.2 Message submission rate for this client has exceeded the configured limit'];

// `most` messages in any span of `seconds`, refused at `hook`. The daily allowances are scaled down to the audience.
const SERVERS = {
  'Microsoft 365, by the minute': { connections: 3, most: 30, seconds: MINUTE, hook: 'onSender', reply: RATE },
  'Microsoft 365, refusing after the text': {
    connections: 3,
    most: 30,
    seconds: MINUTE,
    hook: 'onMessage',
    reply: RATE,
  },
  'Microsoft 365, by the day': {
    ...{ connections: 3, most: 40, seconds: DAY, hook: 'onMessage' },
    reply: [554, '5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException'],
  },
  'Gmail, by the day': {
    most: 40,
    seconds: DAY,
    hook: 'onRecipient',
    reply: [550, '5.4.5 Daily user sending limit exceeded'],
  },
  'one connection only': { connections: 1, most: TEACHERS, seconds: MINUTE, hook: 'onSender', reply: RATE },
};

/** Gives the mail server these limits, and returns the list of its refusals. */
function limit({ mail, ctx }, { connections = Infinity, most, seconds, hook, reply }) {
  const [taken, refusals] = [[], []];
  const refuse = (...refusal) => refusals.push(refusal[0]) && Promise.reject(smtpRefusal(...refusal));
  const check = (name) =>
    name === hook &&
    taken.filter((at) => at > Date.parse(ctx.now()) - seconds * 1000).length >= most &&
    refuse(...reply);
  Object.assign(mail, {
    onConnect: () => mail.open.size > connections && refuse(432, '4.3.2 Concurrent connections limit exceeded'),
    onSender: () => check('onSender'),
    onRecipient: () => check('onRecipient'),
    onMessage: () => check('onMessage') || taken.push(Date.parse(ctx.now())),
  });
  return refusals;
}

test('a limited server gets every offer once, in call-list order, nearly as soon as it allows', async (t) => {
  const agency = await stoppedAgency(t);
  const { coordinator, mail } = agency;
  const second = agency.anotherWorker();
  const date = agency.day(10);
  for (let index = 0; index < TEACHERS; index++) {
    const favourite_school_ids = index % 9 ? [] : [agency.usualSchool.id];
    const home_lat = NEWPORT.lat + ((index * 7) % 20) / 150;
    await agency.reader({ days: { [date]: 'full' }, max_travel_min: 120, home_lat, favourite_school_ids });
  }

  /** Either worker may have the turn. */
  async function mailAfter(seconds) {
    agency.passMinutes(seconds / 60);
    await Promise.all([second.catchUp(), agency.worker.catchUp()]);
    return mail.messages.splice(0);
  }

  for (const [name, server] of Object.entries(SERVERS)) {
    await t.test(name, async (t) => {
      await mail.stop().then(mail.start);
      await until(() => !mail.open.size);
      const refusals = limit(agency, server);
      const job = await agency.job({ date });
      const callList = await coordinator.list(`/coordinator/jobs/${job.id}/reach/teachers?group=to_ring`);
      const users = await agency.ctx.db.selectFrom('users').select(['id', 'email']).execute();
      const order = callList.map(({ user_id }) => users.find(({ id }) => id === user_id).email);

      const least = (Math.ceil(TEACHERS / server.most) - 1) * server.seconds;
      const [messages, step] = [await mailAfter(2), server.seconds === DAY ? 7000 : 1];
      let [waited, trouble] = [0];
      for (; messages.length < TEACHERS && waited + step <= least * 1.2; waited += step) {
        trouble = await coordinator.get('/coordinator/mail');
        messages.push(...(await mailAfter(step)));
      }
      t.diagnostic(`${waited} s where ${least} s is the least, with ${refusals.length} refusals`);

      const got = messages.map((message) => message.to);
      assert.deepEqual(got.toSorted(), order.toSorted());
      // Those that go at the same moment, on three connections, may arrive either way round.
      for (const [place, to] of got.entries()) assert.ok(Math.abs(order.indexOf(to) - place) < 3, `Place ${place}`);
      assert.equal(refusals.includes(432), server.connections < 3);
      assert.deepEqual(
        [trouble?.state, trouble?.to_ring?.length],
        server.seconds === DAY ? ['allowance_spent', TEACHERS - server.most] : [undefined, undefined],
      );
    });
  }
});

test('awaited links go first, then changes to bookings, then today’s offers, then the rest', async (t) => {
  const agency = await stoppedAgency(t);
  const { day, mail } = agency;
  const free = (offset) => agency.reader({ days: { [day(offset)]: 'full' } });
  const [later, today, holder, newcomer] = [await free(1), await free(0), await free(2), await agency.account()];
  const held = await agency.job({ date: day(2) });
  await holder.accept(held);

  mail.onSender = () => Promise.reject(smtpRefusal(...RATE));
  for (const cause of [
    () => agency.job(),
    () => agency.job({ date: day(0) }),
    () => agency.act(held, 'cancel'),
    () => newcomer.post('/me/email/confirm'),
  ]) {
    await cause();
    await agency.mailAfter(10);
  }
  mail.onSender = undefined;
  assert.deepEqual(
    (await agency.mailAfter(10)).map((message) => message.to),
    [newcomer, holder, today, later].map((person) => person.email),
  );
});

test('the greeting is a real host name', async (t) => {
  for (const [PUBLIC_URL, name] of [
    ['https://supply.agency.example', 'supply.agency.example'],
    [undefined, 'agency.example'],
  ]) {
    const mail = await startMailServer(t);
    const smtp = openSmtp(readConfig({ ...mail.env, PUBLIC_URL }));
    await smtp.sendAll([{ id: 'one', to: 'teacher@sample.example', text: 'Hello' }]).finally(smtp.close);
    assert.equal(mail.messages[0].greeting, name);
  }
});

const note = (more) => mailKind({ write: (_tx, { to }) => ({ to, subject: 'Note', text: 'Hello' }), ...more });
const queueNotes = ({ ctx }, names, kind = 'note') =>
  ctx.write((tx) =>
    queueMail(
      tx,
      names.map((name) => ({ kind, to: `${name}@sample.example` })),
    ),
  );

test('a message is left to its sender until that one’s turn lapses', async (t) => {
  const agency = await stoppedAgency(t);
  const { mail } = agency;
  mail.onMessage = () => mail.messages.length === 1 && new Promise(() => {});
  await queueNotes(agency, ['one']);
  agency.anotherWorker({ note: note() }).catchUp();
  await until(() => mail.messages.length);
  const other = agency.anotherWorker({ note: note() });
  const counts = [];
  for (const seconds of [14, 16]) {
    agency.passMinutes(seconds / 60);
    await other.catchUp();
    counts.push(mail.messages.length);
  }
  assert.deepEqual([counts, mail.messages[1].messageId], [[1, 2], mail.messages[0].messageId]);
});

test('a server that refuses everything is tried once for all, at most two minutes apart', async (t) => {
  const agency = await stoppedAgency(t);
  const { mail } = agency;
  mail.onSender = t.mock.fn(() => Promise.reject(smtpRefusal(554, 'No service')));
  await queueNotes(agency, [...Array(30).keys()]);
  const worker = agency.anotherWorker({ note: note() });
  for (let round = 1; round <= 14; round++) {
    await worker.catchUp();
    assert.equal(mail.onSender.mock.callCount(), round);
    agency.passMinutes(2);
  }
  mail.onSender = undefined;
  await worker.catchUp();
  assert.equal(new Set(mail.messages.map((message) => message.to)).size, 30);
});

test('a feature hears what became of its mail, and one whose writer throws holds up no other', async (t) => {
  const agency = await stoppedAgency(t, { env: { LOG_LEVEL: 'silent' } });
  const codes = { gone: 550, slow: 451 };
  agency.mail.onRecipient = (to) => codes[to.slice(0, 4)] && Promise.reject(smtpRefusal(codes[to.slice(0, 4)], 'No'));
  await queueNotes(agency, ['lost'], 'broken');
  await queueNotes(agency, ['gone', 'slow', 'fine']);
  const record = t.mock.fn();
  await agency.anotherWorker({ note: note({ record }), broken: note({ write: () => assert.fail() }) }).catchUp();
  const { sent, unsent, refused } = record.mock.calls[0].arguments[1];
  assert.deepEqual(
    [sent, unsent, refused].map((some) => some.map(({ order }) => order.to.slice(0, 4))),
    [['fine'], ['gone', 'slow'], ['gone']],
  );
  assert.equal(refused[0].reason, 'The mail server refused gone@sample.example: 550 No');
});
