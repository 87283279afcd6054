import { destinationOf } from '@/helpers/destinations';
import { isSummed, summaryTitle } from '@/push/alerts';
import { pushService } from '@/push/service';
import { selectMe } from './account-api';
import { api, TAGS } from './api';
import { jobsArrived } from './board';
import { probeServer } from './connectivity';
import { closeCard, settleAccepts } from './responses';
import { showToast } from './toast';

// What the live channel says, turned into what the screens show.

const SPREAD_MS = 1000;
const URGENT = ['cancelled', 'changed', 'released'];

export const refreshEverything = () => (dispatch) => {
  dispatch(api.util.invalidateTags(TAGS));
  dispatch(settleAccepts());
};

function toastFor(records) {
  const matches = records.filter((record) => record.kind === 'match');
  const urgent = records.findLast((record) => URGENT.includes(record.kind));
  if (!urgent && isSummed(matches)) return { tone: 'news', title: summaryTitle(matches.length), opens: '/jobs' };
  const record = urgent ?? records.at(-1);
  return { tone: urgent ? 'warn' : 'news', title: record.title, body: record.body, opens: destinationOf(record) };
}

/** Returns the function that stops listening. */
export function followLiveChannel({ dispatch, getState }) {
  // A thousand phones hear the same event in the same moment. Each waits a little, and asks once for all it needs.
  const stale = new Set();
  let timer;
  function refreshSoon(...tags) {
    for (const tag of tags) stale.add(tag);
    timer ??= setTimeout(
      () => {
        timer = undefined;
        dispatch(api.util.invalidateTags([...stale]));
        stale.clear();
      },
      (0.25 + Math.random()) * SPREAD_MS,
    );
  }

  const stops = [
    pushService.onReceive((records) => {
      const jobs = records.filter((record) => record.kind === 'match').map((record) => record.job);
      dispatch(jobsArrived(jobs));
      dispatch(showToast(toastFor(records)));
      if (jobs.length < records.length) dispatch(refreshEverything());
      else refreshSoon('Inbox');
    }),

    pushService.onEvent((name, payload) => {
      const me = selectMe(getState());
      // A job that is being accepted here is closed by the answer to that.
      if (name === 'job:closed' && getState().board.accepts[payload.job_id] !== 'sending')
        dispatch(closeCard(payload.job_id, payload.reason));
      if (name === 'reach:changed') refreshSoon('Reach');
      if (name === 'jobs:changed')
        refreshSoon(...(me?.role === 'teacher' ? ['Matched', 'Mine', 'Job', 'Inbox'] : TAGS));
      // What happened while the socket was down is not replayed, so the lists are fetched again.
      if (name === 'connect') refreshSoon(...TAGS);
      if (name === 'disconnect') probeServer();
    }),
  ];

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
