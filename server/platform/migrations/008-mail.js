import { primary, required } from '../database/columns.js';

export async function up(db) {
  // `content` is emptied once a mail is settled, since it may hold a sign-in code.
  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', primary)
    .addColumn('content', 'text')
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('outboxUnsettled')
    .on('outbox')
    .columns(['expiresAt', 'dueAt'])
    .where('dueAt', 'is not', null)
    .execute();
}
