import { invalid } from '@fmd/core/errors.js';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

export async function saveOrg(store, { id, issuer, clientId, clientSecret = null, claim = 'sub' }) {
  const url = URL.canParse(issuer) && new URL(issuer);
  if (
    url?.protocol !== 'https:' &&
    !(url?.protocol === 'http:' && LOOPBACK.includes(url.hostname))
  ) {
    throw invalid('The issuer must be an https address.');
  }
  const row = { id, issuer, clientId, clientSecret, claim };
  await store.write((trx) =>
    trx
      .insertInto('orgs')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute(),
  );
}

export const getOrg = (db, id) =>
  db.selectFrom('orgs').selectAll().where('id', '=', id).executeTakeFirst();
