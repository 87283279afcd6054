import { availabilityForm, profileForm } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { flag, listOf, maybe, number, record, text, whole } from '../http/replies.js';
import { roadTimesForTeacher } from '../jobs/road-times.js';
import { checkDays, readAvailability, saveAvailability } from './availability.js';
import { setFavourite } from './favourites.js';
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

const AVAILABILITY = record({ today: text, days: listOf(record({ date: text, slot: text })), booked: listOf(text) });

export function teacherRoutes(app, ctx) {
  app.get(
    '/me/profile',
    allow('teacher', 'Preferences, or suggestions before the first save', { reply: PROFILE }),
    ({ user }) => readProfile(ctx, user.id),
  );

  app.put(
    '/me/profile',
    allow('teacher', 'Save preferences', { body: profileForm, reply: PROFILE }),
    async ({ user, body }) => {
      await ctx.writeInTurn((tx) => saveProfile(tx, user.id, body));
      await roadTimesForTeacher(ctx, user.id, { alert: 'none' });
      return readProfile(ctx, user.id);
    },
  );

  app.get('/me/availability', allow('teacher', 'Marked and booked days', { reply: AVAILABILITY }), ({ user }) =>
    readAvailability(ctx, user.id),
  );

  app.put(
    '/me/availability',
    allow('teacher', 'Mark the days named', { body: availabilityForm, reply: AVAILABILITY }),
    async ({ user, body: { days } }) => {
      checkDays(ctx, days);
      const dates = days.filter((day) => day.slot !== 'none').map((day) => day.date);
      await roadTimesForTeacher(ctx, user.id, { alert: 'new', dates });
      // Read in the same turn, so that a crowd of saves holds no connection outside its share.
      return ctx.writeInTurn(async (tx) => {
        await saveAvailability(tx, user.id, days);
        return readAvailability(tx, user.id);
      });
    },
  );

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
