import { runStatements } from '../statements.js';

const COORDINATOR = 'text references users on delete set null';

// timesheets/ledger.js explains these.
const LEDGER = (keyed) => `
  create table ledger (id integer primary key, open_run integer not null, version integer not null);

  create table pay_runs (
    id text primary key, number integer not null unique, hours double precision not null, days integer not null,
    teachers integer not null, paid_up_to text, closed_by ${COORDINATOR}, closed_at text not null,
    idempotency_key text, unique (closed_by, idempotency_key)
  );

  create table pay_lines (
    pay_run integer not null, ends_at text not null, job_id text not null references jobs,
    user_id text references users on delete set null, date text not null, school_name text not null,
    actual_start text not null, actual_end text not null, break_min integer not null,
    settled_hours double precision, paid_before double precision not null, hours_at_upgrade double precision,
    primary key (pay_run, ends_at, job_id)
  ) ${keyed};

  create table payees (
    pay_run integer not null, user_id text not null references users on delete cascade,
    name text not null, email text not null, primary key (pay_run, user_id)
  ) ${keyed};

  insert into pay_lines
  select 1, j.ends_at, j.id, t.user_id, j.date, s.name, t.actual_start, t.actual_end, t.break_min, t.hours, 0, t.hours
  from timesheets t join jobs j on j.id = t.job_id join schools s on s.id = j.school_id
  where t.status = 'approved' order by j.ends_at, j.id;

  create index pay_lines_job on pay_lines (job_id, pay_run);
  create index pay_lines_user on pay_lines (user_id);
  create index payees_user on payees (user_id);

  insert into payees select 1, id, coalesce(name, ''), email from users where id in (select user_id from pay_lines)`;

// `claimed` says that a job has a timesheet, so that those without are found without reading every job.
const TIMESHEETS = `
  alter table timesheets add column by_coordinator integer not null default 0;
  alter table timesheets add column entered_by ${COORDINATOR};
  create index timesheets_enterer on timesheets (entered_by) where entered_by is not null;

  alter table jobs add column claimed integer not null default 0;
  update jobs set claimed = 1 where id in (select job_id from timesheets);
  create index jobs_unclaimed on jobs (ends_at, id) where status = 'assigned' and claimed = 0`;

// SQLite cannot drop the constraint that allowed a job only one.
const FEEDBACK = `
  create table earlier_feedback as select id, job_id, user_id, school_id, rating, comment from feedback;
  drop table feedback;
  create table feedback (
    id text primary key, job_id text not null references jobs, user_id text not null references users on delete cascade,
    school_id text references schools, rating integer not null, comment text, unique (job_id, user_id)
  );
  insert into feedback select * from earlier_feedback;
  drop table earlier_feedback;
  create index feedback_user on feedback (user_id);
  create index feedback_school on feedback (school_id, id)`;

export const addPayRuns = (db, { keyedTable }) =>
  runStatements(db, [LEDGER(keyedTable), TIMESHEETS, FEEDBACK].join(';'));
