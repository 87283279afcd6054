import * as field from '../../rules/fields.js';
import { conflict, tooOften } from '../errors.js';
import { NEWEST_ID } from './ids.js';

const DEVICES_PER_SIGN_IN = 20;

export const deviceId = field.text().required('Name the device');

/** A device belongs to one sign-in at a time. A new one starts afresh, and the old one's sockets there are closed. */
export async function registerDevice(tx, user, { device_id, platform }) {
  const mine = await tx.db.selectFrom('devices').select('id').where('session_id', '=', user.session_id).execute();
  if (mine.some((device) => device.id === device_id)) return;
  if (mine.length >= DEVICES_PER_SIGN_IN) throw tooOften('This sign-in has too many devices. Sign in again');

  const old = await tx.db.deleteFrom('devices').where('id', '=', device_id).returningAll().executeTakeFirst();
  if (old) tx.publish({ type: 'signed_out', user_ids: [old.user_id], session_id: old.session_id, device_id });
  await tx.db
    .insertInto('devices')
    .values({ id: device_id, user_id: user.id, session_id: user.session_id, platform, owed_after: NEWEST_ID })
    .execute();
}

export async function requireDevice(ctx, user, deviceId) {
  const device = await ctx.db.selectFrom('devices').select('session_id').where('id', '=', deviceId).executeTakeFirst();
  if (device?.session_id !== user.session_id)
    throw conflict('unregistered', 'This device is not registered for alerts');
}
