import { router } from 'expo-router';

/** The screen that a notification is about. */
export function destinationOf({ kind, job_id }) {
  if (kind === 'timesheet') return `/timesheet/${job_id}`;
  if (job_id) return `/job/${job_id}`;
  return kind === 'test' ? '/notifications' : '/';
}

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
