import { createSlice, nanoid } from '@reduxjs/toolkit';
import { problemOf } from '@/helpers/problems';

/** The banner that drops from the top: `{tone, title, body?, opens?}`, where `opens` is the screen a tap leads to. */
export const toast = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: {
      prepare: (shown) => ({ payload: { ...shown, id: nanoid() } }),
      reducer: (_state, { payload }) => payload,
    },
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toast.actions;
export const showDone = (title, body) => showToast({ tone: 'good', title, body });
export const showProblem = (error) => showToast({ tone: 'bad', title: problemOf(error).message });
