import { runStatements } from '../statements.js';

const TABLES = `
  create table outbox (
    id text primary key, kind text not null, user_id text references users on delete cascade, details text not null,
    priority integer not null, place integer not null, queued_at text not null,
    begun integer not null default 0, attempts integer not null default 0, retry_at text
  );
  create index outbox_order on outbox (priority, place, queued_at, id);
  create index outbox_user on outbox (user_id);

  create table mail_server (
    id integer primary key, sender text, free_at text not null, state text, failing_since text, reason text
  );

  alter table users add column mail_refusal text;
  alter table bookings add column emailed_at text`;

const IS_MAIL = `kind in ('mail_alerts', 'mail_test', 'mail_confirm', 'mail_reset')`;

const MOVE_QUEUED_MAIL = `
  insert into outbox (id, kind, user_id, details, priority, place, queued_at, begun)
    select key, kind, user_id, details, case when kind = 'mail_alerts' then 2 + priority else 0 end, 0,
      coalesce(failing_since, run_at), begun
    from due_work where ${IS_MAIL};
  delete from due_work where ${IS_MAIL};
  drop index due_work_failing;
  alter table due_work drop column priority;
  alter table due_work drop column begun;
  alter table due_work drop column failing_since;
  alter table due_work drop column failure`;

export async function addOutbox(db) {
  await runStatements(db, [TABLES, MOVE_QUEUED_MAIL].join(';'));
}
