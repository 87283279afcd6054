/**
 * Fastify's logger options. Query strings carry sign-in codes and one-time links, and a database's errors can carry
 * the row at fault, so only the fields named here are logged.
 */
export const loggerAt = (level) => ({
  level,
  stream: process.stdout,
  serializers: {
    req: ({ method, url }) => ({ method, url: url.split('?')[0] }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
