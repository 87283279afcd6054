import { router, useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { hoursOf, isSettled } from '@rules/claims';
import { timesheetFormOn } from '@rules/forms';
import Card from '@/components/Card';
import Form from '@/components/form/Form';
import JobSummary from '@/components/jobs/JobSummary';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Screen, { Body } from '@/components/Screen';
import ClaimFields, { CLAIM_LABELS, claimValuesOf } from '@/components/timesheets/ClaimFields';
import OwnTags from '@/components/timesheets/OwnTags';
import { isWorked, useBackToHistory } from '@/components/timesheets/paperwork';
import SettledTimesheet from '@/components/timesheets/SettledTimesheet';
import { timesheetDraft } from '@/context/drafts';
import { useEditTimesheetMutation, useSubmitTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { useTeacherJob } from '@/hooks/useTeacherJob';

const LABELS = { ...CLAIM_LABELS, query: 'Query' };

const valuesOf = ({ timesheet, ...job }) => ({
  ...claimValuesOf(job, timesheet),
  ...(timesheet && { query: timesheet.status === 'queried' ? timesheet.coordinator_note : '' }),
});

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
      {sent?.status === 'queried' && <Notice title="Your coordinator has a query" detail={sent.coordinator_note} />}
      <ClaimFields schema={schema} Frame={Card} action="Submit timesheet" />
    </Form>
  );
}

function Timesheet({ job }) {
  if (isSettled(job.timesheet?.status)) return <SettledTimesheet job={job} />;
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
