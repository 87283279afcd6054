import { startAgency } from './agency.js';

export const marks = (dates, slot = 'full') => Object.fromEntries(dates.map((date) => [date, slot]));

/**
 * An agency with some days in mind, by default Tuesday to Friday. `free` makes a teacher who has marked all of them, or
 * these, and `named` one with a name.
 */
export async function startWeek(t, offsets = [1, 2, 3, 4]) {
  const agency = await startAgency(t);
  const dates = offsets.map(agency.day);
  const free = (days = dates, profile) => agency.teacher({ days: marks(days), ...profile });
  const read = ({ id }) => agency.coordinator.get(`/jobs/${id}`);
  const teacherPath = (teacher, part) => `/coordinator/teachers/${teacher.id}/${part}`;
  const barPath = (teacher) => `/coordinator/schools/${agency.usualSchool.id}/barred/${teacher.id}`;
  return {
    ...agency,
    dates,
    free,
    read,
    named: (legal_name, days) => free(days, { application: { legal_name } }),
    run: (details) => agency.job({ date: undefined, dates, ...details }),
    holders: async (run) => (await Promise.all(run.days.map(read))).map((day) => day.assigned_to),
    bar: (teacher, on = true) => agency.coordinator[on ? 'put' : 'delete'](barPath(teacher)),
    pause: (teacher, on = true) => agency.coordinator[on ? 'put' : 'delete'](teacherPath(teacher, 'paused')),
    clear: (teacher, cleared_until) => agency.coordinator.put(teacherPath(teacher, 'checks'), { cleared_until }),
  };
}
