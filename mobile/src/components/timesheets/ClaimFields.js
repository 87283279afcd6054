import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { hasClaim, hoursOf } from '@rules/claims';
import { check } from '@rules/fields';
import { workedHours } from '@rules/time';
import Field, { Pair } from '../form/Field';
import { Submit } from '../form/Form';
import { TimeField } from '../form/ReadFields';
import TextField from '../form/TextField';
import Row from '../Row';

export const CLAIM_LABELS = { actual_start: 'Start', actual_end: 'End', break_min: 'Break (minutes)', note: 'Note' };

/** What has been claimed or, failing that, booked. A full day's break has to be typed. */
export function claimValuesOf({ start_time, end_time, slot }, timesheet) {
  const booked = { actual_start: start_time, actual_end: end_time, break_min: slot === 'full' ? '' : 0, note: '' };
  if (!timesheet?.version) return booked;
  const { actual_start, actual_end, break_min, note } = hasClaim(timesheet) ? timesheet : booked;
  return { actual_start, actual_end, break_min, note, version: timesheet.version };
}

/** A timesheet's fields, in a `Frame`, above the button for its `action`. */
export default function ClaimFields({ schema, action, Frame = Fragment }) {
  const { values } = useFormikContext();
  const claim = check(schema, values).value;
  const noBreak = values.break_min === '';
  // An empty break shows no error until Submit is pressed, so it must not be what disables Submit.
  const ready = noBreak ? check(schema, { ...values, break_min: 0 }).value : claim;
  return (
    <>
      <Frame>
        <Pair>
          <TimeField half eager name="actual_start" label="Start" />
          <TimeField half eager name="actual_end" label="End" />
        </Pair>
        <Pair>
          <TextField
            half
            eager={!noBreak}
            name="break_min"
            label="Break (minutes)"
            hint={noBreak && 'Needed, even if 0'}
            inputMode="numeric"
          />
          <Field half label="Total" hint={claim && 'To the nearest quarter'}>
            <Row role="status" icon="time" title={claim ? hoursOf(workedHours(claim)) : '–'} />
          </Field>
        </Pair>
        <TextField eager name="note" label="Note (optional)" multiline />
      </Frame>
      <Submit title={action} disabled={!ready} />
    </>
  );
}
