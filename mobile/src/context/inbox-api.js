import { api, change, paged, read } from './api';

// What the bell lists.

export const {
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useOpenNotificationMutation,
  useReadAllNotificationsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: paged(build, '/notifications', ['Inbox']),
    unread: read(build, () => '/notifications/unread', 'Inbox'),
    openNotification: change(build, 'POST /notifications/:id/read', ['Inbox']),
    readAllNotifications: change(build, 'POST /notifications/read', ['Inbox']),
  }),
});
