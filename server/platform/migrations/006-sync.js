import { ownedByUser, required } from '../database/columns.js';

export async function up(db) {
  // A deleted record keeps its row, so that a device that was away cannot create it again.
  await db.schema
    .createTable('records')
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('fields', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .addPrimaryKeyConstraint('recordsKey', ['owner', 'kind', 'id'])
    .execute();

  // The first reply to each Idempotency-Key.
  await db.schema
    .createTable('receipts')
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('reply', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('receiptsKey', ['owner', 'key'])
    .execute();
  await db.schema.createIndex('receiptsByAge').on('receipts').column('createdAt').execute();
}
