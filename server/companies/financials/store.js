import { Decimal } from '@fmd/core/decimal.js';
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

/**
 * `sharesOutstanding` is the count that a listed price may be multiplied by. It is null for a foreign
 * filer, whose listing may be a depositary receipt, and for several listed share classes.
 */
export async function readFundamentals(db, companyId, listings, today) {
  const fundamentals = await readColumn(db, companyId, 'fundamentals');
  if (!fundamentals) return null;
  const { reportedShares, sharesAsOf, foreignFiler, singleClass } = fundamentals;
  if (!reportedShares || foreignFiler || (!singleClass && listings.length > 1)) {
    return { ...fundamentals, sharesOutstanding: null };
  }
  const splits = listings.length
    ? await db
        .selectFrom('splits')
        .selectAll()
        .where('ric', '=', listings[0].ric)
        .where('day', '>', sharesAsOf)
        .where('day', '<=', today)
        .execute()
    : [];
  const shares = splits.reduce(
    (count, split) => count.times(split.sharesAfter).div(split.sharesBefore),
    new Decimal(reportedShares),
  );
  return { ...fundamentals, sharesOutstanding: shares.toFixed(0) };
}
