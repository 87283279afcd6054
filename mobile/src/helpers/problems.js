const UNREACHABLE = { code: 'unreachable', message: 'Could not reach the server. Check your signal and try again' };

/** No reply at all, or only a proxy's word that the server is down. */
export const isUnreachable = (error) => !error.response || [502, 503, 504].includes(error.response.status);

/** Of a problem: whether it leaves open what the server did. */
export const isUnanswered = (problem) => problem?.code === 'unreachable' || problem?.status >= 500;

/** Any error as `{status?, code, message, fields?}`, with a message fit to show. */
export function problemOf(error) {
  if (!error.isAxiosError) return { ...error, message: error.message ?? 'Something went wrong. Please try again' };
  const { status, data } = error.response ?? {};
  if (data?.message) return { status, ...data };
  if (isUnreachable(error)) return { status, ...UNREACHABLE };
  return {
    status,
    code: 'failed',
    message: status === 404 ? 'This is no longer available' : 'That did not work. Please try again',
  };
}
