import { laterDays } from '@rules/covers';
import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import { useNow } from '@/hooks/useNow';
import { Chips } from '../form/ChipsField';
import Field from '../form/Field';
import Row from '../Row';
import { daysIn, holderOf } from './status';

/** The days of its cover that "this and later days" adds to `job`, for one of the actions in rules/covers.js. */
export const useLaterDays = (action, job) => laterDays(action, job, job.run_days, useNow());

/** Names `job` in a write, and says what its author saw: with `following`, that is every day of the cover. */
export const scopeOf = ({ id, revision, cover_revision }, following) => ({
  id,
  revision,
  ...(following && { following, cover_revision }),
});

const schoolsOf = (days) => [...new Set(days.map((day) => day.school_name ?? day.school?.name))];

function Affected({ days }) {
  const placed = schoolsOf(days).length > 1;
  return [...new Set(days.map((day) => day.assigned_to))].map((user_id) => {
    const theirs = days.filter((day) => day.assigned_to === user_id);
    const holder = holderOf(theirs[0]);
    return (
      <Row
        key={user_id}
        icon={holder ? 'person' : 'person-outline'}
        title={holder ?? 'No teacher'}
        detail={[daysIn(theirs), ...(placed ? schoolsOf(theirs) : [])].join(' · ')}
      />
    );
  });
}

/** Whether a change to `job` takes its `later` days too, and if so whose they are. */
export default function WhichDays({ job, later, value, onChange }) {
  if (!later.length) return null;
  const days = [job, ...later];
  const options = [
    [false, `Only ${formatDate(job.date)}`],
    [true, `This and ${countOf(later.length, 'later day')}`],
  ];
  return (
    <Field label="Which days">
      <Chips label="Which days" options={options} value={value} onChange={onChange} />
      {value && <Affected days={days} />}
    </Field>
  );
}
