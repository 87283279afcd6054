import { sql } from 'kysely';
import { minutesAfter } from '../../../rules/time.js';
import { runStatements } from '../statements.js';

// series_id is the run that a job was posted in. Unlike run_id, it stays when the days are offered separately.
const JOBS = `
  alter table jobs add column revision integer not null default 1;
  alter table jobs add column last_year_group integer;
  alter table jobs add column run_id text;
  alter table jobs add column series_id text;
  alter table jobs add column replaced_by text;
  create index jobs_run on jobs (run_id, starts_at) where run_id is not null;
  create index jobs_series on jobs (series_id) where series_id is not null;
  create index jobs_start on jobs (starts_at, id);
  create index jobs_holder_day on jobs (assigned_to, date) where assigned_to is not null;
  create index jobs_plan on jobs (lesson_plan_path) where lesson_plan_path is not null`;

// Each accept becomes a booking, under its job's id and a number. Those of deleted accounts have only the job.
const BOOKINGS = `
  create table bookings (
    id text primary key, job_id text not null references jobs, user_id text references users on delete set null,
    booked_by text references users on delete set null, accepted integer not null,
    booked_at text not null, ended_at text, end_reason text
  );
  create unique index bookings_one_holder on bookings (job_id) where ended_at is null;
  create index bookings_job on bookings (job_id);
  create index bookings_user on bookings (user_id);
  create index bookings_booker on bookings (booked_by) where booked_by is not null;

  insert into bookings (id, job_id, user_id, accepted, booked_at, ended_at, end_reason)
  select id, job_id, user_id, 1, at, case when end_reason is not null then coalesce((
      select max(n.sent_at) from notifications n
      where n.user_id = accepts.user_id and n.job_id = accepts.job_id and n.kind = accepts.end_reason
    ), at) end, end_reason
  from (
    select j.id || '-' || row_number() over (partition by j.id order by r.at) as id, r.job_id, r.user_id, r.at, case
        when j.assigned_to is null or j.assigned_to <> r.user_id then 'released'
        when j.status = 'cancelled' then 'cancelled' end as end_reason
    from job_responses r join jobs j on j.id = r.job_id where r.response = 'accepted'
  ) as accepts;

  insert into bookings (id, job_id, accepted, booked_at)
  select id, id, 1, starts_at from jobs where status = 'assigned' and assigned_to is null;

  update job_responses set response = 'released' where response = 'accepted' and not exists (
    select 1 from jobs j where j.id = job_responses.job_id and j.assigned_to = job_responses.user_id);
  update jobs set assigned_to = null where status = 'cancelled'`;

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

const HOLDERS_NOTICE = `kind in ('changed', 'cancelled', 'released')`;

// Of a holder's unopened notices about one job, the newest stays live. `seen` is explained in push/notices.js.
const NOTIFICATIONS = `
  drop index notifications_one_match;
  alter table notifications add column run_id text;
  alter table notifications add column seen text;
  alter table notifications add column live_until text;
  alter table notifications add column emailed_at text;
  alter table notifications add column about_user_id text references users on delete cascade;
  create unique index notifications_one_match on notifications ((coalesce(run_id, job_id)), user_id) where kind = 'match';
  create index notifications_unread on notifications (user_id, id) where kind <> 'match' and read = 0;
  create index notifications_about on notifications (about_user_id) where about_user_id is not null;

  update notifications set read = 1, chase_until = null where ${HOLDERS_NOTICE} and exists (
    select 1 from notifications later where later.user_id = notifications.user_id and later.id > notifications.id
      and later.job_id = notifications.job_id and later.${HOLDERS_NOTICE});
  update notifications set live_until = coalesce(chase_until, (select ends_at from jobs where id = notifications.job_id))
    where ${HOLDERS_NOTICE};
  update notifications set seen = '{}' where ${HOLDERS_NOTICE} and opened_at is null and (read = 0 or chase_until is not null);
  create unique index notifications_one_notice on notifications ((coalesce(run_id, job_id)), user_id) where seen is not null`;

// What a device was owed becomes what it has not received: all after owed_after that has no receipt.
const RECEIPTS = (keyed) => `
  alter table devices add column owed_after text not null default '';
  create table receipts (
    notification_id text not null references notifications on delete cascade, device_id text not null,
    primary key (notification_id, device_id)
  ) ${keyed};

  create index deliveries_by_device on deliveries (device_id, notification_id);
  update devices set owed_after = coalesce((
    select max(n.id) from notifications n where n.user_id = devices.user_id
      and n.id < coalesce((select min(notification_id) from deliveries where device_id = devices.id), 'g')
  ), '');
  insert into receipts select n.id, d.id from devices d join notifications n on n.user_id = d.user_id and n.id > d.owed_after
    where not exists (select 1 from deliveries owed where owed.notification_id = n.id and owed.device_id = d.id);
  drop table deliveries`;

// With no statistics, SQLite cannot use the index by user, and would read every notification for each look-up above.
const SCAFFOLDING = `
  create index scaffolding_user on notifications (user_id, id);
  create index scaffolding_job on notifications (user_id, job_id, id)`;
const NO_SCAFFOLDING = 'drop index scaffolding_user; drop index scaffolding_job';

async function scheduleComingJobs(db) {
  const now = new Date().toISOString();
  const { rows } = await sql`select id, status, starts_at, ends_at from jobs where ends_at > ${now}`.execute(db);
  for (const { id, status, starts_at, ends_at } of rows) {
    const due = {
      open: { 'job-unfilled': minutesAfter(starts_at, -45), 'job-ends': ends_at },
      assigned: { 'timesheet-reminder': ends_at },
    };
    for (const [kind, run_at] of Object.entries(due[status] ?? {})) {
      await db.insertInto('due_work').values({ kind, key: id, run_at }).execute();
    }
  }
}

export async function addBookings(db, { name, keyedTable }) {
  // The statistics that 0001-tables databases hold were not measured.
  if (name === 'sqlite') await runStatements(db, 'drop table if exists sqlite_stat1');
  const groups = [JOBS, NOTIFICATIONS, RECEIPTS(keyedTable), BOOKINGS, BARRED(keyedTable), DUE_WORK(keyedTable)];
  await runStatements(db, [SCAFFOLDING, ...groups, NO_SCAFFOLDING].join(';'));
  await scheduleComingJobs(db);
}
