import { sql } from 'kysely';
import { v7 } from 'uuid';
import { runStatements } from '../statements.js';

const BATCH_ROWS = 1000;
const DAY_MS = 86_400_000;

const TABLES = (keyed) => `
  drop index notifications_one_match;
  drop index notifications_user;
  alter table notifications add column part_of text;
  alter table notifications add column owed_until text;
  create table notice_days (
    job_id text not null references jobs, user_id text not null,
    notification_id text not null references notifications on delete cascade, position integer not null,
    knew text not null, heard integer not null, live_until text not null, chase_until text,
    primary key (job_id, user_id)
  ) ${keyed};
  create index notice_days_notice on notice_days (notification_id);
  create index notice_days_chase on notice_days (chase_until) where chase_until is not null;
  create index devices_start on devices (owed_after)`;

/** The days of an unseen notice. One from 0.1.0 did not keep how its job had been. */
function daysOf({ id, user_id, job_id, seen, live_until, chase_until }) {
  const lead = { id: job_id, state: 'held', ends_at: live_until };
  return Object.values({ [job_id]: lead, ...JSON.parse(seen) }).map(({ heard, ...knew }, position) => ({
    ...{ job_id: knew.id, user_id, notification_id: id, position, knew: JSON.stringify(knew) },
    ...{ heard: Number(Boolean(heard)), live_until: knew.ends_at, chase_until },
  }));
}

async function listNoticeDays(db) {
  const { rows } = await sql`select * from notifications where seen is not null`.execute(db);
  const days = rows.flatMap(daysOf);
  for (let start = 0; start < days.length; start += BATCH_ROWS) {
    const insert = db.insertInto('notice_days').values(days.slice(start, start + BATCH_ROWS));
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

// A day lasts until the later of its old end and its new one. One that was taken away after its start lasts for ever.
const NOTICES = `
  update notice_days set live_until = (
    select case when j.starts_at <= n.sent_at and coalesce(j.assigned_to, '') <> n.user_id then '9'
      when j.ends_at > notice_days.live_until then j.ends_at else notice_days.live_until end
    from jobs j, notifications n where j.id = notice_days.job_id and n.id = notice_days.notification_id);
  update notice_days set chase_until = live_until where chase_until > live_until;
  update notifications set live_until = '9' where id in (select notification_id from notice_days where live_until = '9');
  drop index notifications_one_notice;
  drop index notifications_chase;
  alter table notifications drop column seen;
  alter table notifications drop column chase_until`;

/** A device that registered while the clock was ahead has been owed nothing since. The clock may be behind now, too. */
async function unsilenceDevices(db) {
  const { rows } = await sql`select min(created_at) as founded from users`.execute(db);
  const now = Math.max(Date.now(), new Date(rows[0].founded).getTime());
  await sql`update devices set owed_after = '' where owed_after > ${v7({ msecs: now + DAY_MS })}`.execute(db);
}

// An alert to a run that was then split has told its teacher of each of the separate days. push/filing.js explains `filed`.
// PostgreSQL may not use an index on updated rows in the transaction that made it, so the covers' ends are listed first.
const ALERTS = (byOwner) => `
  create temporary table cover_ends (cover_id text primary key, ends_at text);
  insert into cover_ends select cover_id, max(ends_at) from jobs group by cover_id;
  alter table notifications rename column run_id to offer_id;
  update notifications set
    offer_id = case when kind = 'match' then coalesce(offer_id, job_id) end,
    owed_until = case when read = 0 and (
        select 1 from devices d where d.user_id = notifications.user_id and d.owed_after < notifications.id
          and (select 1 from receipts r where r.notification_id = notifications.id and r.device_id = d.id) is null
        limit 1) = 1
      then case when kind <> 'match' then coalesce(live_until, '9') else (
        select c.ends_at from cover_ends c where c.cover_id = (select cover_id from jobs where id = notifications.job_id)) end end;
  drop table cover_ends;
  create unique index notifications_one_alert on notifications (offer_id, user_id) where offer_id is not null;

  insert into notifications (id, user_id, job_id, offer_id, kind, sent_at, read, filed, part_of)
  select n.id || '-' || j.id, n.user_id, j.id, j.offer_id, 'match', n.sent_at, 1, 1, n.id
  from jobs j join notifications n on n.offer_id = j.series_id where j.series_id <> j.offer_id on conflict do nothing;

  create index notifications_parts on notifications (part_of) where part_of is not null;
  create index notifications_user on notifications (${byOwner}, owed_until);
  delete from receipts where (select owed_until from notifications where id = receipts.notification_id) is null`;

// Covers and offers have taken their place.
const RUNS = `
  drop index jobs_run;
  drop index jobs_series;
  alter table jobs drop column run_id;
  alter table jobs drop column series_id`;

export async function wordNoticesWhenRead(db, { name, keyedTable }) {
  await runStatements(db, TABLES(keyedTable));
  await listNoticeDays(db);
  await runStatements(db, NOTICES);
  await unsilenceDevices(db);
  await runStatements(db, ALERTS(name === 'sqlite' ? 'filed, user_id' : 'user_id'));
  await runStatements(db, RUNS);
  // No job is ever deleted, and PostgreSQL would look the same one up again for each of its alerts.
  if (name === 'postgres')
    await runStatements(db, 'alter table notifications drop constraint notifications_job_id_fkey');
}
