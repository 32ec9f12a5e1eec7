import { SECOND } from '@fmd/core/time.js';
import { Kysely, PostgresDialect, PostgresQueryCompiler, sql } from 'kysely';
import pg from 'pg';

const WRITER_LOCK = 1;

/** How long a frozen or cut-off server keeps its locks, though its connection never closes. */
export const SILENCE_MS = 15 * SECOND;

// Times and counts are bigint columns, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// PostgreSQL cannot hold a NUL, and one in a headline would fail the whole batch.
class TextCompiler extends PostgresQueryCompiler {
  addParameter(value) {
    super.addParameter(typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);
  }
}

class TextDialect extends PostgresDialect {
  createQueryCompiler() {
    return new TextCompiler();
  }
}

/** A name that this database and its standbys have, and that no copy made from a dump has. */
export async function identify(db) {
  const { rows } = await sql`
    select system_identifier || '-' || oid as name from pg_control_system(), pg_database
    where datname = current_database()`.execute(db);
  return rows[0].name;
}

export function openPostgres(url, log) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5 * SECOND,
    idle_in_transaction_session_timeout: SILENCE_MS,
  });
  const warn = (error) => log.warn({ err: error }, 'A database connection was lost');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));
  const db = new Kysely({ dialect: new TextDialect({ pool }) });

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
