import { runStatements } from '../statements.js';

const OWNER = 'user_id text not null references users on delete cascade';

const ACCOUNTS = (keyed) => `
  alter table users add column mail_enabled integer not null default 1;
  alter table users add column email_confirmed_at text;
  alter table users add column unsubscribe_key text;
  alter table users add column sign_up_visit text;
  create unique index users_unsubscribe on users (unsubscribe_key) where unsubscribe_key is not null;
  alter table sessions add column in_doubt integer not null default 0;
  alter table password_links add column used integer not null default 0;

  create table email_links (token_hash text primary key, ${OWNER}, expires_at text not null) ${keyed};
  create index email_links_user on email_links (user_id);

  create table offer_links (
    secret_hash text primary key, ${OWNER}, job_id text not null references jobs, expires_at text not null
  ) ${keyed};
  create index offer_links_user on offer_links (user_id)`;

const DUE_WORK = `
  alter table due_work add column user_id text references users on delete cascade;
  alter table due_work add column details text;
  alter table due_work add column priority integer not null default 0;
  alter table due_work add column begun integer not null default 0;
  alter table due_work add column failing_since text;
  alter table due_work add column failure text;
  create index due_work_user on due_work (user_id) where user_id is not null;
  create index due_work_failing on due_work (failing_since) where failing_since is not null`;

export async function addMail(db, { keyedTable }) {
  await runStatements(db, [ACCOUNTS(keyedTable), DUE_WORK].join(';'));
}
