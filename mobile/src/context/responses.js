import { REFUSALS } from '@rules/catalogue';
import { headlineOf } from '@rules/wording';
import { http } from '@/net/http';
import { api } from './api';
import { acceptProgressed, cardLeft, jobClosed } from './board';
import { selectOffline } from './network';
import { teacherApi } from './teacher-api';
import { showDone, showToast } from './toast';

// Accepting a job, and seeing a card off the list.

const LINGER_MS = 2500;
const REFRESH_AFTER_MS = 150;
const ASK_AGAIN_MS = 3000;

/** The card says what became of the job, in its place, and then leaves. */
export const closeCard = (job_id, reason) => (dispatch) => {
  dispatch(jobClosed({ job_id, reason }));
  dispatch(api.util.invalidateTags([{ type: 'Job', id: job_id }]));
  setTimeout(() => dispatch(cardLeft(job_id)), reason === 'rejected' ? 0 : LINGER_MS);
};

const won = (job) => (dispatch) => {
  dispatch(showDone('Job is yours', `${headlineOf(job)}\n${job.school.name}`));
  // The result is drawn first, and the lists after it.
  setTimeout(() => {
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

/** Asks the server about each accept whose reply never came. Until it answers, neither result is reported. */
export const settleAccepts = () => async (dispatch, getState) => {
  const isUnsure = (id) => getState().board.accepts[id] === 'unsure';
  for (const id of Object.keys(getState().board.accepts).filter(isUnsure)) {
    const job = await http.get(`/jobs/${id}`).then(
      ({ data }) => data,
      (error) => [403, 404].includes(error.response?.status) && { state: 'not_matched' },
    );
    if (!job && !selectOffline(getState())) setTimeout(() => dispatch(settleAccepts()), ASK_AGAIN_MS);
    if (!job) return;
    if (!isUnsure(id)) continue;
    dispatch(acceptProgressed({ id, progress: 'sending' }));
    const message = REFUSALS[job.state] ?? 'Your accept did not get through. Check the job and try again';
    dispatch(job.state === 'yours' ? won(job) : lost(id, job.state, message));
  }
};

/** Accepts the `version` that the teacher saw. */
export const acceptJob =
  ({ id, version }) =>
  async (dispatch, getState) => {
    if (getState().board.accepts[id]) return;
    dispatch(acceptProgressed({ id, progress: 'sending' }));
    const { data, error } = await dispatch(teacherApi.endpoints.acceptJob.initiate({ id, version }, { track: false }));

    const answered = data || error.status < 500 || error.code === 'signed_out';
    if (answered) return dispatch(data ? won(data) : lost(id, error.code, error.message));
    dispatch(acceptProgressed({ id, progress: 'unsure' }));
    await dispatch(settleAccepts());
  };
