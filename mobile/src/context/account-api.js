import { api, change, KEPT, read, replacing } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'], ...KEPT }),

    changeMe: change(build, 'PATCH /me', [], { repeatable: true, ...replacing(() => ['me']) }),
    waiting: read(build, () => '/coordinator/waiting', 'Desk', 'People', 'Timesheets'),

    sendTestAlert: change(build, 'POST /me/push/test'),
  }),
});

export const { useMeQuery, useChangeMeMutation, useWaitingQuery, useSendTestAlertMutation } = accountApi;

const meResult = accountApi.endpoints.me.select();
export const selectMe = (state) => meResult(state).data;
