import { sql } from 'kysely';
import { page } from '../db/queries.js';
import { conflict, found } from '../errors.js';
import { describe, jobRow } from '../jobs/rows.js';
import { notify } from '../push/notify.js';
import { timesheetRow } from './timesheets.js';

const present = ({ subject, year_group, date, start_time, end_time, school_name, rating, comment, ...timesheet }) => ({
  ...timesheet,
  job: { id: timesheet.job_id, subject, year_group, date, start_time, end_time, school: { name: school_name } },
  feedback: rating && { rating, comment },
});

/** Those that wait come oldest first; the approved, newest first. */
export const listTimesheets = (ctx, { status, ...query }) =>
  page(
    ctx,
    sql`select t.*, a.legal_name as teacher_name, j.subject, j.year_group, j.date, j.start_time, j.end_time,
        s.name as school_name, f.rating, f.comment
      from timesheets t join jobs j on j.id = t.job_id join schools s on s.id = j.school_id
      left join applications a on a.user_id = t.user_id left join feedback f on f.job_id = t.job_id
      ${status ? sql`where t.status = ${status}` : sql``}`,
    { ...query, order: { submitted_at: 'text', id: 'text' }, newestFirst: !status || status === 'approved', present },
  );

export const decideTimesheet = (ctx, id, { status, note, version }) =>
  ctx.write(async (tx) => {
    await tx.lockRow('timesheets', id);
    const timesheet = found(await timesheetRow(tx, id), 'timesheet');
    if (version && version !== timesheet.version) {
      throw conflict('changed', 'This timesheet has changed since you opened it. Check it again');
    }
    if (timesheet.status === 'approved') {
      if (status === 'approved') return timesheet;
      throw conflict('approved', 'This timesheet is already approved');
    }

    const { user_id, job_id } = timesheet;
    if (user_id && status === 'queried') {
      const body = `${describe(await jobRow(tx, job_id))}\n${note}`;
      await notify(tx, [{ user_id, job_id, kind: 'timesheet', title: 'Your timesheet was queried', body }]);
    } else if (user_id) {
      tx.publish({ type: 'changed', user_ids: [user_id] });
    }
    tx.publish({ type: 'desk' });
    return tx.db
      .updateTable('timesheets')
      .set({ status, coordinator_note: note })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  });
