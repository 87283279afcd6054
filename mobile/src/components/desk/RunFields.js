import { useFormikContext } from 'formik';
import { formatDate, londonDate, readDate, weekdayOf } from '@rules/time';
import { useNow } from '@/hooks/useNow';
import Button from '../Button';
import { Chips } from '../form/ChipsField';
import Field, { useFormField } from '../form/Field';
import { SheetField } from '../form/PickerField';
import DateSheet from './DateSheet';
import { daysOffered, lastDayOfRuns, termsOf } from './job-draft';
import { usePreview } from './Preview';

function Days({ offered }) {
  const { values, setFieldValue } = useFormikContext();
  const { error } = useFormField('dates');
  const preview = usePreview();
  const ticked = offered.filter((day) => !values.unticked.includes(day));

  function titleOf(date) {
    const free = preview?.days.find((day) => day.date === date)?.free;
    return free === undefined || !ticked.includes(date) ? formatDate(date) : `${formatDate(date)} · ${free} free`;
  }
  const tick = (days) =>
    void setFieldValue(
      'unticked',
      offered.filter((day) => !days.includes(day)),
    );

  return (
    <Field
      label={`Days (${ticked.length})`}
      hint="One teacher takes them all. Untick any that are not needed."
      error={termsOf(values).fields?.dates ?? error}
    >
      <Chips many label="Days" options={offered.map((day) => [day, titleOf(day)])} value={ticked} onChange={tick} />
    </Field>
  );
}

/** Makes a new job a run of school days. */
export default function RunFields() {
  const { values, setValues } = useFormikContext();
  const today = londonDate(useNow());
  const first = readDate(values.date) ?? today;
  const offered = daysOffered(values);
  const running = offered.length > 0;

  const sheet = (close) => (
    <DateSheet
      title="Last day"
      marked={running ? values.until : first}
      allowed={(date) => date > first && date <= lastDayOfRuns(today) && weekdayOf(date) < 5}
      onPick={(until) => setValues({ ...values, until })}
      onClose={close}
    >
      {running && (
        <Button
          look="plain"
          title="One day only"
          onPress={() => close(void setValues({ ...values, until: null, unticked: [] }))}
        />
      )}
    </DateSheet>
  );

  return (
    <>
      <SheetField
        label="Until…"
        prompt="One day only"
        chosen={running ? formatDate(values.until, 'dddd D MMMM') : undefined}
        sheet={sheet}
      />
      {running && <Days offered={offered} />}
    </>
  );
}
