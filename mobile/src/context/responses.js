import { isOnOffer, REFUSALS } from '@rules/catalogue';
import { headlineOf, isRun } from '@rules/wording';
import { http } from '@/net/http';
import { api } from './api';
import { hideBannerFor } from './banners';
import { acceptProgressed, cardLeft, jobClosed, selectAccepting, selectListedJob } from './board';
import { selectOffline } from './network';
import { teacherApi } from './teacher-api';
import { showDone, showToast } from './toast';

// Accepting a job, and seeing a card off the list.

const LINGER_MS = 2500;
const REFRESH_AFTER_MS = 150;
const ASK_AGAIN_MS = 3000;

const WON = 'Job is yours';
const MISSED = 'Your accept did not get through. Check the job and try again';

/** The card says what became of the job, in its place, and then leaves. */
export const closeCard = (job_id, reason) => (dispatch) => {
  dispatch(jobClosed({ job_id, reason }));
  dispatch(hideBannerFor({ kind: 'match', job_id }));
  dispatch(api.util.invalidateTags([{ type: 'Job', id: job_id }]));
  setTimeout(() => dispatch(cardLeft(job_id)), reason === 'rejected' ? 0 : LINGER_MS);
};

const won = (job, title) => (dispatch, getState) => {
  // Once it is booked, a run is so many single days.
  const offer = selectListedJob(getState(), job.id);
  dispatch(showDone(title, `${headlineOf(offer && isRun(offer) ? offer : job)}\n${job.school.name}`));
  // The result is drawn first, and the lists after it.
  setTimeout(() => {
    dispatch(api.util.updateQueryData('job', job.id, () => job));
    dispatch(acceptProgressed({ id: job.id }));
    dispatch(closeCard(job.id, 'yours'));
    dispatch(api.util.invalidateTags(['Mine', 'Availability', 'Inbox']));
  }, REFRESH_AFTER_MS);
};

const lost = (id, code, message) => (dispatch) => {
  dispatch(acceptProgressed({ id }));
  dispatch(showToast({ tone: 'bad', title: message, opens: code === 'changed' ? `/job/${id}` : undefined }));
  if (['taken', 'cancelled', 'expired', 'not_matched'].includes(code)) dispatch(closeCard(id, code));
  else dispatch(api.util.invalidateTags(['Matched', 'Job']));
};

const settle = (id, job) => (dispatch, getState) => {
  const progress = getState().board.accepts[id];
  if (!progress || progress === 'sending') return;
  if (job.state === 'yours') {
    dispatch(acceptProgressed({ id, progress: 'sending' }));
    return dispatch(won(job, progress === 'missed' ? `${WON} after all` : WON));
  }
  if (progress === 'unsure') dispatch(lost(id, job.state, REFUSALS[job.state] ?? MISSED));
  dispatch(acceptProgressed({ id, progress: isOnOffer(job) && 'missed' }));
};

/**
 * Asks the server about each accept whose reply never came. Until it answers, neither result is reported. One that had
 * not arrived may still be on its way, so it is asked about again for as long as its job is on offer.
 */
export const settleAccepts = () => async (dispatch, getState) => {
  for (const [id, progress] of Object.entries(getState().board.accepts)) {
    if (progress === 'sending') continue;
    const job = await http.get(`/jobs/${id}`).then(
      ({ data }) => data,
      (error) => [403, 404].includes(error.response?.status) && { state: 'not_matched' },
    );
    if (!job && !selectOffline(getState())) setTimeout(() => dispatch(settleAccepts()), ASK_AGAIN_MS);
    if (!job) return;
    dispatch(settle(id, job));
  }
};

/** Accepts the `version` that the teacher saw. */
export const acceptJob =
  ({ id, version }) =>
  async (dispatch, getState) => {
    if (selectAccepting(getState(), id)) return;
    dispatch(acceptProgressed({ id, progress: 'sending' }));
    const { data, error } = await dispatch(teacherApi.endpoints.acceptJob.initiate({ id, version }, { track: false }));

    const answered = data || error.status < 500 || error.code === 'signed_out';
    if (answered) return dispatch(data ? won(data, WON) : lost(id, error.code, error.message));
    dispatch(acceptProgressed({ id, progress: 'unsure' }));
    await dispatch(settleAccepts());
  };
