import { commonListings } from './listings.js';
import { buildStatements } from './statements.js';

const factKey = ({ concept, unit, start, end, filing }) =>
  [concept, unit, start, end, filing].join();

async function readColumn(db, companyId, column) {
  const row = await db
    .selectFrom('financials')
    .select(column)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return row ? JSON.parse(row[column]) : null;
}

/** Merges with the facts already kept, so that an older file never undoes a newer one. */
export async function saveFacts(trx, companyId, added) {
  const kept = (await readColumn(trx, companyId, 'facts')) ?? [];
  const facts = [...new Map([...kept, ...added].map((fact) => [factKey(fact), fact])).values()];
  const statements = buildStatements(facts);
  const columns = Object.fromEntries(
    Object.entries({ ...statements, facts }).map(([name, value]) => [name, JSON.stringify(value)]),
  );
  await trx
    .insertInto('financials')
    .values({ companyId, ...columns })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(columns))
    .execute();
}

export const readFinancials = async (db, companyId, period) =>
  (await readColumn(db, companyId, period)) ?? { currency: null, periods: [] };

/** Headline figures. `commonShares` are the `listings` whose price the share count may multiply. */
export async function readFundamentals(db, companyId, listings) {
  const fundamentals = await readColumn(db, companyId, 'fundamentals');
  return fundamentals && { ...fundamentals, commonShares: commonListings(listings, fundamentals) };
}
