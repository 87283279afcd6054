import { timesheetDecisionForm } from '@rules/forms';
import { formatDate } from '@rules/time';
import { useJobTimesheetQuery } from '@/context/timesheet-api';
import Form, { Submit } from '../form/Form';
import TextField from '../form/TextField';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import { useDecide } from './useDecide';
import { claimOf, decisionOf, nameOn } from './wording';

const LABELS = { claim: 'Claimed', teacher_note: 'Teacher’s note' };

/** Asks what needs checking. It follows the timesheet, so that a colleague's decision is seen before this is sent. */
export default function QuerySheet({ day: listed, onClose }) {
  const { currentData } = useJobTimesheetQuery(listed.job_id);
  const day = currentData?.version >= listed.version ? currentData : listed;
  const decide = useDecide(day);
  const last = day.decisions.at(-1);
  const seen = {
    version: day.version,
    claim: claimOf(day),
    teacher_note: day.note,
    decision: last && decisionOf(last),
  };
  return (
    <Sheet title={day.status === 'approved' ? 'Take back this approval' : 'Query this timesheet'} onClose={onClose}>
      <Form
        schema={timesheetDecisionForm}
        initialValues={{ status: 'queried', note: '', ...seen }}
        labels={LABELS}
        onSubmit={(values) => decide(values).then(onClose)}
      >
        <Text>{`${nameOn(day)} · ${formatDate(day.job.date)}\n${seen.claim}`}</Text>
        {last?.version === day.version && <Notice title={seen.decision} />}
        <TextField name="note" label="What needs checking?" multiline />
        <Submit guard title="Send query" />
      </Form>
    </Sheet>
  );
}
