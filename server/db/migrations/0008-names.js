import { runStatements } from '../statements.js';

const NAMES = `
  alter table users add column name text;
  alter table users add column search_name text not null default '';
  update users set name = a.legal_name, search_name = coalesce(a.search_name, '')
    from applications a where a.user_id = users.id;
  create index users_name on users (role, search_name, id);

  update applications set legal_name = nullif(draft_name, '') where draft_name is not null;
  drop index applications_name;
  drop index applications_queue;
  drop index applications_sent;
  alter table applications drop column draft_name;
  alter table applications drop column search_name;
  create index applications_queue on applications (status, submitted_at, id);
  create index applications_sent on applications (submitted_at, id, status)`;

/** Gives each person the name that was on their application, where `legal_name` is now only what they typed. */
export const addNames = (db) => runStatements(db, NAMES);
