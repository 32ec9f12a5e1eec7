/** The key of when the database was last restored from a backup. */
export const RESTORED_AT = 'restoredAt';

/** Single JSON values that describe the store, such as its signing key or a counter. */
export async function readMeta(db, key) {
  const row = await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst();
  return row && JSON.parse(row.value);
}

export async function writeMeta(trx, key, content) {
  const value = JSON.stringify(content);
  await trx
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}
