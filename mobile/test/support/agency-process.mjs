import { apiClient } from '../../../test/support/client.js';
import { startAgency } from '../../../test/support/agency.js';

// The real server, on in-memory SQLite in a process of its own, doing what the messages from a Jest test ask.

const agency = await startAgency(
  { after: (end) => process.once('disconnect', end) },
  { startAt: Date.now(), inMemory: true },
);

const commands = {
  ...agency,
  call: ({ token }, method, path, body) => apiClient(agency.url, token)[method](path, body),
  countOf: async (table) => (await agency.ctx.db.selectFrom(table).selectAll().execute()).length,
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await commands[name](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.send({ url: agency.url, coordinator: agency.coordinator });
