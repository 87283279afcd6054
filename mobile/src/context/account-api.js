import { addressOf, releaseAddress } from '@/device/files';
import { api, change, KEPT, paged, read, replacing } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'], ...KEPT }),
    deletionWarnings: read(build, () => '/me/deletion'),

    application: read(build, () => '/applications/me', 'Application'),
    saveApplication: change(build, 'PUT /applications/me'),
    submitApplication: change(
      build,
      'POST /applications/me/submit',
      ['Me'],
      replacing(() => ['application']),
    ),
    addDocument: change(build, 'POST /documents', ['Application']),
    removeDocument: change(build, 'DELETE /documents/:id', ['Application']),

    notifications: paged(build, '/notifications', ['Inbox']),
    unread: read(build, () => '/notifications/unread', 'Inbox'),
    openNotification: change(build, 'POST /notifications/:id/read', ['Inbox']),
    readAllNotifications: change(build, 'POST /notifications/read', ['Inbox']),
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

export const {
  useMeQuery,
  useDeletionWarningsQuery,
  useApplicationQuery,
  useSaveApplicationMutation,
  useSubmitApplicationMutation,
  useAddDocumentMutation,
  useRemoveDocumentMutation,
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useOpenNotificationMutation,
  useReadAllNotificationsMutation,
  useSendTestAlertMutation,
  useFileQuery,
} = accountApi;

const meResult = accountApi.endpoints.me.select();
export const selectMe = (state) => meResult(state).data;
