import { primary, required } from '../database/columns.js';

export async function up(db) {
  await db.schema
    .createTable('meta')
    .addColumn('key', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('events')
    .addColumn('seq', 'bigint', primary)
    .addColumn('topic', 'text', required)
    .addColumn('message', 'text', required)
    .execute();
}
