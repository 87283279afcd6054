// Which times each slot of a job can have.

export const WORKING_DAY = { from: '06:00', to: '22:00' };

const FITS = {
  full: () => true,
  am: ({ start_time, end_time }) => start_time < '12:00' && end_time <= '13:30',
  pm: ({ start_time }) => start_time >= '11:30',
};

export const fitsSlot = (job) => FITS[job.slot](job);

/** The job's own slot if its times fit that, and otherwise the shortest that they do fit. */
export const slotFor = (job) => [job.slot, 'am', 'pm', 'full'].find((slot) => FITS[slot]?.(job));
