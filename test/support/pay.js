import { parse } from 'csv-parse/sync';
import { TIMES } from './story.js';

/** The usual agency's Monday to Sunday. */
export const WEEK = 'from=2027-01-11&to=2027-01-17';

/** A teacher who is free on these dates. */
export const teacherFor = (agency, dates, legal_name = 'Sample Teacher') =>
  agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])), application: { legal_name } });

/** Posts a job, which `teacher` accepts. */
export async function bookDay(agency, teacher, details) {
  const job = await agency.job(details);
  await teacher.post(`/jobs/${job.id}/accept`);
  return job;
}

export const claim = (teacher, job, changes) => teacher.post('/timesheets', { job_id: job.id, ...TIMES, ...changes });

export const decide = (coordinator, { id, version }, status, note) =>
  coordinator.send('POST', `/coordinator/timesheets/${id}/decision`, { status, note, version });

export const readCsv = (bytes) => parse(bytes, { bom: true, columns: true });

export const download = async (agency, range = WEEK) =>
  readCsv(await agency.coordinator.get(`/coordinator/timesheets.csv?${range}`));

export const RUNS = '/coordinator/pay-runs';

export const toPay = (coordinator, query = '') => coordinator.get(`${RUNS}/next${query}`);

export const closeRun = async (coordinator, answers) =>
  coordinator.post(RUNS, { version: (await toPay(coordinator)).version, ...answers });

export const fileOf = async (coordinator, { id }, by = 'day') =>
  readCsv(await coordinator.get(`${RUNS}/${id}.csv?by=${by}`));

/** A teacher who has worked the last `count` days, and their jobs, earliest first. */
export async function workedDays(agency, count, name) {
  const teacher = await teacherFor(agency, [], name);
  const jobs = [];
  for (let ago = count; ago > 0; ago--)
    jobs.push(await agency.job({ date: agency.day(-ago), book_user_id: teacher.id }));
  return { teacher, jobs };
}

/** The same, with their `sheets` approved at 6.5 hours each. */
export async function approvedDays(agency, count, name) {
  const { teacher, jobs } = await workedDays(agency, count, name);
  const sheets = [];
  for (const job of jobs) sheets.push((await decide(agency.coordinator, await claim(teacher, job), 'approved')).body);
  return { teacher, jobs, sheets };
}

/** Takes a timesheet back, has its teacher change it, and approves it again. */
export async function correct({ coordinator }, teacher, { id }, changes) {
  await decide(coordinator, { id }, 'queried', 'Check this');
  await decide(coordinator, await teacher.put(`/timesheets/${id}`, { ...TIMES, ...changes }), 'approved');
}
