import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from './soak/soak.js';
import { deploy } from './support/deployment.js';
import { phoneOf, until } from './support/phone.js';

test('the server is killed between commit and send: after a restart the alert arrives, once', async (t) => {
  const agency = await deploy(t, { nodeArgs: ['--import', import.meta.resolve('./support/die-before-sending.js')] });
  const phone = await phoneOf(t, await agency.teacher());

  await agency.job().catch(() => {});
  assert.deepEqual(await agency.servers[0].exited, [null, 'SIGKILL']);
  assert.deepEqual(phone.received, []);

  await agency.restart({ nodeArgs: [] });
  await phone.switchOn();
  await until(() => phone.received.length);
  await phone.settle();
  phone.switchOff();
  await phone.switchOn();
  await phone.settle();
  assert.deepEqual(phone.jobIds(), [(await agency.coordinator.list('/coordinator/jobs'))[0].id]);
});

test('a short soak: none lost, none shown twice, none to the wrong user', async (t) => {
  const counts = await soak(t, { seed: 3, teachers: 30, jobs: 24, kills: 3 });
  assert.ok(counts.notifications > 400 && counts.disconnects > 10 && counts.lostAcks > 10, JSON.stringify(counts));
});
