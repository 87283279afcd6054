import { createSlice } from '@reduxjs/toolkit';

// Release 0.1.0 saved a form's values bare.
const upgraded = (draft) => ('typed' in Object(draft) ? draft : { typed: draft });

/** What is not yet on the server, by key: `{typed, base?}`, where `base` is the copy that a form's edits started from. */
export const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsRestored: (_state, { payload }) =>
      Object.fromEntries(Object.entries(payload).map(([key, draft]) => [key, upgraded(draft)])),
    draftChanged(state, { payload: { key, ...draft } }) {
      state[key] = draft;
    },
    draftDropped(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const { draftsRestored, draftChanged, draftDropped } = drafts.actions;
export const selectDraft = (state, key) => state.drafts[key]?.typed;
export const timesheetDraft = (jobId) => `timesheet-${jobId}`;
