import { Refusal } from '@fmd/core/errors.js';
import { MINUTE, SECOND } from '@fmd/core/time.js';

/** Counts attempts in the database, so that a limit holds across restarts and servers. */
export function createAttempts({ store, clock }) {
  return {
    /** Counts one attempt before it is tried, and refuses once `limit` are made in `window`. */
    count: (key, { limit, window }) =>
      store.write(async (trx) => {
        const now = clock.now();
        const row = await trx
          .selectFrom('signInAttempts')
          .selectAll()
          .where('key', '=', key)
          .where('expiresAt', '>', now)
          .executeTakeFirst();
        if (row?.count >= limit) {
          const minutes = Math.ceil((row.expiresAt - now) / MINUTE);
          throw new Refusal(
            429,
            'too_many_attempts',
            `Too many attempts. Try again in ${minutes} min.`,
            {
              retryAfter: Math.ceil((row.expiresAt - now) / SECOND),
            },
          );
        }
        const next = { count: (row?.count ?? 0) + 1, expiresAt: row?.expiresAt ?? now + window };
        await trx
          .insertInto('signInAttempts')
          .values({ key, ...next })
          .onConflict((conflict) => conflict.column('key').doUpdateSet(next))
          .execute();
      }),

    /** Takes back one attempt that turned out to be right. */
    forgive: (key) =>
      store.write((trx) =>
        trx
          .updateTable('signInAttempts')
          .set((eb) => ({ count: eb('count', '-', 1) }))
          .where('key', '=', key)
          .execute(),
      ),
  };
}
