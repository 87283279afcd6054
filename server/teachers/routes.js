import { availabilityForm, partialProfileForm, profileForm } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { flag, listOf, maybe, number, record, text, whole } from '../http/replies.js';
import { roadTimesForTeacher } from '../jobs/road-times.js';
import { refuseIfFormer, teacherRow } from '../roster/standing.js';
import { checkDays, readAvailability, saveAvailability } from './availability.js';
import { setFavourite } from './favourites.js';
import { saveAvailabilityFor, saveProfileFor } from './on-behalf.js';
import { readProfile, saveProfile } from './profile.js';

const PROFILE = record({
  user_id: text,
  revision: whole,
  subjects: listOf(text),
  year_groups: listOf(whole),
  max_travel_min: whole,
  transport_mode: text,
  home_label: maybe(text),
  home_lat: maybe(number),
  home_lng: maybe(number),
  preferred_areas: listOf(record({ id: text, label: text, lat: number, lng: number, radius_km: whole })),
  favourite_school_ids: listOf(text),
  favourite_schools: listOf(record({ id: text, name: text })),
});

const AVAILABILITY = record({
  user_id: text,
  today: text,
  revision: whole,
  days: listOf(record({ date: text, slot: text })),
  booked: listOf(text),
});

/** A profile and a calendar are reached in the same way by their teacher and by a coordinator. */
const EDITORS = [
  {
    role: 'teacher',
    base: '/me',
    whose: (_ctx, { user }) => user.id,
    form: profileForm,
    save: saveProfile,
    mark: saveAvailability,
  },
  {
    role: 'coordinator',
    base: '/coordinator/teachers/:id',
    whose: async (ctx, { params }) => refuseIfFormer(await teacherRow(ctx, params.id)).id,
    form: partialProfileForm,
    save: saveProfileFor,
    mark: saveAvailabilityFor,
  },
];

function editingRoutes(app, ctx, { role, base, whose, form, save, mark }) {
  app.get(
    `${base}/profile`,
    allow(role, 'Preferences, or as much of them as is known', { reply: PROFILE }),
    async (request) => readProfile(ctx, await whose(ctx, request)),
  );

  app.put(`${base}/profile`, allow(role, 'Save preferences', { body: form, reply: PROFILE }), async (request) => {
    const id = await whose(ctx, request);
    await ctx.writeInTurn((tx) => save(tx, id, request.body));
    await roadTimesForTeacher(ctx, id, { alert: 'none' });
    return readProfile(ctx, id);
  });

  app.get(`${base}/availability`, allow(role, 'Marked and booked days', { reply: AVAILABILITY }), async (request) =>
    readAvailability(ctx, await whose(ctx, request)),
  );

  app.put(
    `${base}/availability`,
    allow(role, 'Mark the days named', { body: availabilityForm, reply: AVAILABILITY }),
    async (request) => {
      const id = await whose(ctx, request);
      const { days } = request.body;
      checkDays(ctx, days);
      const dates = days.filter((day) => day.slot !== 'none').map((day) => day.date);
      await roadTimesForTeacher(ctx, id, { alert: 'new', dates });
      // Read in the same turn, so that a crowd of saves holds no connection outside its share.
      return ctx.writeInTurn(async (tx) => {
        await mark(tx, id, request.body);
        return readAvailability(tx, id);
      });
    },
  );
}

export function teacherRoutes(app, ctx) {
  for (const editor of EDITORS) editingRoutes(app, ctx, editor);

  const reply = record({ favourite: flag });
  const favour =
    (favourite) =>
    async ({ user, params }) => {
      await ctx.writeInTurn((tx) => setFavourite(tx, user.id, params.id, favourite));
      return { favourite };
    };
  app.put('/me/favourites/:id', allow('teacher', 'Make a school a favourite', { reply }), favour(true));
  app.delete('/me/favourites/:id', allow('teacher', 'Stop a school being a favourite', { reply }), favour(false));
}
