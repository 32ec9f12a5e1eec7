import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

// Long enough for a server that is just exiting.
const LOCK_WAIT_MS = 2000;
// A connection that is collected as garbage gives up its lock.
const locks = [];

export function makeDataFolder(dataDir) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    const cause = error.code === 'EEXIST' ? 'a file has that name' : error.message;
    throw new Error(`${dataDir} cannot be the data folder: ${cause}.`, { cause: error });
  }
}

/**
 * Keeps other servers off a SQLite folder until this process ends, however it ends. Two servers
 * would each hear only their own feeds, and both would judge alerts and save quotes.
 */
export async function lockDataFolder(dataDir) {
  const { default: Database } = await import('better-sqlite3');
  makeDataFolder(dataDir);
  const lock = new Database(join(dataDir, 'server.lock'), { timeout: LOCK_WAIT_MS });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`A server is running on ${dataDir}. Stop it first.`, { cause: error });
  }
  locks.push(lock);
}
