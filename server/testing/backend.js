// Under `npm run test:cluster`, each store that a test opens is a PostgreSQL database on NATS.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sqliteFile } from '../platform/database/store.js';

const { FMD_TEST_POSTGRES, FMD_TEST_NATS } = process.env;
const EXISTS_ALREADY = ['42P04', '23505'];

async function administer(statement) {
  const { Client } = await import('pg');
  const client = new Client(FMD_TEST_POSTGRES);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/**
 * The settings `{ databaseUrl, natsUrl }` that stand for a data folder, or none for SQLite. One
 * folder is always one database, so that commands and servers on it meet.
 */
export async function backendFor(dataDir) {
  if (!FMD_TEST_POSTGRES || (dataDir && existsSync(sqliteFile(dataDir)))) return {};
  const name = `t${createHash('sha1')
    .update(dataDir ?? randomUUID())
    .digest('hex')}`;
  await administer(`create database ${name} strategy file_copy`).catch((error) => {
    if (!EXISTS_ALREADY.includes(error.code)) throw error;
  });
  return { databaseUrl: new URL(name, FMD_TEST_POSTGRES).href, natsUrl: FMD_TEST_NATS };
}

export async function dropBackend({ databaseUrl }) {
  if (!databaseUrl) return;
  await administer(`drop database ${new URL(databaseUrl).pathname.slice(1)} with (force)`);
}
