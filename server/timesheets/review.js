import { differencesOf, hasClaim, hoursOf } from '../../rules/claims.js';
import { formatDate, workedHours } from '../../rules/time.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { dayOfJob, dayOfTimesheet, describeDay } from './days.js';
import { enterDecision, lockLedger } from './ledger.js';
import { announce, retireNotices, tell } from './news.js';
import { addTimesheet, overlapOf, overlapping } from './timesheets.js';

const SINCE = {
  submitted: 'The teacher has changed this timesheet since you opened it. Check it again',
  entered: 'A coordinator has changed this timesheet since you opened it. Check it again',
  queried: 'This timesheet has been queried since you opened it. Check it again',
  approved: 'This timesheet has been approved since you opened it. Check it again',
  not_worked: 'This day has been marked as not worked since you opened it. Check it again',
};

async function lockDay(tx, id) {
  await tx.lockRow('timesheets', id);
  return dayOfTimesheet(tx, id);
}

/** Whether this very decision has been made on the version that was seen, as after a lost reply. */
const isMade = (day, { status, note, version = day.version }) =>
  day.status === status &&
  (status === 'approved' || day.coordinator_note === note) &&
  [day.version, day.version - 1, null].includes(version);

// Claims that overlap are refused as they come. An earlier release took them, and taking back Not worked can revive one.
const approvedOverlapOf = (tx, day) => overlapOf(tx, day, ['approved']);

async function record(tx, ledger, coordinatorId, day, { status, note = null }) {
  const [version, claimed] = [day.version + 1, workedHours(day)];
  const columns = { status, coordinator_note: note, version, hours: status === 'not_worked' ? 0 : claimed };
  await tx.db.updateTable('timesheets').set(columns).where('id', '=', day.id).execute();
  await tx.insertMany('timesheet_decisions', [
    { timesheet_id: day.id, version, status, note, hours: claimed, decided_by: coordinatorId, decided_at: tx.now() },
  ]);
  await enterDecision(tx, ledger, { ...day, ...columns });
  await retireNotices(tx, day.user_id, day.job_id);
}

function newsOf(day, { status, note }) {
  const title = {
    approved: `Timesheet approved: ${hoursOf(workedHours(day))}`,
    queried: day.status === 'approved' ? 'Your approved timesheet is now queried' : 'Your timesheet was queried',
    not_worked: 'Marked as not worked: no hours are due',
  }[status];
  return [day, title, [describeDay(day), note].filter(Boolean).join('\n')];
}

function newsOfApprovals(days) {
  if (days.length === 1) return newsOf(days[0], { status: 'approved' });
  const hours = days.reduce((sum, day) => sum + day.hours, 0);
  const dates = [...new Set(days.map((day) => day.date))].sort().map((date) => formatDate(date));
  return [days.at(-1), `${days.length} timesheets approved: ${hoursOf(hours)}`, dates.join(', ')];
}

/** A query on a settled timesheet takes the decision back. Returns the id of the timesheet's job. */
export async function decideTimesheet(tx, coordinatorId, id, decision) {
  const ledger = await lockLedger(tx);
  const day = found(await lockDay(tx, id), 'timesheet');
  if (isMade(day, decision)) return day.job_id;

  refuseIfStale(
    decision.version,
    day.version,
    SINCE[day.status === 'submitted' && day.by_coordinator ? 'entered' : day.status],
  );
  const approving = decision.status === 'approved';
  if (approving && !hasClaim(day)) throw conflict('no_claim', 'Nobody has given this day’s times yet');
  const other = approving && (await approvedOverlapOf(tx, day));
  if (other) throw overlapping(other);

  await record(tx, ledger, coordinatorId, day, decision);
  await tell(tx, [newsOf(day, decision)], { mail: !approving });
  announce(tx, [day.user_id]);
  return day.job_id;
}

/** Ends a day that nobody has claimed as not worked. A claim that has just come in is not swept aside. */
export async function closeUnclaimed(tx, coordinatorId, job_id, { note }) {
  await tx.lockRow('jobs', job_id);
  const day = found(await dayOfJob(tx, job_id), 'booking');
  if (day.status === 'upcoming') throw conflict('not_completed', 'This job has not finished yet');
  if (day.status === 'not_worked') return job_id;
  if (day.id) throw conflict('changed', 'This job has had a timesheet since you opened it. Check it again');

  const { user_id, start_time } = day;
  const blank = { actual_start: start_time, actual_end: start_time, break_min: 0, hours: 0, status: 'submitted' };
  const { id } = await addTimesheet(tx, { ...blank, job_id, user_id, submitted_at: tx.now() });
  return decideTimesheet(tx, coordinatorId, id, { status: 'not_worked', note });
}

/** Approves those of `seen`, each `{id, version}`, that are unchanged and agree with their bookings. Skips the rest. */
export async function approveTogether(tx, coordinatorId, seen) {
  const [approved, skipped, byTeacher] = [[], [], new Map()];
  const ledger = await lockLedger(tx);
  for (const [id, version] of new Map(seen.map((each) => [each.id, each.version]).sort())) {
    const day = await lockDay(tx, id);
    const agrees = day?.status === 'submitted' && day.version === version && !differencesOf(day).length;
    const due = agrees && !(await approvedOverlapOf(tx, day));
    if (due) {
      await record(tx, ledger, coordinatorId, day, { status: 'approved' });
      byTeacher.set(day.user_id, [...(byTeacher.get(day.user_id) ?? []), day]);
    }
    (due || (day && isMade(day, { status: 'approved', version })) ? approved : skipped).push(id);
  }
  await tell(tx, [...byTeacher.values()].map(newsOfApprovals), { mail: false });
  announce(tx, [...byTeacher.keys()]);
  return { approved, skipped };
}
