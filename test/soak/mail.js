import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { confirmAddress } from '../../server/accounts/addresses.js';
import { deploy } from '../support/deployment.js';
import { smtpRefusal, startMailServer } from '../support/mail-server.js';
import { until } from '../support/phone.js';

const FAST_CLOCK = new URL('../support/fast-clock.js', import.meta.url).href;

/**
 * Posts jobs to teachers who have no device, while the mail server refuses some messages and goes down, and our server
 * is killed in the middle of sending. Then checks every alert, and returns the counts.
 */
export async function mailSoak(t, { seed, teachers, jobs, kills, ...deployment }) {
  const rolls = fc.sample(fc.noBias(fc.integer({ min: 0, max: 999 })), { seed, numRuns: 5003 });
  let rolled = 0;
  const chance = (odds) => rolls[rolled++ % rolls.length] / 1000 < odds;

  const mail = await startMailServer(t);
  const env = { ...mail.env, FAST_SINCE: String(Date.now()), LOG_LEVEL: 'error' };
  const agency = await deploy(t, { ...deployment, env, nodeArgs: ['--import', FAST_CLOCK] });
  const { ctx } = agency;
  const date = agency.day(5);
  const people = [];
  for (let index = 0; index < teachers; index++) people.push(await agency.teacher({ days: { [date]: 'full' } }));
  for (const person of people) await ctx.write((tx) => confirmAddress(tx, person));

  const counts = { kills: 0, refusals: 0 };
  mail.onRecipient = () => {
    if (!chance(0.05)) return;
    counts.refusals++;
    throw smtpRefusal(451, 'Try again later');
  };

  /** Kills the server when the mail server has a message, and has not yet said so. */
  async function killMidMessage() {
    let killing;
    let spared = Math.floor((rolls[rolled++ % rolls.length] / 1000) * teachers * 0.75);
    mail.onMessage = () => spared-- <= 0 && (killing ??= agency.servers[0].stop('SIGKILL').then(() => true));
    await until(() => killing, 60_000);
    mail.onMessage = undefined;
    const outage = ++counts.kills % 2 === 0;
    if (outage) await mail.stop();
    await agency.restart();
    if (outage) await sleep(1500).then(mail.start);
  }

  const schools = [];
  for (let index = 1; index <= jobs; index++) {
    schools.push(await agency.school({ name: `School number ${index}.` }));
    await agency.job({ date, school_id: schools.at(-1).id });
    if (index % Math.floor(jobs / kills) === 0) await killMidMessage();
    else if (chance(0.3)) await sleep(700);
  }
  mail.onRecipient = undefined;
  const waiting = ctx.db
    .selectFrom('due_work')
    .select('kind')
    .where('kind', '=', 'undelivered')
    .union(ctx.db.selectFrom('outbox').select('kind'));
  await until(async () => !(await waiting.executeTakeFirst()), 180_000);

  for (const person of people) {
    for (const { name } of schools) {
      const ids = new Set(mail.to(person).flatMap(({ text, messageId }) => (text.includes(name) ? messageId : [])));
      assert.equal(ids.size, 1, `${name} is in one message to ${person.email}, however often that was sent`);
    }
  }
  const repeats = mail.messages.length - new Set(mail.messages.map((message) => message.messageId)).size;
  return { ...counts, alerts: teachers * jobs, messages: mail.messages.length, repeats };
}
