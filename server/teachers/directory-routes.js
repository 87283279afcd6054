import { JOB_SLOTS } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { newTeacherForm, teacherDetailsForm } from '../../rules/forms.js';
import { endAfter, subject, yearGroup } from '../../rules/forms/shared.js';
import { LIMITS } from '../../rules/limits.js';
import { TEACHER_GROUPS } from '../../rules/profiles.js';
import { checked, invalid } from '../errors.js';
import { allow } from '../http/access.js';
import { flag, listOf, maybe, number, pageOf, record, text, whole } from '../http/replies.js';
import { keyOf, listQuery } from '../http/validation.js';
import { JOB_IN_BRIEF, REASON } from '../matching/shapes.js';
import { changeDetails } from '../roster/standing.js';
import { listTeachers } from './directory.js';
import { readTeacher } from './directory-page.js';
import { addTeacher } from './on-behalf.js';

const DRAFT = field.record({
  school_id: field.id().required('Choose a school'),
  subject: subject().required('Choose a subject'),
  year_group: yearGroup().required('Choose a year group'),
  last_year_group: field.optional(yearGroup()),
  dates: field.list(field.date(), LIMITS.runDays).required('Choose a date'),
  slot: field.choice(JOB_SLOTS).required('Choose a slot'),
  start_time: field.time(),
  end_time: endAfter('start_time'),
});

const FILTERS = listQuery({
  user_id: field.optional(field.id()),
  search: field.text(),
  date: field.optional(field.date()),
  free: field.flag(),
  signed_out: field.flag(),
  job_id: field.optional(field.id()),
  ...Object.fromEntries(Object.keys(DRAFT.fields).map((name) => [name, field.longText()])),
  subject: field.optional(subject()),
  show: field.optional(field.choice(TEACHER_GROUPS)),
});

function jobIn(query) {
  if (query.job_id) return { job_id: query.job_id };
  return query.school_id && checked(DRAFT, { ...query, dates: (query.dates ?? query.date)?.split(',') });
}

const CONTACT = {
  user_id: text,
  name: maybe(text),
  phone: maybe(text),
  email: text,
  alerts: record({ push_enabled: flag, platforms: listOf(text), email: flag }),
  mail_refusal: maybe(text),
  joined: flag,
  invited_at: maybe(text),
  lacks: listOf(text),
  paused_at: maybe(text),
  withdrawn_at: maybe(text),
  cleared_until: maybe(text),
};

const LISTED = record({
  ...CONTACT,
  slot: maybe(text),
  booked: flag,
  free: maybe(text),
  travel_min: maybe(whole),
  misfits: listOf(text),
  reasons: listOf(REASON),
});

const BOOKING = record({ ...JOB_IN_BRIEF, school_name: text, unsound: maybe(REASON) });

export const TEACHER = record({
  ...CONTACT,
  revision: whole,
  application_id: maybe(text),
  application_status: maybe(text),
  version: maybe(whole),
  paused_by_name: maybe(text),
  status: text,
  has_profile: flag,
  qualification: maybe(text),
  subjects: listOf(text),
  year_groups: listOf(whole),
  home_label: maybe(text),
  home_lat: maybe(number),
  home_lng: maybe(number),
  preferred_areas: listOf(record({ label: text, radius_km: whole })),
  transport_mode: maybe(text),
  max_travel_min: maybe(whole),
  availability: listOf(record({ date: text, slot: text })),
  bookings: listOf(BOOKING),
  worked: listOf(BOOKING),
  barred_from: listOf(record({ id: text, name: text })),
});

export function directoryRoutes(app, ctx) {
  app.get(
    '/coordinator/teachers',
    allow('coordinator', 'Teachers by name or, given job_id or a new job’s fields, best fit first', {
      querystring: FILTERS,
      reply: pageOf(LISTED),
    }),
    ({ query }) => {
      if (query.free && !query.date) throw invalid({ date: 'Choose a date' });
      return listTeachers(ctx, { ...query, job: jobIn(query) });
    },
  );

  app.get(
    '/coordinator/teachers/:id',
    allow('coordinator', 'A teacher, or a former one', { reply: TEACHER }),
    ({ params }) => readTeacher(ctx, params.id),
  );

  app.post(
    '/coordinator/teachers',
    allow('coordinator', 'Add a teacher, with any part of a profile. Takes an Idempotency-Key header', {
      body: newTeacherForm,
      reply: record({ user_id: text }),
    }),
    async (request, reply) => {
      const user_id = await ctx.write((tx) => addTeacher(tx, request.user.id, request.body, keyOf(request)));
      return reply.code(201).send({ user_id });
    },
  );

  app.patch(
    '/coordinator/teachers/:id',
    allow('coordinator', 'Change a teacher’s name or phone number', { body: teacherDetailsForm, reply: TEACHER }),
    async ({ params, body }) => {
      await ctx.write((tx) => changeDetails(tx, params.id, body));
      return readTeacher(ctx, params.id);
    },
  );
}
