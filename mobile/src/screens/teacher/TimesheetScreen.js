import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { check } from '@rules/fields';
import { timesheetForm } from '@rules/forms';
import { workedHours } from '@rules/time';
import { countOf } from '@rules/wording';
import Card from '@/components/Card';
import { Pair } from '@/components/form/Field';
import Form, { Submit } from '@/components/form/Form';
import TextField, { FIGURES } from '@/components/form/TextField';
import JobSummary from '@/components/jobs/JobSummary';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Screen, { Body } from '@/components/Screen';
import { timesheetDraft } from '@/context/drafts';
import { useEditTimesheetMutation, useSubmitTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { useTeacherJob } from '@/hooks/useTeacherJob';
import FeedbackForm from './FeedbackForm';

function Total({ values }) {
  const offline = useOffline();
  const { value } = check(timesheetForm, values);
  return (
    <>
      {value && (
        <Notice
          tone="good"
          icon="time"
          title={countOf(workedHours(value), 'hour')}
          detail="Rounded to the nearest quarter of an hour."
        />
      )}
      {offline && (
        <Notice icon="save" title="Your draft is kept on this device" detail="Submit it when you are back online." />
      )}
      <Submit title="Submit timesheet" disabled={!value} />
    </>
  );
}

function TimesheetForm({ job, onSent }) {
  const dispatch = useDispatch();
  const [send] = useSubmitTimesheetMutation();
  const [edit] = useEditTimesheetMutation();
  const {
    actual_start = job.start_time,
    actual_end = job.end_time,
    break_min = 0,
    note = '',
    ...sent
  } = job.timesheet ?? {};

  if (sent.status === 'approved') return <Notice tone="good" title={`Approved: ${countOf(sent.hours, 'hour')}`} />;
  if (job.state !== 'yours' || job.status !== 'completed')
    return <Notice title="A timesheet is for a job that you have finished" />;

  async function submit(values) {
    const { hours } = await (sent.id ? edit({ ...values, id: sent.id }) : send({ ...values, job_id: job.id })).unwrap();
    dispatch(showDone('Timesheet submitted', countOf(hours, 'hour')));
    onSent();
  }

  return (
    <Form
      schema={timesheetForm}
      initialValues={{ actual_start, actual_end, break_min, note }}
      draft={timesheetDraft(job.id)}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          {sent.status === 'queried' && <Notice title="Your coordinator has a query" detail={sent.coordinator_note} />}
          <Card>
            <Pair>
              <TextField half eager name="actual_start" label="Start" {...FIGURES} />
              <TextField half eager name="actual_end" label="End" {...FIGURES} />
            </Pair>
            <TextField eager name="break_min" label="Break (minutes)" inputMode="numeric" />
            <TextField eager name="note" label="Note (optional)" multiline />
          </Card>
          <Total values={values} />
        </>
      )}
    </Form>
  );
}

export default function TimesheetScreen() {
  const query = useTeacherJob(useLocalSearchParams().id);
  const { role } = useMe();
  const [rating, setRating] = useState(false);
  const done = () =>
    router.dismissTo({ pathname: role === 'teacher' ? '/my-jobs' : '/worked', params: { segment: 'history' } });

  return (
    <Screen title={rating ? 'Feedback' : 'Timesheet'}>
      <Body>
        <Loaded query={query}>
          {(job) =>
            rating ? (
              <FeedbackForm job={job} onDone={done} />
            ) : (
              <>
                <Card>
                  <JobSummary job={job} />
                </Card>
                <TimesheetForm job={job} onSent={job.has_feedback ? done : () => setRating(true)} />
              </>
            )
          }
        </Loaded>
      </Body>
    </Screen>
  );
}
