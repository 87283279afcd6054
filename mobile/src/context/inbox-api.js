import { api, change, KEPT, paged, read } from './api';

// What the bell lists, and the notices about a teacher's own jobs that they have yet to read.

/** They change with My jobs, and not with each new match. */
export const NOTICES = { type: 'Mine', id: 'notices' };

const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: paged(build, '/notifications', ['Inbox']),
    unread: read(build, () => '/notifications/unread', 'Inbox'),
    liveNotices: build.query({ query: () => '/notifications/live', providesTags: [NOTICES], ...KEPT }),
    openNotification: change(build, 'POST /notifications/:id/read', ['Inbox', NOTICES], { repeatable: true }),
    readAllNotifications: change(build, 'POST /notifications/read', ['Inbox', NOTICES], { repeatable: true }),
  }),
});

export const {
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useLiveNoticesQuery,
  useOpenNotificationMutation,
  useReadAllNotificationsMutation,
} = inboxApi;

const unreadResult = inboxApi.endpoints.unread.select();
export const selectUnread = (state) => unreadResult(state).data?.unread ?? 0;
