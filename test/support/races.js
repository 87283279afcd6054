import assert from 'node:assert/strict';

// Races that are run on one process and on several. `on(index, person)` gives that person's client for one of them.

const marks = (dates) => ({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
const outcomes = (replies) => replies.map((reply) => reply.body.code ?? reply.status).sort();

const holdersOf = async ({ coordinator }, jobs) =>
  (await Promise.all(jobs.map(({ id }) => coordinator.get(`/jobs/${id}`)))).map((job) => job.assigned_to);

/** 200 teachers race for a run by any of its days, and then against a coordinator's booking. It needs four dates. */
export async function raceCrowd(agency, [single, ...dates], on = (_index, person) => person) {
  const teachers = await agency.crowd(200, [single, ...dates]);
  const accept = (jobs) =>
    teachers.map((teacher, index) => on(index, teacher).send('POST', `/jobs/${jobs[index % jobs.length].id}/accept`));

  const { days } = await agency.job({ dates });
  const replies = await Promise.all(accept(days));
  assert.deepEqual(outcomes(replies), [200, ...Array(199).fill('taken')]);
  const winner = teachers[replies.findIndex((reply) => reply.status === 200)];
  assert.deepEqual(await holdersOf(agency, days), Array(days.length).fill(winner.id));

  const [rung, job] = [await agency.teacher({ days: {} }), await agency.job({ date: single })];
  const booking = on(1, agency.coordinator).send('POST', `/coordinator/jobs/${job.id}/book`, { user_id: rung.id });
  assert.deepEqual(outcomes(await Promise.all([booking, ...accept([job])])), [200, ...Array(200).fill('taken')]);
  assert.equal((await agency.coordinator.get(`/jobs/${job.id}`)).bookings.length, 1);
}

/** One teacher goes for a run and for a single job on one of its days at once. */
export async function raceRunAgainstSingle(agency, dates, on = (_index, person) => person) {
  for (let round = 0; round < 8; round++) {
    const teacher = await agency.teacher(marks(dates));
    const [run, single] = [await agency.job({ dates }), await agency.job({ date: dates[round % dates.length] })];
    const order = round % 2 ? [run, single] : [single, run];
    const replies = await Promise.all(
      order.map((job, index) => on(index, teacher).send('POST', `/jobs/${job.id}/accept`)),
    );
    assert.deepEqual(outcomes(replies), [200, 'overlap']);
    const [ofSingle, ...ofRun] = await holdersOf(agency, [single, ...run.days]);
    assert.deepEqual(ofRun, Array(dates.length).fill(ofSingle ? null : teacher.id));
  }
}
