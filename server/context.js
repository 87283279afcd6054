import { AsyncLocalStorage } from 'node:async_hooks';
import { EventEmitter } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { wrongSetting } from './errors.js';
import { openEngine } from './db/index.js';
import { confirmFormat } from './db/migrate.js';

const WRITE_ATTEMPTS = 5;

// Whoever waits for the matching lock holds a connection, so only this many may. Those of posts exclude each other.
const IN_TURN = { usual: 2, urgent: 1 };

/**
 * Opens the database and gives what every feature function takes as its first argument.
 *
 * `ctx.write(work)` runs `work(tx)` in one transaction. `tx` is a context too, so any function that only reads takes
 * either. What `tx.publish(event)` is given reaches `ctx.events` in every server process, if and when it commits.
 * `work` may be run again after a deadlock, so it must touch nothing but the database, and leave all else to
 * `tx.afterCommit(action)`. Inside it, `ctx.write` and `ctx.db` throw, since each would wait for it for ever.
 *
 * `ctx.writeInTurn` is for transactions that take the matching lock and may come in crowds. `ctx.urgent` is a context
 * with connections of its own, for posts, accepts and alerts.
 */
export async function openContext(config, { clock = Date.now, onMigration } = {}) {
  const uploadsDir = path.join(config.dataDir, 'uploads');
  try {
    await mkdir(uploadsDir, { recursive: true, mode: 0o700 });
    await access(uploadsDir, constants.W_OK);
  } catch (error) {
    throw wrongSetting('DATA_DIR', `Must be a folder that this user can write to (${error.message})`);
  }
  const engine = await openEngine(config, onMigration);

  const shared = {
    config,
    uploadsDir,
    engine,
    anyOf: engine.anyOf,
    events: new EventEmitter(),
    now: () => new Date(clock()).toISOString(),
    // Until it is disabled, it slows every promise in the process.
    close: () => engine.close().finally(() => transactions.disable()),
  };
  const transactions = new AsyncLocalStorage();

  function refuseInsideWrite() {
    if (transactions.getStore()?.open) throw new Error('A transaction is already open here. Use its tx');
  }

  function contextOn(pool, atOnce) {
    const inTurn = pLimit(atOnce);
    const ctx = {
      ...shared,
      get db() {
        refuseInsideWrite();
        return pool;
      },
      async write(work) {
        for (let attempt = 1; ; attempt++) {
          try {
            return await transact(ctx, work);
          } catch (error) {
            if (attempt === WRITE_ATTEMPTS || !engine.lostRace(error)) throw error;
          }
        }
      },
      async writeInTurn(work) {
        refuseInsideWrite();
        return inTurn(() => ctx.write(work));
      },
    };
    return ctx;
  }

  async function transact(ctx, work) {
    const [events, actions] = [[], []];
    const result = await ctx.db.transaction().execute(async (db) => {
      await confirmFormat(db, engine.format);
      const tx = {
        ...ctx,
        ...engine.within(db),
        db,
        publish: (event) => events.push(event),
        afterCommit: (action) => actions.push(action),
      };
      const state = { open: true };
      const outcome = await transactions.run(state, async () => work(tx)).finally(() => (state.open = false));
      await engine.broadcast(db, events);
      engine.confirmStored();
      return outcome;
    });
    for (const event of events) ctx.events.emit('event', event);
    for (const action of actions) await action();
    return result;
  }

  return Object.assign(contextOn(engine.db, IN_TURN.usual), { urgent: contextOn(engine.urgentDb, IN_TURN.urgent) });
}

/** Runs `work(ctx)` and closes the database after it. */
export async function withContext(config, work, options) {
  const ctx = await openContext(config, options);
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}
