import { sql } from 'kysely';
import { TAKES_MAIL } from '../accounts/addresses.js';
import { all, bit } from '../db/queries.js';

/** How alerts reach each of these users, by id: their switch, the platforms they are signed in on, and email. */
export async function channelsOf(ctx, userIds) {
  const rows = await all(
    ctx,
    sql`select distinct u.id, u.push_enabled, ${bit(TAKES_MAIL)} as takes_mail, d.platform from users u
      left join devices d on d.user_id = u.id and exists (
        select 1 from sessions s where s.id = d.session_id and s.in_doubt = 0 and s.expires_at > ${ctx.now()})
      where u.id ${ctx.anyOf(userIds)} order by d.platform`,
  );
  const channels = new Map();
  for (const { id, push_enabled, takes_mail, platform } of rows) {
    const email = Boolean(ctx.config.mail && takes_mail);
    if (!channels.has(id)) channels.set(id, { push_enabled: Boolean(push_enabled), platforms: [], email });
    if (platform) channels.get(id).platforms.push(platform);
  }
  return channels;
}
