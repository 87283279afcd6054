import { EventEmitter } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { wrongSetting } from './config.js';
import { openEngine } from './db/index.js';

const WRITE_ATTEMPTS = 5;

/**
 * Opens the database and gives what every feature function takes as its first argument.
 *
 * `ctx.write(work)` runs `work(tx)` in one transaction. `tx` is a context too, so any function that only reads takes
 * either. What `tx.publish(event)` is given reaches `ctx.events` in every server process, if and when it commits.
 * `work` may be run again after a deadlock, so it must touch nothing but the database.
 */
export async function openContext(config, { clock = Date.now } = {}) {
  const uploadsDir = path.join(config.dataDir, 'uploads');
  try {
    await mkdir(uploadsDir, { recursive: true, mode: 0o700 });
    await access(uploadsDir, constants.W_OK);
  } catch (error) {
    throw wrongSetting('DATA_DIR', `Must be a folder that this user can write to (${error.message})`);
  }
  const engine = await openEngine(config);

  const ctx = {
    config,
    uploadsDir,
    engine,
    db: engine.db,
    anyOf: engine.anyOf,
    events: new EventEmitter(),
    now: () => new Date(clock()).toISOString(),
    close: () => engine.close(),

    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transact(work);
        } catch (error) {
          if (attempt === WRITE_ATTEMPTS || !engine.lostRace(error)) throw error;
        }
      }
    },
  };

  async function transact(work) {
    const events = [];
    const result = await engine.db.transaction().execute(async (db) => {
      const outcome = await work({ ...ctx, ...engine.within(db), db, publish: (event) => events.push(event) });
      await engine.broadcast(db, events);
      return outcome;
    });
    for (const event of events) ctx.events.emit('event', event);
    return result;
  }

  return ctx;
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
