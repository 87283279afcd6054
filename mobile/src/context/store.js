import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { board } from './board';
import { drafts } from './drafts';
import { forgetDoubts } from './lost-replies';
import { network } from './network';
import { session, signedOut } from './session';
import { toast } from './toast';

const slices = combineSlices(api, board, drafts, network, session, toast);

export const store = configureStore({
  // Nothing of one user is left for the next.
  reducer: (state, action) => slices(signedOut.match(action) ? { network: state.network } : state, action),
  // Uploads pass a file and a progress callback through their actions.
  middleware: (defaults) => defaults({ serializableCheck: false }).concat(api.middleware),
});

store.subscribe(() => store.getState().session.status === 'signed_out' && forgetDoubts());
