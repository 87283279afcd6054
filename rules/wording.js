import { TRANSPORT_MODES, YEAR_GROUPS } from './catalogue.js';
import { formatDate } from './time.js';

// How a job is described, in alerts and on screens alike.

export const lessonOf = (job) => `${job.subject}, ${YEAR_GROUPS[job.year_group]}`;
export const whenOf = (job) => `${formatDate(job.date)} ${job.start_time}–${job.end_time}`;
export const headlineOf = (job) => `${lessonOf(job)} · ${whenOf(job)}`;

export const minutesOf = (minutes, estimated) => `${estimated ? 'about ' : ''}${minutes} min`;

export const travelOf = (job) =>
  `${minutesOf(job.travel_min, job.travel_estimated)} ${TRANSPORT_MODES[job.travel_mode].toLowerCase()}`;

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
