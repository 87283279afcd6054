import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/client.js';
import { startCluster } from '../support/cluster.js';
import { deploy, via } from '../support/deployment.js';
import { PASSWORD } from '../support/people.js';
import { phoneOf, until } from '../support/phone.js';
import { refresh, visitSignIn } from '../support/sign-in.js';

test('while PostgreSQL restarts, callers are told so; afterwards alerts cross processes again', async (t) => {
  // A cluster of its own, since the other tests are using theirs.
  const cluster = await startCluster();
  const agency = await deploy(t, { processes: 2, clusterUrl: cluster.url }).finally(() => t.after(cluster.remove));
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, via(agency.servers[1], teacher));
  const post = () => agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm());

  const underWay = Array.from({ length: 60 }, post);
  await Promise.race(underWay);
  cluster.stop();
  const replies = await Promise.all(underWay);
  try {
    assert.deepEqual(
      replies.filter(({ status }) => status !== 201 && status !== 503).map(({ body }) => body),
      [],
    );
    assert.match((await refused(post(), 503, 'unavailable')).message, /database is not answering/);
    await refused(agency.stranger.send('GET', '/health'), 503, 'unavailable');
    // A 400 here would sign the teacher out.
    await refused(refresh(agency.url, teacher.tokens), 503, 'unavailable');
    const page = await visitSignIn(agency.url).submit({ email: teacher.email, password: PASSWORD });
    assert.deepEqual([page.status, page.body.includes('database is not answering')], [503, true]);
  } finally {
    cluster.start();
  }

  await until(() => phone.socket.disconnected);
  await phone.switchOn();
  const job = await agency.job();
  const posted = [job, ...replies.filter(({ status }) => status === 201).map(({ body }) => body)];
  await until(() => posted.every(({ id }) => phone.jobIds().includes(id)));
  assert.equal((await teacher.accept(job)).status, 200);
});
