import moment from 'moment-timezone/moment-timezone.js';
import { serve } from '../../server/serve.js';

/** Starts the server on a test's clock. `formatDate` asks moment which year it is, so moment is given that clock too. */
export async function serveByClock(config, clock, options) {
  moment.now = clock;
  const server = await serve(config, { ...options, clock });
  return { ...server, close: () => server.close().finally(() => (moment.now = () => Date.now())) };
}
