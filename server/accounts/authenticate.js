import { SECOND } from '@fmd/core/time.js';
import { LRUCache } from 'lru-cache';
import { signedOut } from './sessions.js';
import { getUserOfSession } from './users.js';

/** Gives `authenticate(accessToken)`: `{ user, sessionId, expiresAt }`, or a 401. */
export function createAuthenticator({ store, bus, clock }, signer) {
  // Events empty the cache, and a read that raced with one is not kept.
  const users = new LRUCache({ max: 50_000, ttl: 30 * SECOND });
  let changes = 0;
  bus.subscribe('session.ended', ({ sessionId }) => {
    changes += 1;
    users.delete(sessionId);
  });
  bus.subscribe('user.changed', () => {
    changes += 1;
    users.clear();
  });

  async function loadUser(sessionId) {
    const before = changes;
    const user = await getUserOfSession(store.db, sessionId);
    if (!user) throw signedOut();
    if (before === changes) users.set(sessionId, user);
    return user;
  }

  return async function authenticate(accessToken) {
    const claims = signer.verify('access', accessToken);
    if (!claims || claims.expiresAt <= clock.now()) throw signedOut();
    return { ...claims, user: users.get(claims.sessionId) ?? (await loadUser(claims.sessionId)) };
  };
}
