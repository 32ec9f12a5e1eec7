import { toInstant } from '@fmd/core/time.js';
import { addFeedKey, listFeedKeys, removeFeedKey } from '../../accounts/feed-keys.js';
import { dataOption, withPlatform } from '../data.js';

export function register(program) {
  const key = program.command('key').description('manage the keys that feeds use to ingest');

  key
    .command('add <name>')
    .description('make a key and print it; it is never shown again')
    .addOption(dataOption())
    .action((name, options) =>
      withPlatform(options, async ({ store, clock }) => {
        console.log(await addFeedKey(store, name, clock.now()));
      }),
    );

  key
    .command('list')
    .description('list the keys by name')
    .addOption(dataOption())
    .action((options) =>
      withPlatform(options, async ({ store }) => {
        for (const { name, createdAt } of await listFeedKeys(store.db)) {
          console.log(`${name}\t${toInstant(createdAt)}`);
        }
      }),
    );

  key
    .command('remove <name>')
    .description('revoke a key and close its connections')
    .addOption(dataOption())
    .action((name, options) => withPlatform(options, ({ store }) => removeFeedKey(store, name)));
}
