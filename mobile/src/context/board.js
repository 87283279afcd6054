import { createSelector, createSlice } from '@reduxjs/toolkit';
import { itemsOf } from './api';
import { SEGMENTS, teacherApi } from './teacher-api';

const { matchedJobs, myJobs } = teacherApi.endpoints;
const fromTheTop = (matches) => (action) => matches(action) && !action.meta.arg.direction;

/**
 * What has happened to the matched list since it was last fetched. Cards come and go by the live channel's word, so
 * that a job posted or taken sends no phone back to the server.
 *
 * `news` has, by job id, `{job}` for one that arrived or `{closed: reason, gone?}` for one that did not last. Each is
 * marked `superseded` when a fetch starts, and dropped when that fetch succeeds. `accepts` has 'sending', 'unsure'
 * for an accept whose reply never came, or 'missed' for one that the server had not had when asked, and may yet get.
 */
export const board = createSlice({
  name: 'board',
  initialState: { news: {}, accepts: {} },
  reducers: {
    boardRestored: (_state, { payload }) => payload,
    jobsArrived(state, { payload: jobs }) {
      for (const job of jobs) state.news[job.id] = { job };
    },
    jobClosed(state, { payload: { job_id, reason } }) {
      state.news[job_id] = { job: state.news[job_id]?.job, closed: reason };
    },
    cardLeft(state, { payload: id }) {
      if (state.news[id]?.closed) state.news[id].gone = true;
    },
    acceptProgressed(state, { payload: { id, progress } }) {
      if (progress) state.accepts[id] = progress;
      else delete state.accepts[id];
    },
  },
  extraReducers: (on) =>
    on
      .addMatcher(fromTheTop(matchedJobs.matchPending), (state) => {
        for (const item of Object.values(state.news)) item.superseded = true;
      })
      .addMatcher(fromTheTop(matchedJobs.matchFulfilled), (state) => {
        for (const [id, item] of Object.entries(state.news)) if (item.superseded) delete state.news[id];
      }),
});

export const { boardRestored, jobsArrived, jobClosed, cardLeft, acceptProgressed } = board.actions;

/** 'sending' or 'unsure' while an accept of this job awaits its result. */
export function selectAccepting(state, id) {
  const progress = state.board.accepts[id];
  return progress === 'missed' ? undefined : progress;
}

const ascending = (a, b) => (a > b) - (a < b);

/** The server's order, for placing a card that has just arrived. */
const byRank = (a, b) =>
  b.favourite - a.favourite ||
  ascending(a.date, b.date) ||
  a.travel_min - b.travel_min ||
  ascending(a.start_time, b.start_time) ||
  ascending(a.id, b.id);

const dataOf = (select) => (state) => select(state).data;

export const selectMatched = createSelector(
  [dataOf(matchedJobs.select()), (state) => state.board.news],
  (data, news) => {
    const jobs = new Map(itemsOf(data).map((job) => [job.id, job]));
    for (const [id, { job = jobs.get(id), closed, gone }] of Object.entries(news)) {
      if (gone || !job) jobs.delete(id);
      else jobs.set(id, closed ? { ...job, state: closed } : job);
    }
    return [...jobs.values()].sort(byRank);
  },
);

export const selectMine = createSelector(
  Object.keys(SEGMENTS).map((segment) => dataOf(myJobs.select({ segment }))),
  (...lists) => lists.flatMap(itemsOf),
);

/** A job as some list has it, which is all that its detail screen needs when offline. */
export const selectListedJob = (state, id) =>
  [...selectMatched(state), ...selectMine(state)].find((job) => job.id === id);
