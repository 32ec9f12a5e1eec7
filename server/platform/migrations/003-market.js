import { primary, required } from '../database/columns.js';

export async function up(db) {
  await db.schema
    .createTable('companies')
    .addColumn('id', 'text', primary)
    .addColumn('cik', 'text', (column) => column.unique())
    .addColumn('name', 'text', required)
    .addColumn('sector', 'text')
    .addColumn('country', 'text')
    .addColumn('details', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();

  // `details` is the JSON of an instrument's other fields, which depend on its asset class.
  await db.schema
    .createTable('instruments')
    .addColumn('ric', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('assetClass', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('exchange', 'text', required)
    .addColumn('companyId', 'text')
    .addColumn('details', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
  await db.schema
    .createIndex('instrumentsByCompany')
    .on('instruments')
    .column('companyId')
    .execute();

  const createBars = (table, timeType) =>
    db.schema
      .createTable(table)
      .addColumn('ric', 'text', required)
      .addColumn('time', timeType, required)
      .addColumn('open', 'text')
      .addColumn('high', 'text')
      .addColumn('low', 'text')
      .addColumn('close', 'text', required)
      .addColumn('volume', 'text')
      .addPrimaryKeyConstraint(`${table}Key`, ['ric', 'time'])
      .execute();
  await createBars('minuteBars', 'bigint');
  await createBars('dailyBars', 'text');

  // From the trading day `day` on, `sharesBefore` shares are `sharesAfter`. A split waits in
  // announcedSplits until that day begins.
  for (const table of ['splits', 'announcedSplits']) {
    await db.schema
      .createTable(table)
      .addColumn('ric', 'text', required)
      .addColumn('day', 'text', required)
      .addColumn('sharesBefore', 'text', required)
      .addColumn('sharesAfter', 'text', required)
      .addPrimaryKeyConstraint(`${table}Key`, ['ric', 'day'])
      .execute();
  }

  await db.schema
    .createTable('symbolChanges')
    .addColumn('seq', 'bigint', required)
    .addColumn('ric', 'text', required)
    .addColumn('newRic', 'text', required)
    .execute();

  // `state` is the JSON of a quote in the live or the delayed book, at the last checkpoint.
  await db.schema
    .createTable('quotes')
    .addColumn('book', 'text', required)
    .addColumn('ric', 'text', required)
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('quotesKey', ['book', 'ric'])
    .execute();

  // One server's samples of one second. `samples` is last, so that SQLite scans without reading it.
  await db.schema
    .createTable('quoteJournal')
    .addColumn('id', 'bigint', primary)
    .addColumn('seq', 'bigint', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('newest', 'bigint', required)
    .addColumn('server', 'text', required)
    .addColumn('fed', 'integer', required)
    .addColumn('samples', 'text', required)
    .execute();
}
