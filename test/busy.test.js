import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v7 as newId } from 'uuid';
import { createBacklog } from '../server/push/backlog.js';
import { startAgency } from './support/agency.js';
import { phoneOf, until } from './support/phone.js';

/** Gives what `work` does, and the events that it caused, which the live channel has not heard. */
async function holdingEvents({ ctx: { events } }, work) {
  const [[relay], heldBack] = [events.listeners('event'), []];
  const hold = (event) => heldBack.push(event);
  events.off('event', relay).on('event', hold);
  const result = await work();
  events.off('event', hold).prependListener('event', relay);
  return [result, heldBack];
}

const release = ({ ctx }, events) => events.forEach((event) => ctx.events.emit('event', event));

test('an alert goes out in the next turn, however many events are ahead of it', async () => {
  const batches = [];
  const backlog = createBacklog(async (events) => (batches.push(events.length), []), assert.fail);
  for (let count = 0; count < 5000; count++) backlog.add({ type: 'changed', user_ids: [] });
  backlog.add({ type: 'notified', user_ids: [] });
  await backlog.close();
  assert.deepEqual(batches, [5001]);
});

test('a post overtakes the saves that are waiting, and so does its alert', async (t) => {
  const agency = await startAgency(t);
  const [saver, teacher] = [await agency.teacher({ subjects: ['Art'] }), await agency.teacher()];
  const phone = await phoneOf(t, teacher);
  const send = (person, method, url, payload) =>
    agency.app.inject({ method, url, payload, headers: { authorization: `Bearer ${person.token}` } });

  let saved = 0;
  const days = [{ date: agency.day(2), slot: 'full' }];
  const saves = Array.from({ length: 400 }, () => send(saver, 'PUT', '/me/availability', { days }).then(() => saved++));
  const savedByThen = new Promise((resolve) => phone.socket.once('notification', () => resolve(saved)));
  await send(agency.coordinator, 'POST', '/coordinator/jobs', agency.jobForm());
  assert.ok((await savedByThen) < 200);
  await Promise.all(saves);
});

test('an alert whose event comes after the news that its job has gone is not sent', async (t) => {
  const agency = await startAgency(t);
  const [rival, early, late] = [await agency.teacher(), await agency.teacher(), await agency.teacher({ days: {} })];
  const phones = [await phoneOf(t, early), await phoneOf(t, late)];

  const [job, heldBack] = await holdingEvents(agency, async () => {
    const posted = await agency.job();
    await late.mark({ [posted.date]: 'full' });
    return posted;
  });
  await rival.accept(job);
  await until(() => phones.every((phone) => phone.closed.length));

  release(agency, heldBack);
  for (const phone of phones) await phone.settle();
  assert.deepEqual(
    [heldBack.filter((event) => event.type === 'notified').length, ...phones.map((phone) => phone.jobIds())],
    [2, [], []],
  );
});

test('an offer is withdrawn from a teacher whom it has stopped suiting since it was taken', async (t) => {
  const agency = await startAgency(t);
  const [rival, teacher, refuser] = [await agency.teacher(), await agency.teacher(), await agency.teacher()];
  const [phone, refusers] = [await phoneOf(t, teacher), await phoneOf(t, refuser)];
  const job = await agency.job();
  await refuser.post(`/jobs/${job.id}/reject`);
  await until(() => phone.jobIds().length && refusers.closed.length);

  const [, heldBack] = await holdingEvents(agency, async () => {
    await rival.accept(job);
    await teacher.mark({ [job.date]: 'none' });
  });
  release(agency, heldBack);
  for (const each of [phone, refusers]) await each.settle();
  assert.deepEqual(
    [phone.closed, refusers.closed],
    [[{ job_id: job.id, reason: 'taken' }], [{ job_id: job.id, reason: 'rejected' }]],
  );
});

test('a phone owed over 2,000 matches gets them all, a poll at a time', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: {} });
  const { device_id } = await phoneOf(t, teacher, { on: false });
  await agency.job();
  const model = await agency.ctx.db.selectFrom('jobs').selectAll().executeTakeFirst();
  const copies = Array.from({ length: 2100 }, () => newId()).map((id) => ({
    ...model,
    id,
    cover_id: id,
    offer_id: id,
  }));
  await agency.ctx.write((tx) => tx.insertMany('jobs', copies));
  await teacher.mark({ [model.date]: 'full' });

  const received = [];
  for (let more = true; more;) {
    const reply = await teacher.post('/me/push/poll', { device_id });
    await teacher.post('/me/push/ack', { device_id, ids: reply.owed.map((record) => record.id) });
    received.push(...reply.owed.map((record) => record.job_id));
    more = reply.more;
  }
  assert.deepEqual([received.length, new Set(received).size], [2101, 2101]);
});

test('opening a transaction inside another throws, and leaves the database working', async (t) => {
  const { ctx, coordinator } = await startAgency(t);
  for (const nested of [
    (tx) => tx.write(() => {}),
    () => ctx.write(() => {}),
    () => ctx.urgent.writeInTurn(() => {}),
    () => ctx.db,
  ]) {
    await assert.rejects(ctx.write(nested), /already open/);
  }
  assert.deepEqual(await coordinator.get('/health'), { ok: true });
});
