import { claimOf, hasClaim } from '@rules/claims';
import { timesheetDraft } from '@/context/drafts';
import { useDraft } from '@/hooks/useDraft';
import Card from '../Card';
import NotSent from '../NotSent';
import { Fact } from '../Row';
import FeedbackButton from './FeedbackButton';
import { useUnsentTimesheet } from './paperwork';

function LateCorrection({ job }) {
  const [draft, setDraft] = useDraft(timesheetDraft(job.id));
  if (!useUnsentTimesheet(job)) return null;
  const detail = [
    `This was ${job.timesheet.status === 'approved' ? 'approved' : 'decided'} without your correction: ${claimOf({ ...draft, break_min: Number(draft.break_min) })}.`,
    draft.note,
    'To send it, ask your coordinator to query the timesheet.',
  ];
  return <NotSent detail={detail.filter(Boolean).join('\n')} onDiscard={() => setDraft(undefined)} />;
}

/** A timesheet as its teacher sees it once it can no longer be edited. */
export default function SettledTimesheet({ job }) {
  const { status, note, coordinator_note, by_coordinator } = job.timesheet;
  return (
    <>
      <Card title={status === 'approved' ? 'What was approved' : 'No hours are due'}>
        {status === 'not_worked' && (
          <Fact icon="call-outline">If you did work this day, contact your coordinator.</Fact>
        )}
        {hasClaim(job.timesheet) && <Fact icon="time-outline">{claimOf(job.timesheet)}</Fact>}
        {Boolean(note) && <Fact icon="chatbox-outline">{`${by_coordinator ? 'Note' : 'Your note'}: ${note}`}</Fact>}
        {Boolean(coordinator_note) && <Fact icon="chatbox-ellipses-outline">{`Coordinator: ${coordinator_note}`}</Fact>}
      </Card>
      <LateCorrection job={job} />
      <FeedbackButton job={job} />
    </>
  );
}
