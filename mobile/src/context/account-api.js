import { addressOf, releaseAddress } from '@/device/files';
import { api, change, KEPT } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'], ...KEPT }),

    sendTestAlert: change(build, 'POST /me/push/test'),

    // Files need the bearer header, so they are fetched here and handed to views by a local address.
    file: build.query({
      query: (url) => ({ url, responseType: 'blob', timeout: 120_000 }),
      transformResponse: async (blob) => ({ uri: await addressOf(blob), isPdf: blob.type === 'application/pdf' }),
      async onCacheEntryAdded(_url, { cacheDataLoaded, cacheEntryRemoved }) {
        const { data } = await cacheDataLoaded.catch(() => ({}));
        await cacheEntryRemoved;
        if (data) releaseAddress(data.uri);
      },
    }),
  }),
});

export const { useMeQuery, useSendTestAlertMutation, useFileQuery } = accountApi;

const meResult = accountApi.endpoints.me.select();
export const selectMe = (state) => meResult(state).data;
