import { putRecords } from '../records.js';

export async function saveReport(trx, details, bytes) {
  const { id } = details;
  const base64 = Buffer.from(bytes).toString('base64');
  await putRecords(trx, 'reports', [{ ...details, entitlement: 'research' }]);
  await trx
    .insertInto('reportFiles')
    .values({ id, base64 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ base64 }))
    .execute();
}

export async function readReportFile(db, id) {
  const { base64 } = await db
    .selectFrom('reportFiles')
    .select('base64')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return Buffer.from(base64, 'base64');
}
