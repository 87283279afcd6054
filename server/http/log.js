/**
 * Fastify's logger options. Addresses carry sign-in codes and one-time links, and a database's errors can carry
 * the row at fault, so only the fields named here are logged.
 */
export const loggerAt = (level) => ({
  level,
  stream: process.stdout,
  serializers: {
    req: ({ method, url }) => ({ method, url: url.split('?')[0].replace(/^\/offer\/.*/i, '/offer/:secret') }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
