/** Why a teacher does not fit a job, by the API's names. */
export const MISFITS = {
  barred: 'On this school’s Do not send list',
  clash: 'Already booked then',
  subject: 'Does not teach this subject',
  year_group: 'Does not teach this year group',
  availability: 'Has not marked this time as free',
  distance: 'Lives too far away',
  rejected: 'Said no to this job, or was taken off it',
};

/** The misfits that a coordinator cannot override. */
export const rulesOut = (misfit) => misfit === 'barred' || misfit === 'clash';
