import { Refusal } from '@fmd/core/errors.js';
import { HOUR, MINUTE, SECOND } from '@fmd/core/time.js';

function tooMany(wait) {
  const span = wait > HOUR ? `${Math.ceil(wait / HOUR)} h` : `${Math.ceil(wait / MINUTE)} min`;
  return new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${span}.`, {
    retryAfter: Math.ceil(wait / SECOND),
  });
}

/** Counts one attempt against each of `limits`, or refuses and counts none. */
export async function countAttempt(trx, owner, limits, now) {
  const rows = await trx
    .selectFrom('attempts')
    .selectAll()
    .where('owner', '=', owner)
    .where('name', 'in', Object.keys(limits))
    .where('expiresAt', '>', now)
    .execute();
  const spent = rows.filter(({ name, count }) => count >= limits[name].limit);
  if (spent.length) throw tooMany(Math.max(...spent.map((row) => row.expiresAt)) - now);

  for (const [name, { window }] of Object.entries(limits)) {
    const row = rows.find((each) => each.name === name);
    const next = { count: (row?.count ?? 0) + 1, expiresAt: row?.expiresAt ?? now + window };
    await trx
      .insertInto('attempts')
      .values({ owner, name, ...next })
      .onConflict((conflict) => conflict.columns(['owner', 'name']).doUpdateSet(next))
      .execute();
  }
}

export const clearAttempts = (trx, owner) =>
  trx.deleteFrom('attempts').where('owner', '=', owner).execute();

/**
 * A user's attempts are counted in the database, so that a limit holds across restarts and servers.
 * `limits` is `{ name: { limit, window } }`.
 */
export function createAttempts({ store, clock }) {
  return {
    /** Counts before the attempt is tried, so that parallel guesses cannot slip past the limit. */
    count: (owner, limits) => store.write((trx) => countAttempt(trx, owner, limits, clock.now())),

    /** Takes back an attempt that turned out to be right. */
    forgive: (owner, limits) =>
      store.write((trx) =>
        trx
          .updateTable('attempts')
          .set((eb) => ({ count: eb('count', '-', 1) }))
          .where('owner', '=', owner)
          .where('name', 'in', Object.keys(limits))
          .execute(),
      ),
  };
}
