import { createSlice, nanoid } from '@reduxjs/toolkit';
import { problemOf } from '@/helpers/problems';

const RANKS = { news: 0, notice: 1, result: 2 };

// Each notice is about a job of its own, and must be read. Of the others, only the latest matters.
const supersedes = (next, old) =>
  (next.key && next.key === old.key) || (next.importance === old.importance && next.importance !== 'notice');

/**
 * The banners that drop from the top, the one in sight first: `{tone, title, body?, opens?, importance?, key?}`.
 * `opens` is the screen that a tap leads to, and one with the same `key` as another replaces it.
 *
 * A `result` answers the person's own press, a `notice` is about a job that they hold, and `news` is anything else.
 * A more important banner goes in front, and the one that it covers is shown again afterwards.
 */
export const toast = createSlice({
  name: 'toast',
  initialState: [],
  reducers: {
    showToast: {
      prepare: (shown) => ({
        payload: {
          ...shown,
          importance: shown.importance ?? (shown.tone === 'news' ? 'news' : 'result'),
          id: nanoid(),
        },
      }),
      reducer: (queue, { payload }) =>
        [...queue.filter((old) => !supersedes(payload, old)), payload].sort(
          (a, b) => RANKS[b.importance] - RANKS[a.importance],
        ),
    },
    /** Takes an id or a key. */
    hideToast: (queue, { payload }) => queue.filter(({ id, key }) => id !== payload && (!key || key !== payload)),
  },
});

export const { showToast, hideToast } = toast.actions;
export const showDone = (title, body) => showToast({ tone: 'good', title, body });
export const showProblem = (error) => showToast({ tone: 'bad', title: problemOf(error).message });
