import { required } from '../database/columns.js';

export async function up(db) {
  // Apart from minuteBars, which is pruned: what an operator imports is kept.
  await db.schema
    .createTable('importedBars')
    .addColumn('ric', 'text', required)
    .addColumn('time', 'bigint', required)
    .addColumn('open', 'text')
    .addColumn('high', 'text')
    .addColumn('low', 'text')
    .addColumn('close', 'text', required)
    .addColumn('volume', 'text')
    .addPrimaryKeyConstraint('importedBarsKey', ['ric', 'time'])
    .execute();

  // The daily bars that were summed from importedBars, and that a longer file may sum again.
  await db.schema
    .createTable('summedDays')
    .addColumn('ric', 'text', required)
    .addColumn('time', 'text', required)
    .addPrimaryKeyConstraint('summedDaysKey', ['ric', 'time'])
    .execute();
}
