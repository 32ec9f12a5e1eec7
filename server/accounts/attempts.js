import { Refusal } from '@fmd/core/errors.js';
import { DAY, HOUR, MINUTE, SECOND } from '@fmd/core/time.js';

const ADDRESS_KNOWN_FOR = 90 * DAY;

function tooMany(wait) {
  const span = wait > HOUR ? `${Math.ceil(wait / HOUR)} h` : `${Math.ceil(wait / MINUTE)} min`;
  return new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${span}.`, {
    retryAfter: Math.ceil(wait / SECOND),
  });
}

const keepCount = (trx, owner, name, next) =>
  trx
    .insertInto('attempts')
    .values({ owner, name, ...next })
    .onConflict((conflict) => conflict.columns(['owner', 'name']).doUpdateSet(next))
    .execute();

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
    await keepCount(trx, owner, name, next);
  }
}

export const clearAttempts = (trx, owner) =>
  trx.deleteFrom('attempts').where('owner', '=', owner).execute();

/**
 * A user's attempts are counted in the database, so that a limit holds across restarts and servers.
 * `limits` is `{ name: { limit, window } }`.
 */
export function createAttempts({ store, clock }) {
  const signedInFrom = (address) => `signed in from ${address}`;

  return {
    /** Addresses that the user has signed in from share an allowance that no stranger can use up. */
    async allowanceFor(owner, address, limits) {
      const known = await store.db
        .selectFrom('attempts')
        .select('name')
        .where('owner', '=', owner)
        .where('name', '=', signedInFrom(address))
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst();
      if (!known) return limits;
      return Object.fromEntries(
        Object.entries(limits).map(([name, limit]) => [`known ${name}`, limit]),
      );
    },

    /** Counts before the attempt is tried, so that parallel guesses cannot slip past the limit. */
    count: (owner, limits) => store.write((trx) => countAttempt(trx, owner, limits, clock.now())),

    /** Takes back an attempt that turned out to be right, and remembers its address. */
    forgive: (owner, address, limits) =>
      store.write(async (trx) => {
        await trx
          .updateTable('attempts')
          .set((eb) => ({ count: eb('count', '-', 1) }))
          .where('owner', '=', owner)
          .where('name', 'in', Object.keys(limits))
          .execute();
        const expiresAt = clock.now() + ADDRESS_KNOWN_FOR;
        await keepCount(trx, owner, signedInFrom(address), { count: 0, expiresAt });
      }),
  };
}
