import { DAY_STATUSES, hoursOf } from '@rules/claims';
import Tag from '../Tag';

const TONES = { submitted: 'news', queried: 'warn', approved: 'good', missing: 'bad' };

/** Where a day's timesheet stands, with its hours. */
export default function DayTag({ status, hours, title = DAY_STATUSES[status] }) {
  return <Tag tone={TONES[status]}>{[title, hours && hoursOf(hours)].filter(Boolean).join(' · ')}</Tag>;
}
