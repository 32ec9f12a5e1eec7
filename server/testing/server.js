import { ENTITLEMENTS } from '@fmd/core/accounts.js';
import { addFeedKey } from '../accounts/feed-keys.js';
import { addUser, findUserRow } from '../accounts/users.js';
import { buildServer } from '../build.js';
import { readConfig } from '../platform/config.js';
import { openPlatform } from '../platform/index.js';
import { backendFor, dropBackend } from './backend.js';
import { createTestClock } from './clock.js';
import { temporaryFolder } from './files.js';

export const PASSWORD = 'correct horse battery';

/**
 * The real server on a test clock (or the system's, with `clock: null`), stopped when test `t`
 * ends. `durable` keeps its data on disk, for `restart()` and for commands run beside it.
 * `sqlite` is for a test of SQLite itself, which `npm run test:cluster` must not put on PostgreSQL.
 */
export async function startServer(t, options = {}) {
  const { now, clock = createTestClock(now), durable, sqlite, log, ...settings } = options;
  const { dataDir = durable ? temporaryFolder() : null } = settings;
  const backend = sqlite || settings.databaseUrl ? {} : await backendFor(dataDir);
  const config = readConfig(
    // Tests and benchmarks squeeze hours of requests into seconds.
    { FMD_RATE_LIMIT: '1000000' },
    { logLevel: 'error', dataDir, ...backend, ...settings },
  );
  const server = {};
  let running;
  let feeds = 0;

  async function start() {
    running = await buildServer(await openPlatform(config, { clock, log }));
    await running.start();
    Object.assign(server, running, { start, stop });
  }

  async function stop() {
    const stopping = running;
    running = null;
    await stopping?.stop();
  }

  /** Calls answer `{ status, headers, body }`. `token` is a string or an async function. */
  function client(token) {
    const call = (method) => async (url, payload, headers) => {
      const bearer = typeof token === 'function' ? await token() : token;
      const response = await server.app.inject({
        method,
        url,
        payload,
        headers: { ...(bearer && { authorization: `Bearer ${bearer}` }), ...headers },
      });
      const json = response.headers['content-type']?.includes('json');
      const body = json ? response.json() : response.body;
      return { status: response.statusCode, headers: response.headers, body };
    };
    return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
  }

  await start();
  t.after(async () => {
    await stop();
    if (!dataDir) await dropBackend(backend);
  });

  return Object.assign(server, {
    client,
    anonymous: client(),

    async restart() {
      await stop();
      await start();
    },

    /** Listens on a free loopback port and gives the address. */
    listen: () => server.app.listen({ host: '127.0.0.1', port: 0 }),

    /** Adds the user if new, signs in, and keeps the token fresh as the clock moves. */
    async signIn(userId = 'analyst', fields = {}) {
      if (!(await findUserRow(server.store.db, userId))) {
        const defaults = { entitlements: ENTITLEMENTS, email: `${userId}@example.com` };
        await addUser(server.store, { userId, password: PASSWORD, ...defaults, ...fields });
      }
      let tokens = (await server.anonymous.post('/auth/token', { userId, password: PASSWORD }))
        .body;
      async function token() {
        if (Date.parse(tokens.expiresAt) <= server.clock.now()) {
          tokens = (await server.anonymous.post('/auth/token', { userId, password: PASSWORD }))
            .body;
        }
        return tokens.accessToken;
      }
      const session = client(token);
      return { ...session, token, user: (await session.get('/me')).body };
    },

    async feed(name = `feed-${++feeds}`) {
      const key = await addFeedKey(server.store, name, server.clock.now());
      return { ...client(key), key };
    },
  });
}
