import { router } from 'expo-router';

const PLACES = {
  availability: '/availability',
  applied: '/queue?list=applications',
  application: '/',
  test: '/notifications',
};

/** The screen that a notification is about. */
export function destinationOf({ kind, job_id }) {
  if (PLACES[kind]) return PLACES[kind];
  if (!job_id) return kind === 'staffing' ? '/jobs' : '/';
  return kind === 'timesheet' ? `/timesheet/${job_id}` : `/job/${job_id}`;
}

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
