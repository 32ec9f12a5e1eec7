import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const WRITER_LOCK = 1;

// Times and counts are bigint columns, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(url, log) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  const warn = (error) => log.warn({ err: error }, 'A database connection was lost');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  // One writer at a time, as in SQLite: a check followed by a write is safe, and sequences are
  // committed in order. Writers queue here first, so that they cannot use up the pool.
  let queue = Promise.resolve();
  function transact(work) {
    const result = queue.then(() =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(${WRITER_LOCK})`.execute(trx);
        return work(trx);
      }),
    );
    queue = result.catch(() => {});
    return result;
  }

  return { engine: 'postgres', db, transact };
}
