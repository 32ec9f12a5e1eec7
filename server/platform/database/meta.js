/** The key of when the database was last restored from a backup. */
export const RESTORED_AT = 'restoredAt';

/** Single JSON values that describe the store, such as its signing key or a counter. */
export async function readMeta(db, key) {
  const row = await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst();
  return row && JSON.parse(row.value);
}

/**
 * The least that a counter may stand at. Clients may hold numbers that a restore lost, so counters
 * go on from its time, in hundredths of a second: ahead of any earlier count, and below 2 ** 40.
 */
export const counterFloor = async (db) => Math.floor(((await readMeta(db, RESTORED_AT)) ?? 0) / 10);

export async function writeMeta(trx, key, content) {
  const value = JSON.stringify(content);
  await trx
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}
