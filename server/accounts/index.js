import { HOUR } from '@fmd/core/time.js';
import { createAttempts } from './attempts.js';
import { createAuthenticator } from './authenticate.js';
import { createCodeMethod } from './codes.js';
import { createFeedAuthenticator } from './feed-keys.js';
import { passwordMethod } from './passwords.js';
import { accountRoutes } from './routes.js';
import { createSigner } from './secrets.js';
import { createSessions } from './sessions.js';
import { createSsoMethod } from './sso.js';
import { getUserOfSession } from './users.js';

export async function createAccounts(platform, { mail }) {
  const { store, clock, duties } = platform;
  const signer = await createSigner(store);
  const sessions = createSessions(platform, signer);
  const attempts = createAttempts(platform);
  const methods = {
    password: passwordMethod,
    sso: createSsoMethod(platform, { attempts }),
    otp: createCodeMethod(platform, { mail, signer }),
  };

  const dropExpired = () =>
    store.write(async (trx) => {
      for (const table of ['sessions', 'challenges', 'attempts']) {
        await trx.deleteFrom(table).where('expiresAt', '<', clock.now()).execute();
      }
    });

  return {
    signer,
    openSession: sessions.open,
    authenticate: createAuthenticator(platform, signer),
    authenticateFeed: createFeedAuthenticator(platform),
    userOfSession: (sessionId) => getUserOfSession(store.db, sessionId),
    routes(app) {
      accountRoutes(app, { ...platform, sessions, attempts, methods });
      methods.sso.routes(app);
    },
    start: () => duties.hold('accounts', () => clock.every(HOUR, dropExpired)),
  };
}
