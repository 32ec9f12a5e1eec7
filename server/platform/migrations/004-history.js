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

  // The days that each bar file supplied, since a file may hold prices already adjusted for splits.
  // `adjusted` is what the operator said, and `splits` the JSON of those that the file marks.
  await db.schema
    .createTable('importedSpans')
    .addColumn('ric', 'text', required)
    .addColumn('bars', 'text', required)
    .addColumn('firstDay', 'text', required)
    .addColumn('lastDay', 'text', required)
    .addColumn('importedOn', 'text', required)
    .addColumn('adjusted', 'text')
    .addColumn('splits', 'text', required)
    .addPrimaryKeyConstraint('importedSpansKey', ['ric', 'bars', 'firstDay'])
    .execute();
}
