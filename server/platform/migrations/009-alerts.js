import { ownedByUser, primary, required } from '../database/columns.js';

export async function up(db) {
  // A rule's write sets `version`, `armedVersion` and `changedAt`; the engine alone writes `state`.
  await db.schema
    .createTable('alertStates')
    .addColumn('key', 'text', primary)
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('ruleId', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('armedVersion', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .execute();
  await db.schema.createIndex('alertStatesByOwner').on('alertStates').column('owner').execute();

  await db.schema
    .createTable('fires')
    .addColumn('seq', 'bigint', primary)
    .addColumn('id', 'text', required)
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('ruleId', 'text')
    .addColumn('firedAt', 'bigint', required)
    .addColumn('payload', 'text', required)
    .addColumn('read', 'integer', required)
    .addColumn('push', 'text')
    .addColumn('email', 'text')
    .addColumn('mailId', 'text')
    .execute();
  await db.schema.createIndex('firesByOwner').on('fires').columns(['owner', 'seq']).execute();
  await db.schema.createIndex('firesByTime').on('fires').column('firedAt').execute();
  await db.schema.createIndex('firesByMail').on('fires').column('mailId').execute();

  // A device is a session, so it is unregistered however that session ends.
  await db.schema
    .createTable('devices')
    .addColumn('id', 'text', (column) =>
      primary(column).references('sessions.id').onDelete('cascade'),
    )
    .addColumn('platform', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('registeredAt', 'bigint', required)
    .addColumn('deliveredSeq', 'bigint', required)
    .execute();
}
