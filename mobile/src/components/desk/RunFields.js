import { useFormikContext } from 'formik';
import { formatDate, londonDate, readDate, weekdayOf } from '@rules/time';
import { useNow } from '@/hooks/useNow';
import Button from '../Button';
import { useFormField } from '../form/Field';
import { SheetField } from '../form/PickerField';
import DateSheet from './DateSheet';
import DayTicks from './DayTicks';
import { daysOffered, lastDayOfRuns, useTerms } from './job-draft';
import { usePreview } from './Preview';

function RunTicks({ offered }) {
  const { value, set } = useFormField('flipped');
  const { error } = useFormField('dates');
  const { fields } = useTerms();
  const counts = usePreview()?.days;
  return <DayTicks offered={offered} flipped={value} onChange={set} counts={counts} error={fields?.dates ?? error} />;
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
          onPress={() => close(void setValues({ ...values, until: null, flipped: [] }))}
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
      {running && <RunTicks offered={offered} />}
    </>
  );
}
