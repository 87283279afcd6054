import { sql } from 'kysely';

// What SQLite's planner is told about the data: the shape of an agency of 10,000 teachers, whatever the real size.
// Measured statistics go stale as a new database grows, take seconds to gather, and make SQLite plan a query again
// for each new set of values. These give every database the plans that the benchmark ran.
//
// For each index: its rows, then the rows that share its first column, its first two, and so on. A table's own name
// stands for its primary key.
const SHAPE = {
  users: { users: '10000 1', users_coordinators: '5 1' },
  applications: { applications_queue: '10000 2000 1 1 1', applications_sent: '10000 1 1 1 1' },
  schools: { schools_name: '2000 1 1', schools_place: '2000 1 1 1' },
  teacher_profiles: { teacher_profiles: '10000 1' },
  teacher_lessons: { teacher_lessons: '90000 9 5 1', teacher_lessons_lesson: '90000 4000 500 1' },
  preferred_areas: { preferred_areas: '8000 2 1' },
  favourite_schools: { favourite_schools: '20000 3 1' },
  availability: { availability: '900000 10000 1', availability_user: '900000 90 1' },
  travel_estimates: { travel_estimates: '500000 50 1 1', travel_estimates_school: '500000 250' },
  jobs: {
    jobs_end: '35000 50 1 1',
    jobs_school: '5000 3',
    jobs_holder: '30000 4 1',
    jobs_open: '5000 200 30 2 2 2 1 1 1 1 1',
  },
  job_responses: { job_responses: '60000 2 1', job_responses_user: '60000 6 4' },
  timesheets: { timesheets_queue: '30000 10000 2 1', timesheets_sent: '30000 2 1', timesheets_user: '30000 4' },
  notifications: {
    notifications: '500000 1',
    notifications_one_match: '500000 15 1',
    notifications_user: '500000 250000 50 1 1',
    notifications_chase: '100 1',
  },
  devices: { devices: '10000 1', devices_user: '10000 1 1', devices_session: '10000 1' },
  deliveries: { deliveries: '20000 1 1', deliveries_device: '20000 10000 2' },
};

const ROWS = Object.entries(SHAPE).flatMap(([tbl, indexes]) =>
  Object.entries(indexes).map(([idx, stat]) => ({ tbl, idx, stat })),
);

export const fixStatistics = (db) =>
  db.transaction().execute(async (trx) => {
    // This makes the statistics tables if there are none, and has the planner read them.
    const load = () => sql`analyze sqlite_schema`.execute(trx);
    await load();
    for (const table of ['sqlite_stat1', 'sqlite_stat4']) await trx.deleteFrom(table).execute();
    await trx.insertInto('sqlite_stat1').values(ROWS).execute();
    await load();
  });
