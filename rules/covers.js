export const FIRST_REFUSAL = { teachers: 5, leastMinutes: 5, usualMinutes: 30, mostMinutes: 24 * 60 };

const isOn = (day) => day.status !== 'cancelled';

/** Which days each action has anything to do with. Reopening a cancelled day takes no booking from anyone. */
const CONCERNS = {
  cancel: isOn,
  edit: isOn,
  replace: (day) => day.status === 'assigned' && !day.replaced_by,
  reopen: (day, job) => day.status === (isOn(job) ? 'assigned' : 'cancelled') && !day.replaced_by,
};

/** Of a cover's present `days`, those that "this and later days" adds to `job`, whoever holds them. None has started. */
export const laterDays = (action, job, days, now) =>
  (days ?? []).filter((day) => day.starts_at > job.starts_at && day.starts_at > now && CONCERNS[action](day, job));
