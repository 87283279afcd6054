import { sql } from 'kysely';
import * as field from '../../rules/fields.js';
import { countAttempt } from '../accounts/attempts.js';
import { first } from '../db/queries.js';
import { allow, SIGNED_IN } from '../http/access.js';
import { found } from '../errors.js';
import { noContent } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { acknowledge, owedTo, stillStanding } from './deliveries.js';
import { deviceId, registerDevice, requireDevice } from './devices.js';
import { countUnread, listNotifications, markAllRead, markOpened } from './inbox.js';
import { notify } from './notify.js';

const ids = () => field.list(field.id(), 2000, 'Send at most 2000 ids').default([]);
const registration = field.record({
  device_id: deviceId,
  platform: field.choice(['ios', 'android', 'web']).required('Name the platform'),
});

export function pushRoutes(app, ctx) {
  const signedIn = (summary, schemas) => allow(SIGNED_IN, summary, schemas);

  app.post('/me/push', signedIn('Register this device for alerts', { body: registration }), async ({ user, body }) => {
    await registerDevice(ctx, user, body);
    return body;
  });

  app.post(
    '/me/push/poll',
    signedIn('What this device is owed, and which of the jobs in its tray still stand', {
      body: field.record({ device_id: deviceId, showing: ids() }),
    }),
    async ({ user, body }) => {
      await requireDevice(ctx, user, body.device_id);
      await ctx.live.storeAcks();
      const owed = await owedTo(ctx, [body.device_id]);
      return { owed: owed.map(({ record }) => record), standing: await stillStanding(ctx, user, body.showing) };
    },
  );

  app.post(
    '/me/push/ack',
    signedIn('Acknowledge polled notifications', { body: field.record({ device_id: deviceId, ids: ids() }) }),
    noContent(async ({ user, body: { device_id, ids: received } }) => {
      await requireDevice(ctx, user, device_id);
      await acknowledge(
        ctx,
        received.map((notification_id) => ({ notification_id, device_id })),
      );
    }),
  );

  app.post(
    '/me/push/test',
    signedIn('Send oneself a test alert'),
    noContent(async ({ user }) => {
      await countAttempt(ctx, 'testAlert', user.id);
      const alert = { user_id: user.id, kind: 'test', title: 'Test alert', body: 'Alerts reach this device.' };
      await ctx.write((tx) => notify(tx, [alert]));
    }),
  );

  app.get(
    '/notifications',
    signedIn('Past notifications, newest first', { querystring: listQuery() }),
    ({ user, query }) => listNotifications(ctx, user, query),
  );

  app.get('/notifications/unread', signedIn('How many are unread, up to 100'), ({ user }) => countUnread(ctx, user));

  app.post(
    '/notifications/read',
    signedIn('Mark all as read'),
    noContent(({ user }) => markAllRead(ctx, user)),
  );

  app.post(
    '/notifications/:id/read',
    signedIn('Mark one as opened'),
    noContent(async ({ user, params: { id } }) => {
      found(
        await first(ctx, sql`select 1 from notifications where id = ${id} and user_id = ${user.id}`),
        'notification',
      );
      await ctx.write((tx) => markOpened(tx, user, { id }));
    }),
  );
}
