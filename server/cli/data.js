import { Option } from 'commander';
import { readConfig } from '../platform/config.js';

export const dataOption = (fallback = 'data') =>
  new Option('--data <dir>', 'the data folder, created when missing')
    .env('FMD_DATA')
    .default(fallback);

/** Runs `work(platform)` on the store that `--data` or DATABASE_URL names, then closes it. */
export async function withPlatform(options, work) {
  const { openPlatform } = await import('../platform/index.js');
  // A command tells running servers of its changes through the database, so it needs no NATS.
  const config = readConfig(process.env, { dataDir: options.data, natsUrl: undefined });
  const platform = await openPlatform(config);
  try {
    return await work(platform);
  } finally {
    await platform.close();
  }
}
