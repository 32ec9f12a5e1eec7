import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { RESTORED_AT } from '../platform/database/meta.js';
import { sqliteFile } from '../platform/database/store.js';

/** Copies one consistent moment of `source`. `target` appears whole and amended, or not at all. */
async function copyDatabase(source, target, amend) {
  const partial = `${target}.${randomUUID()}.partial`;
  // The copy holds password hashes and the signing key, so only its owner may read it.
  const file = await open(partial, 'wx', 0o600);
  try {
    source.prepare('vacuum into ?').run(partial);
    amend?.(partial);
    await file.sync();
    await link(partial, target);
  } finally {
    await file.close();
    await rm(partial);
  }
}

function markRestored(file, now) {
  const database = new Database(file);
  try {
    const mark = database.prepare('insert or replace into meta (key, value) values (?, ?)');
    mark.run(RESTORED_AT, JSON.stringify(now));
  } finally {
    database.close();
  }
}

function checkWhole(database, file) {
  let problem;
  try {
    database.prepare('select name from migrations').all();
    const verdict = database.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') problem = verdict;
  } catch (error) {
    problem = error.message;
  }
  if (problem) throw new Error(`${file} is damaged or is not an fmd database: ${problem}`);
}

async function withDatabase(file, work) {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  const database = new Database(file, { readonly: true });
  try {
    checkWhole(database, file);
    await work(database);
  } finally {
    database.close();
  }
}

export async function backUp(dataDir, file) {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await withDatabase(sqliteFile(dataDir), (database) => copyDatabase(database, file));
}

/** Never replaces a database: a server may have it open, and it may hold newer edits. */
export async function restore(file, dataDir, now = Date.now()) {
  const target = sqliteFile(dataDir);
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new Error(`${dataDir} holds a database already. Restore into a new folder with --data.`);
  }
  await withDatabase(file, async (database) => {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await copyDatabase(database, target, (copy) => markRestored(copy, now));
  });
}
