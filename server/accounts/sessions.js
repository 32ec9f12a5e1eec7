import { randomUUID } from 'node:crypto';
import { Refusal } from '@fmd/core/errors.js';
import { DAY, MINUTE, SECOND, toInstant } from '@fmd/core/time.js';
import { digest, randomSecret } from './secrets.js';

const ACCESS_LIFE = 15 * MINUTE;
export const SESSION_LIFE = 30 * DAY;

export const signedOut = () =>
  new Refusal(401, 'unauthenticated', 'Your session has ended. Sign in again.');

export async function endSessions(trx, announce, column, value) {
  const ended = await trx
    .deleteFrom('sessions')
    .where(column, '=', value)
    .returning(['id', 'owner'])
    .execute();
  for (const { id, owner } of ended) await announce('session.ended', { sessionId: id, owner });
}

export function createSessions({ store, clock }, signer) {
  function tokens({ id: sessionId, owner }, secret) {
    const expiresAt = clock.now() + ACCESS_LIFE;
    return {
      accessToken: signer.sign('access', { sessionId, expiresAt }),
      refreshToken: `${sessionId}.${secret}`,
      expiresAt: toInstant(expiresAt),
      owner,
      expiresIn: ACCESS_LIFE / SECOND,
    };
  }

  /** `isLive` finds the session of its current token, or of the one before: a reply may be lost. */
  function readRefreshToken(refreshToken) {
    const [id, secret = ''] = refreshToken.split('.');
    const hash = digest(secret);
    const isLive = (eb) =>
      eb.and([
        eb('id', '=', id),
        eb('expiresAt', '>', clock.now()),
        eb.or([eb('refreshHash', '=', hash), eb('previousHash', '=', hash)]),
      ]);
    return { id, secret, isLive };
  }

  function findByRefreshToken(db, refreshToken) {
    const { isLive } = readRefreshToken(refreshToken);
    return db.selectFrom('sessions').select('id').where(isLive).executeTakeFirst();
  }

  return {
    async open(owner) {
      const id = randomUUID();
      const secret = randomSecret();
      const row = { id, owner, refreshHash: digest(secret), expiresAt: clock.now() + SESSION_LIFE };
      await store.write((trx) => trx.insertInto('sessions').values(row).execute());
      return tokens(row, secret);
    },

    // The next secret follows from the one presented, so a retry, or a second browser tab, gets
    // the same token again. A token dies once its successor has been used.
    async refresh(refreshToken) {
      const { id, secret, isLive } = readRefreshToken(refreshToken);
      const next = signer.mac('refresh', secret);
      const session = await store.writeRow((db) =>
        db
          .updateTable('sessions')
          .set({
            previousHash: digest(secret),
            refreshHash: digest(next),
            expiresAt: clock.now() + SESSION_LIFE,
          })
          .where(isLive)
          .returning('owner')
          .executeTakeFirst(),
      );
      if (!session) throw signedOut();
      return tokens({ id, ...session }, next);
    },

    end: ({ accessToken, refreshToken }) =>
      store.write(async (trx, announce) => {
        const id =
          signer.verify('access', accessToken)?.sessionId ??
          (refreshToken && (await findByRefreshToken(trx, refreshToken))?.id);
        if (id) await endSessions(trx, announce, 'id', id);
      }),
  };
}
