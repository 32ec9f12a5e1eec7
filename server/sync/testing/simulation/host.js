import { buildServer } from '../../../build.js';
import { readConfig } from '../../../platform/config.js';
import { openStore } from '../../../platform/database/store.js';
import { openPlatform } from '../../../platform/index.js';
import { createTestClock } from '../../../testing/clock.js';

/**
 * The real server on a store and a clock that outlive it. A killed server commits nothing more and
 * is not given the chance to stop, so all that it held in memory is lost. `onPush` hears what it would stream.
 */
export async function startHost(onPush) {
  const config = readConfig({ FMD_RATE_LIMIT: '1000000' }, { logLevel: 'silent' });
  const clock = createTestClock();
  const store = await openStore(config);
  let life;

  async function build() {
    const own = { commitsLeft: Infinity, stops: [] };
    const untilKilled =
      (start) =>
      (...args) => {
        own.stops.push(start(...args));
        return own.stops.at(-1);
      };
    const platform = await openPlatform(config, {
      clock: { ...clock, after: untilKilled(clock.after), every: untilKilled(clock.every) },
      store: {
        ...store,
        onAnnounced: untilKilled(store.onAnnounced),
        write: (work) =>
          store.write(async (trx, announce) => {
            const result = await work(trx, announce);
            if (own.commitsLeft-- <= 0) throw new Error('Killed before the commit');
            return result;
          }),
      },
    });
    life = own;
    host.server = await buildServer(platform);
    host.server.bus.subscribe('stream.user', onPush);
    await host.server.start();
  }

  const host = {
    clock,
    store,
    killAfter: (commits) => (life.commitsLeft = commits),

    /** The timers of a server that is being killed may fail. */
    wait: (ms) =>
      clock.jumpTo(clock.now() + ms).catch((error) => {
        if (life.commitsLeft >= 0) throw error;
      }),

    async restart() {
      life.commitsLeft = 0;
      for (const stop of life.stops) stop();
      await host.server.app.close();
      await build();
    },

    /** A client in the shape of the test server's. */
    client(token) {
      const call = (method) => async (url, payload, more) => {
        const headers = { ...(token && { authorization: `Bearer ${token}` }), ...more };
        const response = await host.server.app.inject({ method, url, payload, headers });
        return { status: response.statusCode, body: response.body && response.json() };
      };
      return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
    },
  };
  await build();
  return host;
}
