import { text } from 'node:stream/consumers';
import { ENTITLEMENTS, SIGN_IN_METHODS, STATUSES } from '@fmd/core/accounts.js';
import { getOrg } from '../../accounts/orgs.js';
import { dataOption, withPlatform } from '../data.js';

const users = () => import('../../accounts/users.js');

const withUserOptions = (command) =>
  command
    .option('--status <status>', `${STATUSES.join(', ')}; a new user is active`)
    .option('--entitlements <list>', `any of ${ENTITLEMENTS.join(',')}; "" for none`)
    .option('--method <method>', `${SIGN_IN_METHODS.join(', ')}; a new user has password`)
    .option('--password-stdin', 'read the password from standard input')
    .option('--name <name>', 'the name shown in the app')
    .option('--email <address>', 'where codes, alerts and invitations go')
    .option('--org <id>', 'the organisation, for single sign-on')
    .addOption(dataOption());

async function readFields(options) {
  return {
    subscriptionStatus: options.status,
    entitlements: options.entitlements?.split(/[\s,]+/).filter(Boolean),
    signInMethod: options.method,
    displayName: options.name,
    email: options.email,
    orgId: options.org,
    password: options.passwordStdin ? (await text(process.stdin)).replace(/\r?\n$/, '') : undefined,
  };
}

const describe = (user) =>
  [user.userId, user.subscriptionStatus, user.signInMethod, user.entitlements.join()].join('\t');

async function show(store, user) {
  console.log(describe(user));
  if (user.signInMethod === 'sso' && !(await getOrg(store.db, user.orgId))) {
    console.error(`This user cannot sign in until you run fmd org set ${user.orgId}.`);
  }
}

export function register(program) {
  const user = program.command('user').description('add, change and list subscribers');

  withUserOptions(user.command('add <id>'))
    .description('add a user')
    .action((userId, options) =>
      withPlatform(options, async ({ store }) => {
        const { addUser } = await users();
        await show(store, await addUser(store, { userId, ...(await readFields(options)) }));
      }),
    );

  withUserOptions(user.command('set <id>'))
    .description('change a user, and lift any stop on their sign-in')
    .action((userId, options) =>
      withPlatform(options, async ({ store }) => {
        const { changeUser } = await users();
        await show(store, await changeUser(store, userId, await readFields(options)));
      }),
    );

  user
    .command('list')
    .description('list the users')
    .addOption(dataOption())
    .action((options) =>
      withPlatform(options, async ({ store }) => {
        const { listUsers } = await users();
        for (const each of await listUsers(store.db)) console.log(describe(each));
      }),
    );
}
