import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createPushService } from '../../mobile/src/push/create-service.js';
import { first } from '../../server/db/queries.js';
import { deploy } from '../support/deployment.js';
import { until } from '../support/phone.js';

const SUBJECTS = ['Maths', 'English', 'Science'];

/** The app's own push service on a phone that loses acknowledgements. `sounded` has every alert that made a sound. */
function unreliablePhone(teacher, chance) {
  const held = { access_token: teacher.token, device_id: randomUUID() };
  const showing = new Map();
  const phone = { teacher, sounded: [], lostAcks: 0 };
  let remembered = null;
  let running;

  function loseAck() {
    if (!chance(0.1)) return;
    phone.lostAcks++;
    throw new Error('The signal dropped');
  }

  const tray = {
    inFront: () => false,
    list: async () => [...showing.values()],
    dismiss: async (key) => showing.delete(key),
    async show(alert, { quietly }) {
      showing.set(alert.key, alert);
      if (!quietly) phone.sounded.push(...alert.data.ids.map((id) => ({ id, user_id: alert.data.user_id })));
      return true;
    },
  };
  const memory = {
    read: async () => remembered,
    async write(ids) {
      remembered = ids;
      loseAck();
    },
  };

  phone.start = () => {
    const http = {
      async post(path, body) {
        if (running !== service) throw new Error('This run of the app has ended');
        if (path.endsWith('/ack')) loseAck();
        return { data: await teacher.post(path, body) };
      },
    };
    const service = createPushService({
      url: teacher.url,
      platform: 'android',
      http,
      credentials: { get: async () => held },
      tray,
      memory,
    });
    running = service;
    return service.register();
  };
  phone.stop = () => {
    const ending = running?.unregister();
    running = undefined;
    return ending;
  };
  phone.wake = () => (running ? running.wake() : phone.start());
  return phone;
}

/** Posts jobs while phones go off and on and the server is killed, then checks every alert. Returns the counts. */
export async function soak(t, { seed, teachers, jobs, kills }) {
  const rolls = fc.sample(fc.noBias(fc.integer({ min: 0, max: 999_999 })), { seed, numRuns: 20_011 });
  let rolled = 0;
  const random = () => rolls[rolled++ % rolls.length] / 1e6;
  const chance = (odds) => random() < odds;

  const phones = [];
  t.after(() => Promise.all(phones.map((phone) => phone.stop())));
  const agency = await deploy(t);
  const { ctx } = agency;
  for (let index = 0; index < teachers; index++) {
    const subjects = SUBJECTS.filter((_, place) => place === index % SUBJECTS.length || chance(0.5));
    phones.push(Object.assign(unreliablePhone(await agency.teacher({ subjects }), chance), { subjects }));
  }
  await Promise.all(phones.map((phone) => phone.start()));

  const posted = [];
  const counts = { disconnects: 0, kills: 0 };
  for (let index = 0; index < jobs; index++) {
    for (const phone of phones) {
      if (chance(0.3)) phone.wake();
      else if (chance(0.1)) await phone.stop()?.then(() => counts.disconnects++);
    }
    const form = agency.jobForm({ subject: SUBJECTS[index % SUBJECTS.length] });
    const post = () => agency.coordinator.post('/coordinator/jobs', form, { 'idempotency-key': `job-${index}` });
    const posting = post().catch(() => undefined);
    if ((index + 1) % Math.floor(jobs / kills) === 0) {
      await sleep(random() * 40);
      await agency.servers[0].stop('SIGKILL');
      await agency.restart();
      counts.kills++;
    }
    posted.push((await posting) ?? (await until(() => post().catch(() => undefined))));
    await sleep(random() * 60);
  }

  await until(async () => {
    await Promise.all(phones.map((phone) => phone.wake()));
    return !(await first(ctx, sql`select 1 from notifications where kind = 'match' and delivered_at is null limit 1`));
  }, 120_000);

  const stored = await ctx.db
    .selectFrom('notifications')
    .select(['id', 'user_id', 'job_id'])
    .where('kind', '=', 'match')
    .execute();
  const sorted = (rows, name) => rows.map((row) => row[name]).sort();
  for (const { teacher, subjects, sounded } of phones) {
    const theirs = stored.filter((row) => row.user_id === teacher.id);
    assert.deepEqual(
      sorted(theirs, 'job_id'),
      sorted(
        posted.filter((job) => subjects.includes(job.subject)),
        'id',
      ),
      'one for each match',
    );
    assert.deepEqual(sorted(sounded, 'id'), sorted(theirs, 'id'), 'none lost, none twice, none to the wrong user');
  }
  return { ...counts, notifications: stored.length, lostAcks: phones.reduce((sum, phone) => sum + phone.lostAcks, 0) };
}
