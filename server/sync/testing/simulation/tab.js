import { createCredentials, timeTokens } from '@fmd/core/sync/credentials.js';
import { callServer, openDevice } from '../device.js';

const never = () => new Promise(() => {});

/**
 * One running copy of the app on `disk`, with its real engine and token refresh. It can be killed
 * between any two writes to storage, and `boot()` starts it again from what was stored.
 */
export function createTab(disk, { host, network, ledger, owner, unique, tamper, counts }) {
  const { now } = host.clock;
  let storedTokens = null;
  let life = { writesLeft: 0 };

  const call = (request, token) =>
    network.call(async () => {
      const send = (sent) => callServer(host.client(token), sent);
      const reply = await tamper(request, send).catch((error) => {
        if (error.status === 401) counts.tokensRefused += 1;
        throw error;
      });
      if (request.key) ledger.accepted(request);
      return reply;
    });

  async function boot() {
    life.writesLeft = 0;
    const own = { writesLeft: Infinity };
    life = own;
    const mortal =
      (change) =>
      (...args) =>
        own.writesLeft-- > 0 ? change(...args) : never();

    storedTokens ??= timeTokens(await host.server.accounts.openSession(owner), now());
    const credentials = createCredentials(storedTokens, {
      now,
      renew: ({ refreshToken }) =>
        call({ method: 'post', url: '/auth/refresh', body: { refreshToken } }),
      onRenewed: mortal((tokens) => (storedTokens = tokens)),
      // A forced return to Sign-in: the same user signs in at the next boot.
      onRefused: mortal(() => {
        storedTokens = null;
        own.writesLeft = 0;
      }),
    });
    const storage = {
      ...disk,
      remove: mortal(disk.remove),
      write: mortal((key, text) => {
        if (key.includes('/edits/')) ledger.stored(JSON.parse(text).value);
        return disk.write(key, text);
      }),
    };
    const transport = (request) =>
      own.writesLeft > 0 ? credentials.authorise((token) => call(request, token)) : never();
    tab.app = await openDevice(transport, { storage, newId: unique, now });
    tab.app.sync();
  }

  const tab = {
    boot,
    isDead: () => life.writesLeft <= 0,
    killAfter: (writes) => (life.writesLeft = Math.min(writes, life.writesLeft)),
  };
  return tab;
}
