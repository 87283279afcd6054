import { createSlice } from '@reduxjs/toolkit';

/** `status` is 'starting', 'locked' (the keychain would not open), 'signed_in' or 'signed_out'. */
export const session = createSlice({
  name: 'session',
  initialState: { status: 'starting' },
  reducers: {
    keychainLocked: () => ({ status: 'locked' }),
    signedIn: (_state, { payload: userId }) => ({ status: 'signed_in', userId }),
    signedOut: (_state, { payload: notice }) => ({ status: 'signed_out', notice }),
  },
});

export const { keychainLocked, signedIn, signedOut } = session.actions;
