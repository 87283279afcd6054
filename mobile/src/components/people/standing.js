import { clearanceOf } from '@rules/checks';
import { INVITATION_MINUTES, lackInWords } from '@rules/profiles';
import { londonDate, minutesAfter } from '@rules/time';
import { reachOf } from './alerts';

const CLEARANCE_TONES = { none: 'plain', lapsed: 'bad', running_out: 'warn', cleared: 'good' };

export function clearanceTag(cleared_until, now) {
  const { state, words } = clearanceOf(cleared_until, londonDate(now));
  return { tone: CLEARANCE_TONES[state], title: words };
}

function invitationOf(invited_at, now) {
  if (!invited_at) return 'Not invited';
  const expired = new Date(minutesAfter(invited_at, INVITATION_MINUTES)) <= new Date(now);
  return expired ? 'Invitation expired' : 'Invited, not signed in';
}

/** A teacher's tags in the list, as `{tone, title, icon?}`: how alerts reach them, and whatever needs seeing to. */
export function tagsOf(teacher, now) {
  const { joined = true, lacks = [], alerts, invited_at, mail_refusal, paused_at, cleared_until } = teacher;
  if (teacher.withdrawn_at) return [{ title: 'No longer a teacher' }];
  const clearance = clearanceTag(cleared_until, now);
  return [
    joined
      ? { ...reachOf(alerts), icon: 'notifications-outline' }
      : { tone: 'news', title: invitationOf(invited_at, now) },
    mail_refusal && { tone: 'warn', title: 'Email refused' },
    paused_at && { tone: 'warn', title: 'Paused' },
    lacks.length && { tone: 'warn', title: `Cannot match: ${lackInWords(lacks)}` },
    clearance.tone !== 'good' && clearance,
  ].filter(Boolean);
}
