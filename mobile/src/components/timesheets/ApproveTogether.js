import { useDispatch } from 'react-redux';
import { APPROVED_TOGETHER, hoursOf } from '@rules/claims';
import { countOf } from '@rules/wording';
import { useApproveTogetherMutation } from '@/context/timesheet-api';
import { showToast } from '@/context/toast';
import Button from '../Button';
import { useConfirm } from '../Confirm';
import { nameOn } from './wording';

const NAMED = 3;

function summaryOf(days) {
  const names = [...new Map(days.map((day) => [day.user_id, nameOn(day)])).values()];
  const others = names.length > NAMED ? ` and ${countOf(names.length - NAMED, 'other')}` : '';
  return `${hoursOf(days.reduce((sum, day) => sum + day.hours, 0))} for ${names.slice(0, NAMED).join(', ')}${others}.`;
}

/** Approves those of `days` that wait and agree with their bookings. */
export default function ApproveTogether({ days }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [approve] = useApproveTogetherMutation();
  const agreeing = days
    .filter((day) => day.status === 'submitted' && !day.differences.length)
    .slice(0, APPROVED_TOGETHER);
  if (agreeing.length < 2) return null;

  async function approveAll() {
    const question = {
      title: `Approve ${agreeing.length} timesheets?`,
      message: `Each has the times that were booked. ${summaryOf(agreeing)}`,
      yes: 'Approve them',
      look: 'main',
    };
    if (!(await confirm(question))) return;
    const timesheets = agreeing.map(({ id, version }) => ({ id, version }));
    const { approved, skipped } = await approve({ timesheets }).unwrap();
    const lines = [
      approved.length && summaryOf(agreeing.filter((day) => approved.includes(day.id))),
      skipped.length && `${skipped.length} had just changed. Check again.`,
    ];
    const title = `${countOf(approved.length, 'timesheet')} approved`;
    dispatch(showToast({ tone: skipped.length ? 'warn' : 'good', title, body: lines.filter(Boolean).join(' ') }));
  }

  return (
    <Button online small icon="checkmark-done" title={`Approve ${agreeing.length} that agree`} onPress={approveAll} />
  );
}
