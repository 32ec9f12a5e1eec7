import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { readConfig } from '../platform/config.js';

// With no folder the store is in memory, so `--data "$UNSET"` would keep nothing.
function readFolder(text) {
  if (!text) throw new InvalidArgumentError('Name a folder.');
  return text;
}

export const dataOption = (fallback = 'data') =>
  new Option('--data <dir>', 'the data folder, created when missing')
    .env('FMD_DATA')
    .argParser(readFolder)
    .default(fallback);

/** Runs `work(platform)` on the store that `--data` or DATABASE_URL names, then closes it. */
export async function withPlatform(options, work) {
  const { openPlatform } = await import('../platform/index.js');
  const { sqliteFile } = await import('../platform/database/store.js');
  // A command tells running servers of its changes through the database, so it needs no NATS.
  const config = readConfig(process.env, { dataDir: options.data, natsUrl: undefined });
  const isNew = !config.databaseUrl && !existsSync(sqliteFile(config.dataDir));
  const platform = await openPlatform(config);
  // A command run from another folder would otherwise seem to reach the server's database.
  if (isNew) console.error(`Created a new database in ${resolve(config.dataDir)}.`);
  try {
    return await work(platform);
  } finally {
    await platform.close();
  }
}
