import { availabilityForm, profileForm } from '../../rules/forms.js';
import { allow } from '../http/access.js';
import { readAvailability, saveAvailability } from './availability.js';
import { readProfile, saveProfile, setFavourite } from './profile.js';

export function teacherRoutes(app, ctx) {
  app.get('/me/profile', allow('teacher', 'Preferences, or suggestions before the first save'), ({ user }) =>
    readProfile(ctx, user),
  );

  app.put('/me/profile', allow('teacher', 'Save preferences', { body: profileForm }), async ({ user, body }) => {
    await saveProfile(ctx, user, body);
    return readProfile(ctx, user);
  });

  app.get('/me/availability', allow('teacher', 'Marked and booked days'), ({ user }) => readAvailability(ctx, user));

  app.put(
    '/me/availability',
    allow('teacher', 'Mark the days named', { body: availabilityForm }),
    async ({ user, body }) => {
      await saveAvailability(ctx, user, body.days);
      return readAvailability(ctx, user);
    },
  );

  const favour =
    (favourite) =>
    async ({ user, params }) => {
      await setFavourite(ctx, user, params.id, favourite);
      return { favourite };
    };
  app.put('/me/favourites/:id', allow('teacher', 'Make a school a favourite'), favour(true));
  app.delete('/me/favourites/:id', allow('teacher', 'Stop a school being a favourite'), favour(false));
}
