import { JOB } from './shapes.js';

const { id, subject, year_group, last_year_group, date, start_time, end_time } = JOB;

/** The fields of a job that word a line about it. */
export const JOB_IN_BRIEF = { id, subject, year_group, last_year_group, date, start_time, end_time };
