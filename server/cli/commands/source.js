import { toInstant } from '@fmd/core/time.js';
import { addSource, listSources, removeSource } from '../../news/sources.js';
import { dataOption, withPlatform } from '../data.js';
import { toSource, withSourceOptions } from '../source-options.js';

const withoutPassword = (url) => url.replace(/^(\w+:\/\/[^/:]*):[^/]*@/, '$1:***@');

const describe = ({ source, sourceType, url, status, failures, succeededAt }) =>
  [
    `${source} (${sourceType})  ${withoutPassword(url)}`,
    `  ${status ?? 'Not polled yet'}${failures ? ` Failures in a row: ${failures}` : ''}`,
    `  Last success: ${toInstant(succeededAt) ?? 'never'}`,
  ].join('\n');

export function register(program) {
  const source = program.command('source').description('manage the news feeds that are polled');

  withSourceOptions(source.command('add <name> <url>'))
    .description('poll a feed, or change the one with this name')
    .option('--every <seconds>', 'the time between polls', Number, 60)
    .addOption(dataOption())
    .action((name, url, options) =>
      withPlatform(options, async ({ store }) => {
        await addSource(store, { ...toSource(name, options), url, everySeconds: options.every });
        console.log(`Added ${name}.`);
      }),
    );

  source
    .command('list')
    .description('show each feed and its health')
    .addOption(dataOption())
    .action((options) =>
      withPlatform(options, async ({ store }) => {
        const sources = await listSources(store.db);
        console.log(sources.map(describe).join('\n') || 'No sources. Add one with fmd source add.');
      }),
    );

  source
    .command('remove <name>')
    .description('stop polling a feed; its stories stay')
    .addOption(dataOption())
    .action((name, options) =>
      withPlatform(options, async ({ store }) => {
        await removeSource(store, name);
        console.log(`Removed ${name}.`);
      }),
    );
}
