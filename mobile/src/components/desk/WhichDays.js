import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import { Chips } from '../form/ChipsField';
import Field from '../form/Field';
import { laterDaysOf } from './status';

/** For a day of a run: whether a change takes its later days too. */
export default function WhichDays({ job, value, onChange }) {
  const later = laterDaysOf(job);
  if (!later.length) return null;
  const options = [
    [false, `Only ${formatDate(job.date)}`],
    [true, `This and ${countOf(later.length, 'later day')}`],
  ];
  return (
    <Field label="Which days">
      <Chips label="Which days" options={options} value={value} onChange={onChange} />
    </Field>
  );
}
