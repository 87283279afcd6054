const PLATFORMS = { android: 'Android', ios: 'iPhone', web: 'Browser' };

/** How alerts reach a teacher: a tag's `tone` and `title`, and what that means. */
export function reachOf({ push_enabled, platforms, email }) {
  if (!push_enabled) {
    return { tone: 'warn', title: 'Alerts off', detail: 'They have switched alerts off, so ring them about jobs.' };
  }
  const ways = [...platforms.map((platform) => PLATFORMS[platform]), ...(email ? ['Email'] : [])].join(', ');
  if (!platforms.length) {
    return email
      ? { tone: 'warn', title: 'Email only', detail: 'They are signed in nowhere, so jobs are emailed to them.' }
      : { tone: 'bad', title: 'Signed out', detail: 'No alert can reach them until they open the app and sign in.' };
  }
  const alwaysOn = email || platforms.includes('android');
  const detail = alwaysOn
    ? 'Alerts can reach them with the app closed.'
    : 'Alerts are prompt only while the app is open.';
  return { tone: alwaysOn ? 'good' : 'plain', title: ways, detail };
}
