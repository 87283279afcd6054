import { differencesOf, hoursOf } from '../../rules/claims.js';
import { formatDate } from '../../rules/time.js';
import { found, refuseIfStale } from '../errors.js';
import { notify } from '../push/notify.js';
import { dayOfTimesheet, describeDay } from './days.js';
import { retireNotices } from './timesheets.js';

const SINCE = {
  submitted: 'The teacher has changed this timesheet since you opened it. Check it again',
  queried: 'This timesheet has been queried since you opened it. Check it again',
  approved: 'This timesheet has been approved since you opened it. Check it again',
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

async function record(tx, coordinatorId, day, { status, note = null }) {
  const version = day.version + 1;
  await tx.db
    .updateTable('timesheets')
    .set({ status, coordinator_note: note, version })
    .where('id', '=', day.id)
    .execute();
  await tx.insertMany('timesheet_decisions', [
    { timesheet_id: day.id, version, status, note, hours: day.hours, decided_by: coordinatorId, decided_at: tx.now() },
  ]);
  await retireNotices(tx, day.user_id, day.job_id);
}

/** Takes any number of `[day, title, body]`. */
async function tell(tx, news) {
  const drafts = news
    .filter(([day]) => day.user_id)
    .map(([{ user_id, job_id }, title, body]) => ({ user_id, job_id, kind: 'timesheet', title, body }));
  await notify(tx, drafts);
  tx.publish({ type: 'changed', user_ids: drafts.map((draft) => draft.user_id) });
  tx.publish({ type: 'desk' });
}

function newsOf(day, { status, note }) {
  const queried = day.status === 'approved' ? 'Your approved timesheet is now queried' : 'Your timesheet was queried';
  const title = status === 'approved' ? `Timesheet approved: ${hoursOf(day.hours)}` : queried;
  return [day, title, [describeDay(day), note].filter(Boolean).join('\n')];
}

function newsOfApprovals(days) {
  if (days.length === 1) return newsOf(days[0], { status: 'approved' });
  const hours = days.reduce((sum, day) => sum + day.hours, 0);
  const dates = [...new Set(days.map((day) => day.date))].sort().map((date) => formatDate(date));
  return [days.at(-1), `${days.length} timesheets approved: ${hoursOf(hours)}`, dates.join(', ')];
}

/** A query on an approved timesheet takes the approval back. Returns the id of the timesheet's job. */
export async function decideTimesheet(tx, coordinatorId, id, decision) {
  const day = found(await lockDay(tx, id), 'timesheet');
  if (!isMade(day, decision)) {
    refuseIfStale(decision.version, day.version, SINCE[day.status]);
    await record(tx, coordinatorId, day, decision);
    await tell(tx, [newsOf(day, decision)]);
  }
  return day.job_id;
}

/** Approves those of `seen`, each `{id, version}`, that are unchanged and agree with their bookings. Skips the rest. */
export async function approveTogether(tx, coordinatorId, seen) {
  const [approved, skipped, byTeacher] = [[], [], new Map()];
  // Two coordinators then lock the same rows in the same order.
  for (const [id, version] of new Map(seen.map((each) => [each.id, each.version]).sort())) {
    const day = await lockDay(tx, id);
    const due = day?.status === 'submitted' && day.version === version && !differencesOf(day).length;
    if (due) {
      await record(tx, coordinatorId, day, { status: 'approved' });
      byTeacher.set(day.user_id, [...(byTeacher.get(day.user_id) ?? []), day]);
    }
    (due || (day && isMade(day, { status: 'approved', version })) ? approved : skipped).push(id);
  }
  await tell(tx, [...byTeacher.values()].map(newsOfApprovals));
  return { approved, skipped };
}
