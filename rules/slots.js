// Which times each slot of a job can have.

export const WORKING_DAY = { from: '06:00', to: '22:00' };

const FITS = {
  full: () => true,
  am: ({ start_time, end_time }) => start_time < '12:00' && end_time <= '13:30',
  pm: ({ start_time }) => start_time >= '11:30',
};

export const fitsSlot = (job) => FITS[job.slot](job);

const MISFITS = {
  am: 'An AM job starts before 12:00 and ends by 13:30. Choose PM or Full day',
  pm: 'A PM job starts at 11:30 or later. Choose AM or Full day',
};

/** What is wrong with a job's times, by field, or undefined. */
export function timeFaults(job) {
  const { from, to } = WORKING_DAY;
  if (job.start_time < from) return { start_time: `A job starts at ${from} or later` };
  if (job.end_time > to) return { end_time: `A job ends by ${to}` };
  if (job.end_time <= job.start_time) return { end_time: 'The end must be later than the start' };
  return fitsSlot(job) ? undefined : { slot: MISFITS[job.slot] };
}

/** The job's own slot if its times fit that, and otherwise the shortest that they do fit. */
export const slotFor = (job) => [job.slot, 'am', 'pm', 'full'].find((slot) => FITS[slot]?.(job));
