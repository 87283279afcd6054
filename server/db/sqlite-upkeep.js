import { sql } from 'kysely';

// Writing that can wait for a lull in commits, done in steps of a few milliseconds.
//
// In an index by user, a thousand new alerts land on a thousand pages, and the commit waits for each to reach the disk.
// So the indexes by user and by device start with `filed`. New rows have 0, which keeps them together on a few pages,
// and are moved among the rest here. Queries need not know: the planner looks under both values (a skip-scan).

const LULL_MS = 40;
const ROWS_PER_STEP = 150;
const PAGES_PER_CHECKPOINT = 200;

// Deliveries come last, since most are acknowledged, and gone, by then.
const KEYS = { notifications: 'id', deliveries: 'notification_id, device_id' };

async function fileSome(db) {
  for (const [table, key] of Object.entries(KEYS)) {
    const unfiled = `select ${key} from ${table} where filed = 0 limit ${ROWS_PER_STEP}`;
    // A part batch takes little room, so it waits for more.
    const [{ held }] = (await sql.raw(`select count(*) as held from (${unfiled})`).execute(db)).rows;
    if (held < ROWS_PER_STEP) continue;
    const file = sql.raw(`update ${table} set filed = 1 where (${key}) in (${unfiled})`);
    return db.transaction().execute((trx) => file.execute(trx));
  }
}

async function checkpoint(db) {
  const [{ log, checkpointed }] = (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows;
  if (log - checkpointed >= PAGES_PER_CHECKPOINT) await sql`pragma wal_checkpoint(passive)`.execute(db);
}

/** Call `schedule()` after each commit. Filing commits too, so the steps go on until nothing is left. */
export function createUpkeep(db) {
  let timer, running, stopped;

  function step() {
    // Nothing is lost if a step fails, and the next real write reports a full or broken disk.
    running = fileSome(db)
      .then(() => checkpoint(db))
      .catch(() => {});
  }

  return {
    schedule() {
      if (!stopped) timer = timer?.refresh() ?? setTimeout(step, LULL_MS).unref();
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
