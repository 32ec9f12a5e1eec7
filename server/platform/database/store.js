import { join } from 'node:path';
import { sql } from 'kysely';
import { makeDataFolder } from './folder.js';
import { migrate } from './migrate.js';

// Unlike a PostgreSQL sequence this leaves no gaps, so a reader can tell that it has missed one.
const NEXT_EVENT = sql`(select coalesce(max(seq), 0) + 1 from events)`;

export const sqliteFile = (dataDir) => join(dataDir, 'fmd.sqlite');

async function openEngine({ dataDir, databaseUrl, log }) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, log);
  const { openSqlite } = await import('./sqlite.js');
  if (!dataDir) return openSqlite(':memory:');
  makeDataFolder(dataDir);
  return openSqlite(sqliteFile(dataDir));
}

/**
 * Opens and migrates the database: PostgreSQL with `databaseUrl`, else SQLite in `dataDir`, else
 * SQLite in memory. Read through `db`, and make every change through `write`.
 */
export async function openStore(options) {
  const opened = await openEngine(options);
  const { engine, db, transact } = opened;
  try {
    await migrate(opened);
  } catch (error) {
    await db.destroy();
    throw new Error(`The database cannot be opened: ${error.message || error.code}`, {
      cause: error,
    });
  }
  const listeners = new Set();

  return {
    engine,
    db,

    /**
     * Runs `work(trx, announce)` as the only writer. `await announce(topic, message)` records an
     * event that every server's bus delivers if, and only if, the transaction commits.
     * Inside `work` use `trx`: `db` and a nested `write` would wait for this very transaction.
     */
    async write(work) {
      let announced = false;
      const result = await transact((trx) =>
        work(trx, async (topic, message = {}) => {
          announced = true;
          await trx
            .insertInto('events')
            .values({ seq: NEXT_EVENT, topic, message: JSON.stringify(message) })
            .execute();
        }),
      );
      if (announced) for (const listener of listeners) listener();
      return result;
    },

    /**
     * Runs `work(db)`, which is one statement that checks and changes one row and announces nothing.
     * That is safe beside the writer, so on PostgreSQL it does not wait its turn.
     */
    writeRow: (work) => (engine === 'postgres' ? work(db) : transact(work)),

    onAnnounced(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => db.destroy(),
  };
}
