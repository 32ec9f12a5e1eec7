import { addDays } from '@fmd/core/time.js';

/** The runs of days that bar files supplied, newest first. Those of one table never overlap. */
export async function readSpans(db, ric) {
  const query = db.selectFrom('importedSpans').selectAll().where('ric', '=', ric);
  const rows = await query.orderBy('lastDay', 'desc').execute();
  return rows.map((row) => ({ ...row, splits: JSON.parse(row.splits) }));
}

/** Records a file's span, and cuts those of earlier files back to the days that they still supply. */
export async function saveSpan(trx, span) {
  const { ric, bars, firstDay, lastDay } = span;
  const overlapped = await trx
    .deleteFrom('importedSpans')
    .where('ric', '=', ric)
    .where('bars', '=', bars)
    .where('firstDay', '<=', lastDay)
    .where('lastDay', '>=', firstDay)
    .returningAll()
    .execute();
  const remains = overlapped
    .flatMap((old) => [
      { ...old, lastDay: addDays(firstDay, -1) },
      { ...old, firstDay: addDays(lastDay, 1) },
    ])
    .filter((part) => part.firstDay <= part.lastDay);
  const added = { ...span, splits: JSON.stringify(span.splits) };
  await trx
    .insertInto('importedSpans')
    .values([...remains, added])
    .execute();
}
