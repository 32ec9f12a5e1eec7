import { notFound, Refusal } from '@fmd/core/errors.js';
import { getRecord, putRecords } from '../records.js';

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
    .executeTakeFirstOrThrow(() => notFound('This is no longer available.'));
  return Buffer.from(base64, 'base64');
}

export async function removeReport(trx, id) {
  const report = await getRecord(trx, 'reports', id).catch((error) => {
    throw error instanceof Refusal ? notFound(`There is no report ${id}.`) : error;
  });
  await trx
    .deleteFrom('companyRecords')
    .where('section', '=', 'reports')
    .where('id', '=', id)
    .execute();
  await trx.deleteFrom('reportFiles').where('id', '=', id).execute();
  return report;
}
