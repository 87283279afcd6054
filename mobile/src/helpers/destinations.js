import { router } from 'expo-router';
import { TABS } from './tabs';

const PLACES = {
  availability: '/availability',
  marked: '/availability',
  preferences: '/preferences',
  clearance: '/settings',
  clearances: '/queue?list=teachers&show=running_out',
  applied: '/queue?list=applications',
  application: '/',
  test: '/notifications',
};

/** The screen that a notification is about. A job's is told which notice was opened, since that counts as seeing it. */
export function destinationOf({ id, kind, job_id, job_ids }) {
  if (PLACES[kind]) return PLACES[kind];
  if (!job_id) return kind === 'staffing' ? '/jobs' : '/';
  if (job_ids) return `/job/${job_id}?notice=${id}`;
  return kind === 'timesheet' ? `/timesheet/${job_id}` : `/job/${job_id}`;
}

/** Opens a screen. A tab is gone back to, since `navigate` would put a second set of tabs on top of an inner screen. */
export function goTo(href) {
  const isTab = TABS.some(({ name }) => href.split('?')[0] === `/${name}`);
  return isTab && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
}

export const openFile = (path, title) => router.push({ pathname: '/file', params: { path, title } });

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
