import { runStatements } from '../statements.js';

const NAMES = `
  alter table users add column name text;
  alter table users add column search_name text not null default '';
  update users set name = a.legal_name, search_name = coalesce(a.search_name, '')
    from applications a where a.user_id = users.id;
  create index users_name on users (role, search_name, id)`;

/** Gives each person the name that was on their application. */
export const addNames = (db) => runStatements(db, NAMES);
