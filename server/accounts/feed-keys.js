import { invalid, notFound, Refusal } from '@fmd/core/errors.js';
import { digest, randomSecret } from './secrets.js';

export async function addFeedKey(store, name, now) {
  if (!/^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,63}$/u.test(name)) {
    throw invalid('A key name has up to 64 letters, digits, spaces, dots, dashes or underscores.');
  }
  const key = `fmd_${randomSecret()}`;
  const added = await store.write((trx) =>
    trx
      .insertInto('feedKeys')
      .values({ name, hash: digest(key), createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirst(),
  );
  if (!added) throw invalid(`The key ${name} already exists. Remove it, or use another name.`);
  return key;
}

export const listFeedKeys = (db) =>
  db.selectFrom('feedKeys').select(['name', 'createdAt']).orderBy('name').execute();

export const removeFeedKey = (store, name) =>
  store.write(async (trx, announce) => {
    const result = await trx.deleteFrom('feedKeys').where('name', '=', name).executeTakeFirst();
    if (!result.numDeletedRows) throw notFound(`There is no key ${name}.`);
    await announce('feed.revoked', { name });
  });

/** Gives `authenticateFeed(key)`: `{ name }`, or a 401. Known keys outlast a database outage. */
export function createFeedAuthenticator({ store, bus }) {
  let known = new Map();
  bus.subscribe('feed.revoked', () => {
    known = new Map();
  });

  return async function authenticateFeed(key) {
    const hash = digest(typeof key === 'string' ? key : '');
    const cache = known;
    const feed =
      cache.get(hash) ??
      (await store.db
        .selectFrom('feedKeys')
        .select('name')
        .where('hash', '=', hash)
        .executeTakeFirst());
    if (!feed) throw new Refusal(401, 'unauthenticated', 'A valid feed key is needed.');
    cache.set(hash, feed);
    return feed;
  };
}
