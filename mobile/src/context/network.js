import { createSlice } from '@reduxjs/toolkit';

/** `connected` is what the phone says of its network; `reachable`, whether the server answered when last asked. */
export const network = createSlice({
  name: 'network',
  initialState: { connected: true, reachable: null },
  reducers: {
    networkChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: { selectOffline: (state) => !state.connected || state.reachable === false },
});

export const { networkChanged } = network.actions;
export const { selectOffline } = network.selectors;
