import { sql } from 'kysely';

// Both engines get the same three column types, so rows read alike from either and can be copied between them.
// Ids, dates, times and instants are text; true and false are 1 and 0.

const OWNER = 'user_id text not null references users on delete cascade';
const ACCOUNTS = (keyed) => `
  create table users (
    id text primary key, auth_id text not null, role text not null, email text not null unique,
    password_hash text not null, phone text, push_enabled integer not null default 1, created_at text not null
  ) ${keyed};
  create index users_coordinators on users (id) where role = 'coordinator';

  create table sessions (id text primary key, ${OWNER}, expires_at text not null) ${keyed};
  create index sessions_user on sessions (user_id);

  create table tokens (
    access_hash text primary key, refresh_hash text unique,
    session_id text not null references sessions on delete cascade,
    expires_at text not null, used integer not null
  ) ${keyed};
  create index tokens_session on tokens (session_id);

  create table sign_in_codes (
    code_hash text primary key, ${OWNER}, redirect_uri text not null, challenge text not null, expires_at text not null
  );
  create table password_links (
    token_hash text primary key, user_id text references users on delete cascade, expires_at text not null
  );
  create table attempts (key_hash text primary key, tries integer not null, expires_at text not null) ${keyed};

  create table applications (
    id text primary key, ${OWNER} unique, legal_name text, search_name text, postcode text, address text,
    subjects text not null, qualification text, status text not null, coordinator_note text,
    decided_by text references users on delete set null, version integer not null,
    submitted_at text, updated_at text not null
  );
  create index applications_queue on applications (status, submitted_at, id, search_name);
  create index applications_sent on applications (submitted_at, id, status, search_name);
  create index applications_decider on applications (decided_by);

  create table application_steps (
    application_id text not null references applications on delete cascade, position integer not null,
    status text not null, note text, at text not null, primary key (application_id, position)
  ) ${keyed};

  create table documents (
    id text primary key, application_id text not null references applications on delete cascade, kind text not null,
    name text not null, file_path text not null, size_bytes integer not null, uploaded_at text not null
  );
  create index documents_application on documents (application_id)`;

const SCHOOLS = (keyed) => `
  create table schools (
    id text primary key, name text not null, search_name text not null, type text not null, address text not null,
    lat double precision not null, lng double precision not null, procedures text
  );
  create unique index schools_place on schools (id, lat, lng);
  create index schools_name on schools (search_name, id);

  create table school_contacts (
    id text primary key, school_id text not null references schools, role text not null, phone text, email text
  ) ${keyed};
  create index school_contacts_school on school_contacts (school_id);

  create table school_photos (
    id text primary key, school_id text not null references schools, file_path text not null
  ) ${keyed};
  create index school_photos_school on school_photos (school_id)`;

// teacher_lessons has a row for each of a teacher's subjects in each of their year groups.
const TEACHERS = (keyed) => `
  create table teacher_profiles (
    ${OWNER} primary key, max_travel_min integer not null, transport_mode text not null,
    home_label text, home_lat double precision not null, home_lng double precision not null,
    catchment_km double precision not null default 2000
  ) ${keyed};

  create table teacher_lessons (
    ${OWNER}, subject text not null, year_group integer not null, primary key (user_id, subject, year_group)
  ) ${keyed};
  create index teacher_lessons_lesson on teacher_lessons (subject, year_group, user_id);

  create table preferred_areas (
    ${OWNER}, id text not null, label text not null, lat double precision not null, lng double precision not null,
    radius_km integer not null, primary key (user_id, id)
  ) ${keyed};

  create table favourite_schools (
    ${OWNER}, school_id text not null references schools, primary key (user_id, school_id)
  ) ${keyed};

  create table availability (date text not null, ${OWNER}, slot text not null, primary key (date, user_id)) ${keyed};
  create index availability_user on availability (user_id, date);

  create table travel_estimates (
    ${OWNER}, school_id text not null references schools, mode text not null, minutes integer,
    computed_at text not null, primary key (user_id, school_id, mode)
  ) ${keyed};
  create index travel_estimates_school on travel_estimates (school_id)`;

const JOBS = (keyed) => `
  create table jobs (
    id text primary key, school_id text not null references schools, subject text not null,
    year_group integer not null, date text not null, start_time text not null, end_time text not null,
    slot text not null, starts_at text not null, ends_at text not null, lesson_plan_path text, notes text,
    status text not null, assigned_to text references users on delete set null,
    created_by text references users on delete set null, idempotency_key text, version integer not null,
    unique (created_by, idempotency_key)
  );
  create index jobs_open on jobs (subject, year_group, ends_at, date, slot, school_id, id, start_time, starts_at, status)
    where status = 'open';
  create index jobs_holder on jobs (assigned_to, ends_at) where assigned_to is not null;
  create index jobs_end on jobs (ends_at, id, status);
  create index jobs_school on jobs (school_id) where status = 'open';

  create table job_responses (
    job_id text not null references jobs, ${OWNER}, response text not null, reason text, at text not null,
    primary key (job_id, user_id)
  ) ${keyed};
  create index job_responses_user on job_responses (user_id, response);

  create table timesheets (
    id text primary key, job_id text not null unique references jobs,
    user_id text references users on delete set null, actual_start text not null, actual_end text not null,
    break_min integer not null, hours double precision not null, note text, status text not null,
    coordinator_note text, version integer not null, submitted_at text not null
  );
  create index timesheets_queue on timesheets (status, submitted_at, id);
  create index timesheets_sent on timesheets (submitted_at, id);
  create index timesheets_user on timesheets (user_id);

  create table feedback (
    id text primary key, job_id text not null unique references jobs, ${OWNER}, rating integer not null, comment text
  );
  create index feedback_user on feedback (user_id)`;

// sqlite-upkeep.js explains `filed`.
const PUSH = (keyed, byOwner) => `
  create table notifications (
    id text primary key, ${OWNER}, job_id text references jobs, kind text not null, title text, body text,
    sent_at text not null, read integer not null default 0, delivered_at text, opened_at text, chase_until text,
    filed integer not null default 0
  ) ${keyed};
  create unique index notifications_one_match on notifications (job_id, user_id) where kind = 'match';
  create index notifications_user on notifications (${byOwner('user_id')}, id, read);
  create index notifications_chase on notifications (chase_until) where chase_until is not null;

  create table devices (
    id text primary key, ${OWNER}, session_id text not null references sessions on delete cascade,
    platform text not null
  ) ${keyed};
  create index devices_user on devices (user_id, id);
  create index devices_session on devices (session_id);

  create table deliveries (
    notification_id text not null references notifications on delete cascade,
    device_id text not null references devices on delete cascade, filed integer not null default 0,
    primary key (notification_id, device_id)
  ) ${keyed};
  create index deliveries_device on deliveries (${byOwner('device_id')})`;

// An import fills a new generation beside the old one, which stays in use until the new one is finished.
const PLACES = (keyed) => `
  create table postcode_imports (generation integer primary key, postcodes integer, finished_at text);

  create table postcodes (
    generation integer not null, postcode text not null, lat double precision not null, lng double precision not null,
    primary key (generation, postcode)
  ) ${keyed}`;

export async function createTables(db, engine) {
  const byOwner = (column) => (engine.name === 'sqlite' ? `filed, ${column}` : column);
  for (const group of [ACCOUNTS, SCHOOLS, TEACHERS, JOBS, PUSH, PLACES]) {
    for (const statement of group(engine.keyedTable, byOwner).split(';')) await sql.raw(statement).execute(db);
  }
}
