import { readConfig } from '../../platform/config.js';
import { lockDataFolder } from '../../platform/database/folder.js';
import { dataOption } from '../data.js';
import { listen, runUntilSignal, withListenOptions } from '../listen.js';

async function serve(options) {
  const { buildServer } = await import('../../build.js');
  const { readMeta } = await import('../../platform/database/meta.js');
  const { openPlatform } = await import('../../platform/index.js');

  const config = readConfig(process.env, { dataDir: options.data });
  if (!config.databaseUrl) await lockDataFolder(config.dataDir);
  const platform = await openPlatform(config);
  if (await readMeta(platform.store.db, 'demo')) {
    throw new Error(`${options.data} holds simulated data. Choose another folder with --data.`);
  }
  const server = await buildServer(platform);
  await server.start();
  await runUntilSignal(await listen(server, options), server.stop, server.bus);
}

export function register(program) {
  withListenOptions(program.command('serve'))
    .description('run the server, which is empty at first')
    .addOption(dataOption())
    .action(serve);
}
