import { createHash } from 'node:crypto';
import { kindOfForm } from '@fmd/core/companies.js';
import { notFound } from '@fmd/core/errors.js';

const BATCH = 500;
const LONGEST_LIST = 2000;

/** Each section's order, as text. Lists run from the greatest down; events run forwards. */
const POSITIONS = {
  holders: ({ pctHeld }) => Number(pctHeld).toFixed(8).padStart(12, '0'),
  deals: ({ announced }) => announced,
  events: ({ start }) => start,
  filings: ({ filed }) => filed,
  reports: ({ published }) => published,
};

/** The same parts give the same id, which makes an import safe to repeat. */
export const recordId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

export async function putRecords(trx, section, records) {
  const rows = [...new Map(records.map((record) => [record.id, record])).values()].map(
    (record) => ({
      section,
      id: record.id,
      companyId: record.companyId,
      kind: section === 'filings' ? kindOfForm(record.form) : null,
      position: POSITIONS[section](record),
      record: JSON.stringify(record),
    }),
  );
  for (let from = 0; from < rows.length; from += BATCH) {
    await trx
      .insertInto('companyRecords')
      .values(rows.slice(from, from + BATCH))
      .onConflict((conflict) =>
        conflict.columns(['section', 'id']).doUpdateSet(({ ref }) => ({
          kind: ref('excluded.kind'),
          position: ref('excluded.position'),
          record: ref('excluded.record'),
        })),
      )
      .execute();
  }
  return rows.length;
}

/** The section from its greatest position down or, given `from`, from that position up. */
export async function listRecords(
  db,
  section,
  companyId,
  { from, kind, limit = LONGEST_LIST } = {},
) {
  const direction = from ? 'asc' : 'desc';
  const rows = await db
    .selectFrom('companyRecords')
    .select('record')
    .where('companyId', '=', companyId)
    .where('section', '=', section)
    .$if(Boolean(from), (query) => query.where('position', '>=', from))
    .$if(Boolean(kind), (query) => query.where('kind', '=', kind))
    .orderBy('position', direction)
    .orderBy('id', direction)
    .limit(limit)
    .execute();
  return rows.map(({ record }) => JSON.parse(record));
}

export const clearSection = (trx, section, companyId) =>
  trx
    .deleteFrom('companyRecords')
    .where('companyId', '=', companyId)
    .where('section', '=', section)
    .execute();

export async function getRecord(db, section, id) {
  const row = await db
    .selectFrom('companyRecords')
    .select('record')
    .where('section', '=', section)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('This is no longer available.');
  return JSON.parse(row.record);
}
