import { timesheetDraft } from '@/context/drafts';
import { useDraft } from '@/hooks/useDraft';
import Card from '../Card';
import NotSent from '../NotSent';
import { Fact } from '../Row';
import FeedbackButton from './FeedbackButton';
import { useUnsentTimesheet } from './paperwork';
import { claimOf } from './wording';

function LateCorrection({ job }) {
  const [draft, setDraft] = useDraft(timesheetDraft(job.id));
  if (!useUnsentTimesheet(job)) return null;
  const detail = [
    `This was approved without your correction: ${claimOf({ ...draft, break_min: Number(draft.break_min) })}.`,
    draft.note,
    'To send it, ask your coordinator to query the timesheet.',
  ];
  return <NotSent detail={detail.filter(Boolean).join('\n')} onDiscard={() => setDraft(undefined)} />;
}

/** A timesheet as its teacher sees it once it can no longer be edited. */
export default function ApprovedTimesheet({ job }) {
  const { note, coordinator_note } = job.timesheet;
  return (
    <>
      <Card title="What was approved">
        <Fact icon="time-outline">{claimOf(job.timesheet)}</Fact>
        {Boolean(note) && <Fact icon="chatbox-outline">{`Your note: ${note}`}</Fact>}
        {Boolean(coordinator_note) && <Fact icon="chatbox-ellipses-outline">{`Coordinator: ${coordinator_note}`}</Fact>}
      </Card>
      <LateCorrection job={job} />
      <FeedbackButton job={job} />
    </>
  );
}
