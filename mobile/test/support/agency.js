import { fork } from 'node:child_process';
import { once } from 'node:events';

const COMMANDS = [
  'teacher',
  'account',
  'job',
  'edit',
  'act',
  'day',
  'signInAgain',
  'passMinutes',
  'call',
  'countOf',
  'attachPlan',
  'endSignIns',
  'copyJob',
  'countOwed',
  'stop',
];

/**
 * A process for the real server. Each `startAgency()` gives a new one, with the helpers of the server's own tests, each
 * of which here returns a promise.
 */
export async function startHost() {
  const child = fork(require.resolve('./agency-process.mjs'), { execArgv: [] });
  await once(child, 'message');
  let asked = 0;

  const ask = (name, args) =>
    new Promise((resolve, reject) => {
      const id = ++asked;
      child.on('message', function hear(reply) {
        if (reply.id !== id) return;
        child.off('message', hear);
        if (reply.error) reject(new Error(reply.error));
        else resolve(reply.result);
      });
      child.send({ id, name, args });
    });

  return {
    startAgency: async () => ({
      ...(await ask('start', [])),
      ...Object.fromEntries(COMMANDS.map((name) => [name, (...args) => ask(name, args)])),
    }),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
