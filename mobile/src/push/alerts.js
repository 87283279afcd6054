import pLimit from 'p-limit';

// Decides what is in the device's tray. It imports nothing of a phone's, so the soak test runs this same code in Node.

const REMEMBERED = 1000;
const MOST_SHOWN_SINGLY = 3;

export const isSummed = (matches) => matches.length > MOST_SHOWN_SINGLY;
export const summaryTitle = (count) => (count === 1 ? '1 new job matches you' : `${count} new jobs match you`);

/** A job has one offer and one notice in the tray: showing an alert replaces any with the same key. */
export const keyOf = ({ id, kind, job_id }) => `${kind === 'match' ? 'offer' : 'notice'}-${job_id ?? id}`;

/**
 * An alert is `{key, title, body, data, silent}`. `data.ids` are its notifications, and `data.offers` the jobs that it is
 * offering: it must not outlast them.
 */
function alertFor(record) {
  const { id, user_id, kind, job_id, title, body, job, reword_at } = record;
  const offer = kind === 'match' && { offers: [job_id], version: job.version, acceptable: !job.clash };
  const data = { ids: [id], user_id, kind, job_id, offers: [], ...offer, ...(reword_at && { reword_at }) };
  return { key: keyOf(record), title, body, data, silent: Boolean(offer && job.clash) };
}

const summaryOf = (data) => ({
  key: `summary-${data.ids[0]}`,
  title: summaryTitle(data.offers.length),
  body: 'Open Jobs to see them.',
  data,
});

function alertsFor(records, hushSummary) {
  const matches = records.filter((record) => record.kind === 'match');
  if (!isSummed(matches)) return records.map(alertFor);
  const summary = summaryOf({
    ids: matches.map((record) => record.id),
    offers: matches.map((record) => record.job_id),
    user_id: matches[0].user_id,
    kind: 'summary',
  });
  const silent = hushSummary || matches.every((record) => record.job.clash);
  return [{ ...summary, silent }, ...records.filter((record) => record.kind !== 'match').map(alertFor)];
}

const SIGN_IN_AGAIN = {
  key: 'sign-in-ended',
  title: 'Sign in again to keep getting jobs',
  body: 'Your sign-in has ended, so alerts no longer reach this device.',
  data: { ids: [], offers: [], kind: 'sign_in' },
};

const wordingOf = ({ title, body, data }) =>
  JSON.stringify([title, body, data.version, data.acceptable, data.reword_at]);

/**
 * `tray` has inFront(), list(), dismiss(key) and show(alert, {quietly}), which gives whether the system showed it.
 * `memory` has read() and write(ids). `onNews(records)` is told once of each record that a person could have noticed.
 */
export function createAlerts({ tray, memory, onNews }) {
  // One change at a time, so that the socket and a background check cannot both find an alert not yet shown.
  const limit = pLimit(1);
  const inTurn =
    (work) =>
    (...args) =>
      limit(work, ...args);

  async function remembered() {
    const ids = await memory.read();
    return Array.isArray(ids) ? ids : [];
  }

  async function withdraw(closedJobIds) {
    const closed = new Set(closedJobIds);
    for (const { key, data } of await tray.list()) {
      const offers = data.offers.filter((id) => !closed.has(id));
      if (offers.length === data.offers.length) continue;
      await (offers.length ? tray.show(summaryOf({ ...data, offers }), { quietly: true }) : tray.dismiss(key));
    }
  }

  return {
    /**
     * Shows the records that are new to this device. Returns the ids to acknowledge: those that came while the app was
     * in front or that the system showed, now or before.
     */
    receive: inTurn(async (records, { hushSummary } = {}) => {
      const noticed = new Set(await remembered());
      // Remembering comes after showing, so that a crash between them loses nothing. The tray covers that gap.
      for (const { data } of await tray.list()) data.ids.forEach((id) => noticed.add(id));
      const fresh = records.filter((record) => !noticed.has(record.id));
      const inFront = tray.inFront();
      const tell = (news) => news.length && onNews(news);

      if (inFront) tell(fresh);
      for (const alert of alertsFor(fresh, hushSummary)) {
        const shown = await tray.show(alert, { quietly: Boolean(alert.silent) });
        if (shown || inFront) alert.data.ids.forEach((id) => noticed.add(id));
      }
      if (!inFront) tell(fresh.filter((record) => noticed.has(record.id)));

      await memory.write([...noticed].slice(-REMEMBERED - records.length));
      return records.map((record) => record.id).filter((id) => noticed.has(id));
    }),

    withdraw: inTurn(withdraw),

    /** It is remembered first, since the tray may be all that says it was shown. */
    dismiss: inTurn(async ({ key, data }) => {
      await memory.write([...new Set([...(await remembered()), ...data.ids])]).finally(() => tray.dismiss(key));
    }),

    /**
     * What the tray says, which the server can confirm: the jobs that it offers, and the ids of its notices. It is
     * `outdated` once a day that one of them speaks of is over.
     */
    claims: inTurn(async () => {
      const showing = (await tray.list()).map(({ data }) => data);
      return {
        offers: showing.flatMap(({ offers }) => offers),
        notices: showing.flatMap(({ offers, ids }) => (offers.length ? [] : ids)),
        outdated: showing.some(({ reword_at }) => Date.parse(reword_at) <= Date.now()),
      };
    }),

    /** Of the `claims` asked about, withdraws those that the server no longer makes, and rewords those that have changed. */
    reconcile: inTurn(async (claims, { standing, live, notices = [] }) => {
      const onOffer = new Set(standing.map((record) => record.job_id));
      await withdraw(claims.offers.filter((id) => !onOffer.has(id)));

      const over = claims.notices.filter((id) => !live.includes(id));
      const offers = new Map(standing.map((record) => [keyOf(record), record]));
      for (const old of await tray.list()) {
        const [id] = old.data.ids;
        const record = offers.get(old.key) ?? notices.find((notice) => notice.id === id);
        const alert = record && alertFor(record);
        // A notice's key changes when it comes to lead with another day.
        if (over.includes(id) || (alert && alert.key !== old.key)) await tray.dismiss(old.key);
        if (alert && wordingOf(alert) !== wordingOf(old)) await tray.show(alert, { quietly: true });
      }
    }),

    clear: inTurn(async () => {
      for (const { key } of await tray.list()) await tray.dismiss(key);
    }),

    askToSignIn: inTurn(() => tray.inFront() || tray.show(SIGN_IN_AGAIN, { quietly: false })),
  };
}
