import { runStatements } from '../statements.js';

const OWNER = 'user_id text not null references users on delete cascade';

// `warned_of` is the cleared-until date that a warning has been given for.
const USERS = `
  alter table users add column revision integer not null default 1;
  alter table users add column idempotency_key text;
  alter table users add column withdrawn_at text;
  alter table users add column paused_at text;
  alter table users add column paused_by text;
  alter table users add column cleared_until text;
  alter table users add column warned_of text;

  update users set withdrawn_at = a.updated_at from applications a
    where a.user_id = users.id and users.role = 'applicant'
      and exists (select 1 from application_steps s where s.application_id = a.id and s.status = 'approved')`;

// Each change to a teacher's checks is a row, and the one with the highest revision holds.
const CHECKS = (keyed) => `
  create table checks (
    ${OWNER}, revision integer not null, cleared_until text, dbs_number text, dates text not null,
    changed_by text references users on delete set null, changed_at text not null, primary key (user_id, revision)
  ) ${keyed};
  create index checks_changer on checks (changed_by)`;

// What is known of a teacher who cannot be matched yet. It gives way to a row of teacher_profiles.
const PARTIAL_PROFILES = (keyed) => `
  create table partial_profiles (
    ${OWNER} primary key, revision integer not null, subjects text not null, year_groups text not null,
    preferred_areas text not null, max_travel_min integer not null, transport_mode text not null,
    home_label text, home_lat double precision, home_lng double precision
  ) ${keyed};

  insert into partial_profiles
    (user_id, revision, subjects, year_groups, preferred_areas, max_travel_min, transport_mode, home_label)
  select u.id, 1, a.subjects, '[]', '[]', 30, 'car', a.postcode from users u join applications a on a.user_id = u.id
  where (u.role = 'teacher' or u.withdrawn_at is not null)
    and not exists (select 1 from teacher_profiles p where p.user_id = u.id)`;

const INVITATIONS = (keyed) => `
  create table invitations (
    token_hash text primary key, ${OWNER}, mailed_to text, idempotency_key text,
    made_by text references users on delete cascade,
    tries integer not null default 0, used integer not null default 0, expires_at text not null
  ) ${keyed};
  create index invitations_user on invitations (user_id);
  alter table password_links add column made_by text references users on delete cascade;
  alter table users add column invited_at text`;

const MARKS = 'alter table availability add column revision integer not null default 1';

export const addTeachersAndChecks = (db, { keyedTable }) =>
  runStatements(
    db,
    [USERS, CHECKS(keyedTable), PARTIAL_PROFILES(keyedTable), INVITATIONS(keyedTable), MARKS].join(';'),
  );
