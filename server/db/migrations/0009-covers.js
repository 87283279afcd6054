import { runStatements } from '../statements.js';

// Days that were posted together have one series_id, and a single job has none. Each such posting either began a cover
// or replaced days of one other posting, so following those links down from the first finds all of a cover.
const COVERS = `
  alter table jobs add column cover_id text not null default '';
  alter table jobs add column offer_id text not null default '';
  alter table jobs add column planned_end text;
  update jobs set cover_id = coalesce(series_id, id), offer_id = coalesce(run_id, id);

  create table replacements (posting text primary key, original text not null);
  insert into replacements select fresh.cover_id, min(j.cover_id) from jobs j join jobs fresh on fresh.id = j.replaced_by
    group by fresh.cover_id;
  create index replacements_original on replacements (original);
  create index jobs_cover on jobs (cover_id);

  with recursive chain (posting, cover_id) as (
    select posting, original from replacements r where not exists (select 1 from replacements where posting = r.original)
    union all select r.posting, chain.cover_id from chain join replacements r on r.original = chain.posting
  ) update jobs set cover_id = chain.cover_id from chain where jobs.cover_id = chain.posting;
  drop table replacements;

  create index jobs_offer on jobs (offer_id, date, status, ends_at, slot, id);
  create index jobs_worked on jobs (school_id, ends_at) where assigned_to is not null`;

// A no to any day of a run on offer counted for all of it, and is now stored for each. `days` is how many it was to.
const RESPONSES = `
  insert into job_responses (job_id, user_id, response, reason, at)
  select d.id, said.user_id, said.response, said.reason, said.at from (
    select j.offer_id, r.user_id, max(r.response) as response, max(r.reason) as reason, min(r.at) as at
    from jobs j join job_responses r on r.job_id = j.id
    where j.status = 'open' and j.offer_id <> j.id and r.response <> 'accepted' group by j.offer_id, r.user_id
  ) as said join jobs d on d.offer_id = said.offer_id where d.status = 'open'
  on conflict (job_id, user_id) do update set response = excluded.response where job_responses.response = 'accepted';

  alter table job_responses add column days integer not null default 1;
  update job_responses set days = run.days from (
    select r.job_id, r.user_id, count(*) over (partition by j.offer_id, r.user_id) as days
    from job_responses r join jobs j on j.id = r.job_id where r.response = 'rejected' and j.offer_id <> j.id
  ) as run where run.job_id = job_responses.job_id and run.user_id = job_responses.user_id`;

// A mark is overruled when a coordinator books the teacher in spite of it.
const MARKS = `
  alter table availability add column overruled integer not null default 0;
  drop index availability_user;
  create index availability_user on availability (user_id, date, slot)`;

const FIRST_REFUSAL = (keyed) => `
  alter table jobs add column first_until text;
  create table asked_first (
    job_id text not null references jobs, user_id text not null references users on delete cascade,
    primary key (job_id, user_id)
  ) ${keyed};
  create index asked_first_user on asked_first (user_id)`;

export const addCovers = (db, { keyedTable }) =>
  runStatements(db, [COVERS, RESPONSES, MARKS, FIRST_REFUSAL(keyedTable)].join(';'));
