import { sql } from 'kysely';
import * as field from '../../rules/fields.js';
import { countAttempt } from '../accounts/attempts.js';
import { all } from '../db/queries.js';
import { found } from '../errors.js';
import { allow, SIGNED_IN } from '../http/access.js';
import { flag, listOf, noContent, pageOf, record, text, whole } from '../http/replies.js';
import { listQuery } from '../http/validation.js';
import { deviceId, registerDevice, requireDevice } from './devices.js';
import { countUnread, listNotifications, markAllRead, markOpened, unreadNotices } from './inbox.js';
import { stillOffered, unreadOthers } from './live-records.js';
import { mailTest } from './mail-due.js';
import { notify } from './notify.js';
import { owedTo } from './owed.js';
import { storeReceipts } from './receipts.js';
import { NOTIFICATION } from './records.js';

const OWED_PER_POLL = 500;

const ids = () => field.list(field.id(), 2000, 'Send at most 2000 ids').default([]);
const registration = field.record({
  device_id: deviceId,
  platform: field.choice(['ios', 'android', 'web']).required('Name the platform'),
});

const ownOf = async (ctx, user, wanted) =>
  (await all(ctx, sql`select id, user_id from notifications where id ${ctx.anyOf(wanted)}`)).filter(
    (row) => row.user_id === user.id,
  );

export function pushRoutes(app, ctx) {
  const signedIn = (summary, schemas) => allow(SIGNED_IN, summary, schemas);

  app.post(
    '/me/push',
    signedIn('Register this device for alerts', {
      body: registration,
      reply: record({ device_id: text, platform: text }),
    }),
    async ({ user, body }) => {
      await ctx.write((tx) => registerDevice(tx, user, body));
      return body;
    },
  );

  app.post(
    '/me/push/poll',
    signedIn('What this device is owed, and which of the jobs and notices in its tray still hold, worded as of now', {
      body: field.record({ device_id: deviceId, showing: ids(), notices: ids() }),
      reply: record({
        owed: listOf(NOTIFICATION),
        more: flag,
        standing: listOf(NOTIFICATION),
        live: listOf(text),
        notices: listOf(NOTIFICATION),
      }),
    }),
    async ({ user, body }) => {
      await requireDevice(ctx, user, body.device_id);
      await ctx.receipts.storeFor([body.device_id]);
      const owed = await owedTo(ctx, [{ user, device_id: body.device_id }]);
      const others = await unreadOthers(ctx, user);
      return {
        owed: owed.slice(0, OWED_PER_POLL).map((each) => each.record),
        more: owed.length > OWED_PER_POLL,
        standing: await stillOffered(ctx, user, body.showing),
        live: others.map((other) => other.id),
        notices: others.filter((other) => body.notices.includes(other.id)),
      };
    },
  );

  app.post(
    '/me/push/ack',
    signedIn('Acknowledge polled notifications', { body: field.record({ device_id: deviceId, ids: ids() }) }),
    noContent(async ({ user, body: { device_id, ids: received } }) => {
      await requireDevice(ctx, user, device_id);
      const receipts = (await ownOf(ctx, user, received)).map(({ id }) => ({ notification_id: id, device_id }));
      if (receipts.length) await ctx.write((tx) => storeReceipts(tx, receipts));
    }),
  );

  app.post(
    '/me/push/test',
    signedIn('Send oneself a test alert'),
    noContent(async ({ user }) => {
      const alert = { user_id: user.id, kind: 'test', title: 'Test alert', body: 'Alerts reach this device.' };
      await ctx.write(async (tx) => {
        await countAttempt(tx, 'testAlert', user.id);
        await notify(tx, [alert]);
        await mailTest(tx, user.id);
      });
    }),
  );

  app.get(
    '/notifications',
    signedIn('Past notifications, newest first', { querystring: listQuery(), reply: pageOf(NOTIFICATION) }),
    ({ user, query }) => listNotifications(ctx, user, query),
  );

  app.get(
    '/notifications/live',
    signedIn('Unread notices about one’s bookings', { reply: pageOf(NOTIFICATION) }),
    async ({ user }) => ({ items: await unreadNotices(ctx, user), next: null }),
  );

  app.get(
    '/notifications/unread',
    signedIn('How many are unread and still true, up to 100', { reply: record({ unread: whole }) }),
    ({ user }) => countUnread(ctx, user),
  );

  app.post(
    '/notifications/read',
    signedIn('Mark all as read, or those as far as up_to', {
      body: field.record({ up_to: field.optional(field.id()) }),
    }),
    noContent(({ user, body }) => ctx.write((tx) => markAllRead(tx, user, body.up_to))),
  );

  app.post(
    '/notifications/:id/read',
    signedIn('Mark one as seen'),
    noContent(async ({ user, params }) => {
      const [notification] = await ownOf(ctx, user, [params.id]);
      await ctx.write((tx) => markOpened(tx, user, found(notification, 'notification')));
    }),
  );
}
