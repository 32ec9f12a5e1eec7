import { toUtcDay } from '@fmd/core/time.js';
import { readJson } from '../../importing/json.js';
import { padCik, saveCompanies } from '../../market/reference.js';

/** The id of the company that an id, an instrument code or a CIK names. */
export async function findCompanyId(db, name) {
  const first = (table, column, key, value) =>
    db.selectFrom(table).select(`${column} as id`).where(key, '=', value).executeTakeFirst();
  const found =
    (await first('companies', 'id', 'id', name)) ??
    (await first('instruments', 'companyId', 'ric', name)) ??
    (await first('instruments', 'companyId', 'ric', name.toUpperCase())) ??
    (await first('companies', 'id', 'id', name.toLowerCase())) ??
    (await first('companies', 'id', 'cik', padCik(name)));
  return found?.id ?? null;
}

export async function readSecFile(file) {
  const document = await readJson(file);
  if (!/^\d{1,10}$/.test(document?.cik)) throw new Error('It has no "cik", as SEC files do.');
  return document;
}

/** The company with this CIK, added if new. A known one keeps the name that it has. */
export async function companyOfCik(store, cik, name) {
  const known = await store.db
    .selectFrom('companies')
    .select('id')
    .where('cik', '=', padCik(cik))
    .executeTakeFirst();
  if (known) return known.id;
  const printable = typeof name === 'string' && name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const [id] = await saveCompanies(store, [{ cik, name: printable || `CIK ${cik}` }]);
  return id;
}

/** `Date.parse` alone would take 30 February. */
export const isDay = (text) =>
  typeof text === 'string' &&
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  toUtcDay(Date.parse(text) || 0) === text;
