import { runStatements } from '../statements.js';

const JOBS = `
  alter table jobs add column revision integer not null default 1;
  alter table jobs add column last_year_group integer;
  alter table jobs add column run_id text;
  alter table notifications add column emailed_at text;
  alter table devices add column owed_after text not null default ''`;

const BOOKINGS = `
  create table bookings (
    id text primary key, job_id text not null references jobs, user_id text references users on delete set null,
    booked_by text references users on delete set null, accepted integer not null,
    booked_at text not null, ended_at text, end_reason text
  );
  create unique index bookings_one_holder on bookings (job_id) where ended_at is null;
  create index bookings_job on bookings (job_id);
  create index bookings_user on bookings (user_id);
  create index bookings_booker on bookings (booked_by) where booked_by is not null`;

const BARRED = (keyed) => `
  create table barred_teachers (
    school_id text not null references schools, user_id text not null references users on delete cascade,
    barred_at text not null, primary key (school_id, user_id)
  ) ${keyed};
  create index barred_teachers_user on barred_teachers (user_id)`;

const DUE_WORK = (keyed) => `
  create table due_work (
    kind text not null, key text not null, run_at text not null, attempts integer not null default 0,
    primary key (kind, key)
  ) ${keyed};
  create index due_work_time on due_work (run_at)`;

export async function addBookings(db, { keyedTable }) {
  await runStatements(db, [JOBS, BOOKINGS, BARRED(keyedTable), DUE_WORK(keyedTable)].join(';'));
}
