import { pushService } from '@/push/service';
import { selectMe } from './account-api';
import { api, TAGS } from './api';
import { bannersFor } from './banners';
import { jobsArrived } from './board';
import { probeServer } from './connectivity';
import { selectUnread } from './inbox-api';
import { closeCard, settleAccepts } from './responses';
import { showToast } from './toast';

// What the live channel says, turned into what the screens show.

const SPREAD_MS = 1000;

export const refreshEverything = () => (dispatch) => {
  dispatch(api.util.invalidateTags(TAGS));
  dispatch(settleAccepts());
};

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

  function onClosed({ job_id, reason }) {
    const progress = getState().board.accepts[job_id];
    // A job that is being accepted here is closed by the answer to that.
    if (progress === 'sending') return;
    if (progress) dispatch(settleAccepts());
    dispatch(closeCard(job_id, reason));
    // The bell does not count an offer that has gone.
    if (selectUnread(getState()) > 0) refreshSoon('Inbox');
  }

  const stops = [
    pushService.onReceive((records) => {
      const jobs = records.filter((record) => record.kind === 'match').map((record) => record.job);
      dispatch(jobsArrived(jobs));
      for (const banner of bannersFor(records)) dispatch(showToast(banner));
      if (jobs.length < records.length) dispatch(refreshEverything());
      else refreshSoon('Inbox');
    }),

    pushService.onEvent((name, payload) => {
      const me = selectMe(getState());
      if (name === 'job:closed') onClosed(payload);
      if (name === 'jobs:changed' || name === 'connect') dispatch(settleAccepts());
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
