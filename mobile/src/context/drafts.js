import { createSlice } from '@reduxjs/toolkit';

/** What was typed and is not yet on the server, by the key of its form. */
export const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsRestored: (_state, { payload }) => payload,
    draftChanged(state, { payload: { key, values } }) {
      state[key] = values;
    },
    draftDropped(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const { draftsRestored, draftChanged, draftDropped } = drafts.actions;
export const timesheetDraft = (jobId) => `timesheet-${jobId}`;
