import { runStatements } from '../statements.js';

// `version` is the one that the decision gave its timesheet. Earlier releases kept only the last decision, and not who
// made it or when.
const DECISIONS = (keyed) => `
  create table timesheet_decisions (
    timesheet_id text not null references timesheets, version integer not null, status text not null, note text,
    hours double precision, decided_by text references users on delete set null, decided_at text,
    primary key (timesheet_id, version)
  ) ${keyed};
  create index timesheet_decisions_decider on timesheet_decisions (decided_by);

  insert into timesheet_decisions (timesheet_id, version, status, note, hours)
  select id, version, status, coordinator_note, hours from timesheets where status <> 'submitted';

  insert into timesheet_decisions (timesheet_id, version, status, note)
  select id, version - 1, 'queried', coordinator_note from timesheets
  where status = 'submitted' and coordinator_note is not null`;

const FEEDBACK = `
  alter table feedback add column school_id text references schools;
  update feedback set school_id = (select j.school_id from jobs j where j.id = feedback.job_id);
  create index feedback_school on feedback (school_id, id)`;

const REMINDERS = `
  insert into due_work (kind, key, run_at)
  select 'timesheet-reminder', j.id, j.ends_at from jobs j
  where j.status = 'assigned' and j.assigned_to is not null
    and not exists (select 1 from timesheets t where t.job_id = j.id)
  on conflict do nothing`;

export async function addDecisions(db, { keyedTable }) {
  await runStatements(db, [DECISIONS(keyedTable), FEEDBACK, REMINDERS].join(';'));
}
