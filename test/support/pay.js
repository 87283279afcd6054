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
