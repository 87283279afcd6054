import { claimOf, hasClaim } from '@rules/claims';
import { timesheetDecisionForm } from '@rules/forms';
import { formatDate } from '@rules/time';
import Form, { Submit } from '../form/Form';
import TextField from '../form/TextField';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import { useDecide } from './useDecide';
import { useLatestDay } from './useLatestDay';
import { decisionOf, nameOn } from './wording';

const LABELS = { claim: 'Claimed', teacher_note: 'Teacher’s note' };

const QUERY_TITLES = { approved: 'Take back this approval', not_worked: 'Take back Not worked' };

const WORDS = {
  queried: (day) => ({
    title: QUERY_TITLES[day.status] ?? 'Query this timesheet',
    label: 'What needs checking?',
    action: 'Send query',
    ifPaid: 'Once it is decided again, the next pay run has any difference.',
  }),
  not_worked: () => ({
    title: 'No hours for this day?',
    label: 'Note for the teacher (optional)',
    action: 'Mark as not worked',
    ifPaid: 'The next pay run will take its hours off.',
  }),
};

/** Asks for the note that goes with a query, or with ending a day as not worked. */
export default function DecisionSheet({ day: listed, status, onClose }) {
  const day = useLatestDay(listed);
  const decide = useDecide(day);
  const { title, label, action, ifPaid } = WORDS[status](day);
  const last = day.decisions.at(-1);
  const seen = {
    version: day.version,
    claim: hasClaim(day) ? claimOf(day) : 'No times were claimed',
    teacher_note: day.note,
    decision: last && decisionOf(last),
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Form
        schema={timesheetDecisionForm}
        initialValues={{ status, note: '', ...seen }}
        labels={LABELS}
        onSubmit={(values) => decide(values).then(onClose)}
      >
        <Text>{`${nameOn(day)} · ${formatDate(day.job.date)}\n${seen.claim}`}</Text>
        {last && last.version === day.version && <Notice title={seen.decision} />}
        {status === 'not_worked' && day.status === 'submitted' && day.version !== listed.version && (
          <Notice title="These times have just been sent" />
        )}
        {day.payments.some((payment) => payment.sent_at) && (
          <Notice tone="news" title="This day has gone to payroll" detail={ifPaid} />
        )}
        <TextField name="note" label={label} multiline />
        <Submit guard={`${day.version}`} title={action} />
      </Form>
    </Sheet>
  );
}
