/** A handler that does `work(request)` and answers 204. */
export const noContent = (work) => async (request, reply) => {
  await work(request);
  return reply.code(204).send();
};
