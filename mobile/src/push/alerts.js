// Decides what is in the device's tray. It imports nothing, so the soak test runs this same code in Node.

const REMEMBERED = 1000;
const MOST_SHOWN_SINGLY = 3;

export const isSummed = (matches) => matches.length > MOST_SHOWN_SINGLY;
export const summaryTitle = (count) => (count === 1 ? '1 new job matches you' : `${count} new jobs match you`);

/**
 * An alert is `{key, title, body, data}`. Showing one replaces any with the same key. `data.ids` are its notifications,
 * and `data.offers` the jobs that it is offering: it must not outlast them.
 */
function alertFor({ id, user_id, kind, job_id, title, body, job }) {
  const offer = kind === 'match' && { offers: [job_id], version: job.version, acceptable: !job.clash };
  return {
    key: `${offer ? 'offer' : 'notice'}-${job_id ?? id}`,
    title,
    body,
    data: { ids: [id], user_id, kind, job_id, offers: [], ...offer },
  };
}

const summaryOf = (data) => ({
  key: `summary-${data.ids[0]}`,
  title: summaryTitle(data.offers.length),
  body: 'Open Jobs to see them.',
  data,
});

function alertsFor(records) {
  const matches = records.filter((record) => record.kind === 'match');
  if (!isSummed(matches)) return records.map(alertFor);
  const summary = summaryOf({
    ids: matches.map((record) => record.id),
    offers: matches.map((record) => record.job_id),
    user_id: matches[0].user_id,
    kind: 'summary',
  });
  return [summary, ...records.filter((record) => record.kind !== 'match').map(alertFor)];
}

/** `tray` has list(), show(alert, {quietly}) and dismiss(key). `memory` has read() and write(ids). */
export function createAlerts({ tray, memory }) {
  // One change at a time, so that the socket and a background check cannot both find an alert not yet shown.
  let queue = Promise.resolve();
  const inTurn =
    (work) =>
    (...args) => {
      const result = queue.then(() => work(...args));
      queue = result.catch(() => {});
      return result;
    };

  async function withdraw(closedJobIds) {
    for (const { key, data } of await tray.list()) {
      const offers = data.offers.filter((id) => !closedJobIds.includes(id));
      if (offers.length === data.offers.length) continue;
      await (offers.length ? tray.show(summaryOf({ ...data, offers }), { quietly: true }) : tray.dismiss(key));
    }
  }

  return {
    /** Shows the records that this device has never shown, and returns them. */
    receive: inTurn(async (records) => {
      const remembered = await memory.read();
      const shown = new Set(Array.isArray(remembered) ? remembered : []);
      // Remembering comes after showing, so that a crash between them loses nothing. The tray covers that gap.
      for (const { data } of await tray.list()) data.ids.forEach((id) => shown.add(id));
      const fresh = records.filter((record) => !shown.has(record.id));
      for (const alert of alertsFor(fresh)) await tray.show(alert, { quietly: false });
      await memory.write([...shown, ...fresh.map((record) => record.id)].slice(-REMEMBERED - records.length));
      return fresh;
    }),

    withdraw: inTurn(withdraw),

    offeredJobIds: inTurn(async () => (await tray.list()).flatMap(({ data }) => data.offers)),

    /** Of the jobs `asked` about, withdraws those not `standing`, and rewords those that have changed. */
    reconcile: inTurn(async (asked, standing) => {
      await withdraw(asked.filter((id) => !standing.some((record) => record.job_id === id)));
      const showing = await tray.list();
      for (const alert of standing.map(alertFor)) {
        const old = showing.find(({ key }) => key === alert.key);
        const reworded =
          old && (old.title !== alert.title || old.body !== alert.body || old.data.version !== alert.data.version);
        if (reworded) await tray.show(alert, { quietly: true });
      }
    }),

    clear: inTurn(async () => {
      for (const { key } of await tray.list()) await tray.dismiss(key);
    }),
  };
}
