import { primary, required } from '../database/columns.js';

export async function up(db) {
  // The tables are built at import, so a read costs one row. `facts` is kept to merge later files.
  await db.schema
    .createTable('financials')
    .addColumn('companyId', 'text', primary)
    .addColumn('fundamentals', 'text', required)
    .addColumn('annual', 'text', required)
    .addColumn('quarterly', 'text', required)
    .addColumn('facts', 'text', required)
    .execute();

  // Holders, deals, events, filings and reports are only ever listed by company, in `position` order.
  await db.schema
    .createTable('companyRecords')
    .addColumn('section', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('companyId', 'text', required)
    .addColumn('kind', 'text')
    .addColumn('position', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('companyRecordsKey', ['section', 'id'])
    .execute();
  await db.schema
    .createIndex('companyRecordsByCompany')
    .on('companyRecords')
    .columns(['companyId', 'section', 'position', 'id'])
    .execute();

  await db.schema
    .createTable('reportFiles')
    .addColumn('id', 'text', primary)
    .addColumn('base64', 'text', required)
    .execute();
}
