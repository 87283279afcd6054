import { router, useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { hoursOf } from '@rules/claims';
import { check } from '@rules/fields';
import { timesheetFormOn } from '@rules/forms';
import { workedHours } from '@rules/time';
import Card from '@/components/Card';
import Field, { Pair } from '@/components/form/Field';
import Form, { Submit } from '@/components/form/Form';
import { TimeField } from '@/components/form/ReadFields';
import TextField from '@/components/form/TextField';
import JobSummary from '@/components/jobs/JobSummary';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import ApprovedTimesheet from '@/components/timesheets/ApprovedTimesheet';
import OwnTags from '@/components/timesheets/OwnTags';
import { isWorked, useBackToHistory } from '@/components/timesheets/paperwork';
import { timesheetDraft } from '@/context/drafts';
import { useEditTimesheetMutation, useSubmitTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { useTeacherJob } from '@/hooks/useTeacherJob';

const LABELS = { actual_start: 'Start', actual_end: 'End', break_min: 'Break (minutes)', note: 'Note', query: 'Query' };

function valuesOf({ timesheet, start_time, end_time, slot }) {
  if (!timesheet)
    return { actual_start: start_time, actual_end: end_time, break_min: slot === 'full' ? '' : 0, note: '' };
  const { actual_start, actual_end, break_min, note, version, status, coordinator_note } = timesheet;
  return { actual_start, actual_end, break_min, note, version, query: status === 'queried' ? coordinator_note : '' };
}

function Fields({ values, schema }) {
  const claim = check(schema, values).value;
  const noBreak = values.break_min === '';
  // An empty break shows no error until Submit is pressed, so it must not be what disables Submit.
  const ready = noBreak ? check(schema, { ...values, break_min: 0 }).value : claim;
  return (
    <>
      <Card>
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
      </Card>
      <Submit title="Submit timesheet" disabled={!ready} />
    </>
  );
}

function TimesheetForm({ job }) {
  const dispatch = useDispatch();
  const [send] = useSubmitTimesheetMutation();
  const [edit] = useEditTimesheetMutation();
  const done = useBackToHistory();
  const { timesheet: sent } = job;
  const schema = timesheetFormOn(job.date);

  async function submit(values) {
    const claim = { ...values, job_id: job.id };
    const { hours } = await (values.version ? edit({ ...claim, id: sent.id }) : send(claim)).unwrap();
    dispatch(showDone('Timesheet submitted', hoursOf(hours)));
    if (sent || job.has_feedback) done();
    else router.replace(`/feedback/${job.id}`);
  }

  return (
    <Form
      schema={schema}
      initialValues={valuesOf(job)}
      labels={LABELS}
      draft={timesheetDraft(job.id)}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          {sent?.status === 'queried' && <Notice title="Your coordinator has a query" detail={sent.coordinator_note} />}
          <Fields values={values} schema={schema} />
        </>
      )}
    </Form>
  );
}

function Timesheet({ job }) {
  if (job.timesheet?.status === 'approved') return <ApprovedTimesheet job={job} />;
  if (!isWorked(job)) return <Notice title="A timesheet is for a job that you have finished" />;
  return <TimesheetForm job={job} />;
}

export default function TimesheetScreen() {
  const query = useTeacherJob(useLocalSearchParams().id);
  return (
    <Screen title="Timesheet">
      <Body>
        <Loaded fresh query={query}>
          {(job) => (
            <>
              <Card>
                <JobSummary job={job} />
                {job.timesheet && <OwnTags job={job} />}
              </Card>
              <Timesheet job={job} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
