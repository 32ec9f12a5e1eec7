import { text } from 'node:stream/consumers';
import { saveOrg } from '../../accounts/orgs.js';
import { dataOption, withPlatform } from '../data.js';

export function register(program) {
  program
    .command('org')
    .description('set up single sign-on')
    .command('set <id>')
    .description("add or replace an organisation's OpenID provider")
    .requiredOption('--issuer <url>', "the provider's issuer address")
    .requiredOption('--client-id <id>', 'the client registered with the provider')
    .option('--client-secret-stdin', "read the client's secret from standard input")
    .option('--claim <name>', 'the ID token claim that holds the User ID', 'sub')
    .addOption(dataOption())
    .action((id, options) =>
      withPlatform(options, async ({ store }) => {
        const clientSecret = options.clientSecretStdin ? (await text(process.stdin)).trim() : null;
        await saveOrg(store, { ...options, id, clientSecret });
        console.log(`${id}\t${options.issuer}`);
      }),
    );
}
