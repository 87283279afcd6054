import { destinationOf } from '@/helpers/destinations';
import { keyOf, summaryTitle } from '@/push/alerts';
import { hideToast } from './toast';

/** The notices about a job that a teacher holds or held, gravest first, with their tones. */
export const NOTICE_TONES = { cancelled: 'bad', released: 'bad', changed: 'warn', booked: 'good' };

const bannerFor = (record) => ({
  key: keyOf(record),
  title: record.title,
  body: record.body,
  opens: destinationOf(record),
});

function bannerForNews(records) {
  if (records.length === 1) return bannerFor(records[0]);
  const others = records.filter((record) => record.kind !== 'match');
  const matches = records.length - others.length;
  return {
    title: matches ? summaryTitle(matches) : `${others.length} new notifications`,
    body: [...new Set(others.map((record) => record.title))].join('\n'),
    opens: matches ? '/jobs' : '/notifications',
  };
}

/** For notifications that came together: a banner for each holder's notice, and one for all the rest. */
export function bannersFor(records) {
  const notices = Object.entries(NOTICE_TONES).flatMap(([kind, tone]) =>
    records
      .filter((record) => record.kind === kind)
      .map((record) => ({ ...bannerFor(record), tone, importance: 'notice' })),
  );
  const news = records.filter((record) => !NOTICE_TONES[record.kind]);
  return news.length ? [...notices, { ...bannerForNews(news), tone: 'news' }] : notices;
}

export const hideBannerFor = (record) => hideToast(keyOf(record));
