import { v7 as newId } from 'uuid';
import { endSessions } from '../../../server/accounts/sessions.js';
import { owedTo } from '../../../server/push/owed.js';
import { apiClient, multipart } from '../../../test/support/client.js';
import { startAgency } from '../../../test/support/agency.js';

// The real server, on in-memory SQLite in a process of its own, doing what the messages from a Jest test ask.

const endings = [];
let agency;

const commands = {
  async start() {
    agency = await startAgency(
      { after: (end) => endings.push(end) },
      { startAt: Date.now(), inMemory: true, env: { AGENCY_NAME: 'Sample Supply' } },
    );
    return { url: agency.url, coordinator: agency.coordinator };
  },
  stop: () => endings.pop()?.(),
  call: ({ token }, method, path, body) => apiClient(agency.url, token)[method](path, body),
  attachPlan: (job, base64) =>
    agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(Buffer.from(base64, 'base64'))),
  endSignIns: (person) => agency.ctx.write((tx) => endSessions(tx, person.id)),
  async copyJob(job, times) {
    const row = await agency.ctx.db.selectFrom('jobs').selectAll().where('id', '=', job.id).executeTakeFirst();
    const copies = Array.from({ length: times }, () => newId()).map((id) => ({
      ...row,
      id,
      cover_id: id,
      offer_id: id,
    }));
    await agency.ctx.write((tx) => tx.insertMany('jobs', copies));
  },
  async countOwed() {
    const rows = await agency.ctx.db.selectFrom('devices').select(['id', 'user_id']).execute();
    const devices = rows.map(({ id, user_id }) => ({ user: { id: user_id }, device_id: id }));
    return (await owedTo(agency.ctx, devices)).length;
  },
  countOf: async (table) => (await agency.ctx.db.selectFrom(table).selectAll().execute()).length,
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await (commands[name] ?? agency[name])(...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.once('disconnect', commands.stop);
process.send('ready');
