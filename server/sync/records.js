import { RESTORE_DAYS } from '@fmd/core/sync/kinds.js';
import { DAY, SECOND, toInstant } from '@fmd/core/time.js';
import { RESTORED_AT, readMeta } from '../platform/database/meta.js';

// Room for every live record of a full account, and for over 300 deleted ones.
const MAX_SYNCED = 500;

export const toRecord = (row) => ({
  ...JSON.parse(row.fields),
  id: row.id,
  version: row.version,
  createdAt: toInstant(row.createdAt),
  updatedAt: toInstant(row.updatedAt),
  ...(row.deletedAt != null && { deletedAt: toInstant(row.deletedAt) }),
});

export const restorableSince = (now) => now - RESTORE_DAYS * DAY;

const rowsOfKind = (db, kind) => db.selectFrom('records').selectAll().where('kind', '=', kind.name);

/**
 * Every user's rows that may name `ric`, deleted ones too. The database picks them, as reading all
 * rows would hold up prices. A few others may come along, since LIKE is not exact.
 */
export const rowsNaming = (db, kind, ric) =>
  rowsOfKind(db, kind)
    .where('fields', 'like', `%${JSON.stringify(ric).replace(/[%\\]/g, '_')}%`)
    .execute();

const rowsOf = (db, kind, owner) => rowsOfKind(db, kind).where('owner', '=', owner);

export const findRow = (db, kind, owner, id) =>
  rowsOf(db, kind, owner).where('id', '=', id).executeTakeFirst();

export const liveRows = (db, kind, owner) =>
  rowsOf(db, kind, owner)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/**
 * All of a user's rows that are live or can be restored. It is one query, so that a record being
 * deleted or restored at this moment cannot be missed.
 */
export const syncedRows = (db, owner, now) =>
  db
    .selectFrom('records')
    .selectAll()
    .where('owner', '=', owner)
    .where((eb) => eb('deletedAt', 'is', null).or('deletedAt', '>', restorableSince(now)))
    .orderBy('deletedAt', (order) => order.desc().nullsFirst())
    .limit(MAX_SYNCED)
    .execute();

/** Records as clients see them, with whatever their kind keeps outside the version. */
export async function present(db, kind, owner, rows) {
  const records = rows.map(toRecord);
  return kind.decorate && records.length > 0 ? kind.decorate(db, owner, records) : records;
}

/**
 * Devices may hold versions that were lost in a restore, and a write from one must never pass for
 * current. So a restored record skips a version for each second in which it could have been edited.
 */
async function nextVersion(trx, { version, updatedAt }) {
  const lostTime = ((await readMeta(trx, RESTORED_AT)) ?? 0) - updatedAt;
  return version + 1 + Math.max(0, Math.ceil(lostTime / SECOND));
}

/** Stores the version after `previous` (a row, if there is one) and tells the owner's devices. */
export async function saveVersion(trx, announce, kind, change) {
  const { owner, id, previous, fields, now, deletedAt = null, byServer = false } = change;
  const next = {
    version: previous ? await nextVersion(trx, previous) : 1,
    fields: fields ? JSON.stringify(fields) : previous.fields,
    updatedAt: now,
    deletedAt,
  };
  const row = { owner, kind: kind.name, id, createdAt: previous?.createdAt ?? now, ...next };
  await trx
    .insertInto('records')
    .values(row)
    .onConflict((conflict) => conflict.columns(['owner', 'kind', 'id']).doUpdateSet(next))
    .execute();
  await kind.onWrite?.(trx, announce, {
    owner,
    record: toRecord(row),
    previous: previous ? toRecord(previous) : null,
    byServer,
  });
  const [record] = await present(trx, kind, owner, [row]);
  await announce('record.changed', { owner, kind: kind.name, id, deleted: deletedAt != null });
  await announce('stream.user', { owner, message: { type: 'record', kind: kind.name, record } });
  return record;
}
