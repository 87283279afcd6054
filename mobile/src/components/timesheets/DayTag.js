import { DAY_STATUSES, hoursOf } from '@rules/claims';
import Tag from '../Tag';

const TONES = { submitted: 'news', queried: 'warn', approved: 'good', missing: 'bad', upcoming: 'plain' };

/** Where a day's timesheet stands, with its hours. */
export default function DayTag({ status, hours }) {
  return <Tag tone={TONES[status]}>{[DAY_STATUSES[status], hours && hoursOf(hours)].filter(Boolean).join(' · ')}</Tag>;
}
