import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_WAIT_MS = 30_000;

// A deferred transaction that reads and then writes fails beside another process's writer.
class ImmediateDriver extends SqliteDriver {
  #database;

  constructor(config) {
    super(config);
    this.#database = config.database;
  }

  // SQLite may roll back by itself, as on a full disk. A second rollback would hide that error.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }

  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class ImmediateDialect extends SqliteDialect {
  constructor(config) {
    super(config);
    this.createDriver = () => new ImmediateDriver(config);
  }
}

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose the last commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Waiting inside SQLite stalls the event loop, so `transact` does the waiting.
  connection.pragma('busy_timeout = 5');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => connection.prepare(text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function openSqlite(file) {
  const db = new Kysely({ dialect: new ImmediateDialect({ database: connect(file) }) });

  async function transact(work) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await db.transaction().execute(work);
      } catch (error) {
        if (error.code !== 'SQLITE_BUSY' || performance.now() > deadline) throw error;
        await sleep(2);
      }
    }
  }

  return { engine: 'sqlite', db, transact };
}
