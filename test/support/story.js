import sharp from 'sharp';
import { multipart } from './client.js';
import { NEWPORT, PDF } from './people.js';

export const TIMES = { actual_start: '08:30', actual_end: '15:30', break_min: 30 };

export const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .png()
  .toBuffer();

/** As a phone held on its side takes it: 30 by 20 pixels, to be turned upright, with where it was taken. */
export const photographOf = (format) =>
  sharp({ create: { width: 30, height: 20, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 35/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toFormat(format)
    .toBuffer();

/**
 * Gives an agency one of everything. Its teacher has worked a job, whose timesheet was queried, holds another, rejected
 * a third and is offered a fourth. `details` are as for `agency.teacher`. Leaves the clock on the evening of `day(1)`.
 */
export async function playStory(agency, details) {
  const { coordinator, day } = agency;
  const { id } = await agency.school({ contacts: [{ role: 'Office', phone: '01632 960001' }] });
  const school = await coordinator.post(`/coordinator/schools/${id}/photos`, multipart(PICTURE));
  const teacher = await agency.teacher({
    days: { [day(1)]: 'full', [day(2)]: 'full', [day(3)]: 'full' },
    preferred_areas: [{ label: 'Newport', ...NEWPORT, radius_km: 10 }],
    favourite_school_ids: [id],
    ...details,
  });
  await teacher.post('/me/push', { device_id: 'story-phone', platform: 'ios' });

  const jobs = [];
  for (const offset of [1, 2, 3, 3]) jobs.push(await agency.job({ date: day(offset), school_id: id }));
  const [worked, held, rejected, offered] = jobs;
  await coordinator.post(`/coordinator/jobs/${held.id}/lesson-plan`, multipart(PDF));
  const linkTo = async (job) =>
    (await coordinator.post(`/coordinator/jobs/${job.id}/offer-link`, { user_id: teacher.id })).url.split('/').pop();
  const secrets = { held: await linkTo(held), offered: await linkTo(offered) };
  for (const job of [worked, held]) await teacher.post(`/jobs/${job.id}/accept`);
  const words = `From ${teacher.application.legal_name}`;
  await teacher.post(`/jobs/${rejected.id}/reject`, { reason: words });

  agency.setClock(day(1), '18:00');
  const timesheet = await teacher.post('/timesheets', { job_id: worked.id, ...TIMES, note: words });
  await teacher.post('/feedback', { job_id: worked.id, rating: 4, comment: words });
  const note = `Ring me, ${teacher.application.legal_name}`;
  await coordinator.post(`/coordinator/timesheets/${timesheet.id}/decision`, { status: 'queried', note });

  const [notification] = await teacher.list('/notifications');
  const ids = {
    applications: teacher.application.id,
    documents: teacher.application.documents[0].id,
    favourites: id,
    jobs: held.id,
    notifications: notification.id,
    photos: school.photos[0].split('/').pop(),
    schools: id,
    teachers: teacher.id,
    timesheets: timesheet.id,
    unopened: notification.id,
  };
  /** A route's address, with the id of this story's record of the kind that it names. */
  const pathOf = (url) =>
    url
      .replace(':id/timesheet', `${worked.id}/timesheet`)
      .replace(/\b(\w+)\/:id/, (match, kind) => `${kind}/${ids[kind]}`)
      .replace(':user_id', teacher.id)
      .replace(':picture', 'taking-a-job.png')
      .replace(':secret/', `${secrets.held}/`)
      .replace(':secret', secrets.offered);
  // The clock has moved, and work that fell due would otherwise change the data under a test.
  await agency.worker.catchUp();
  return { teacher, school, worked, held, offered, timesheet, pathOf };
}
