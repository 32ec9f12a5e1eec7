import { DAY } from '@fmd/core/time.js';
import { loadCalendars } from '../../market/calendars.js';
import { upsert } from '../../market/batch.js';
import { mergeBars, selectBars } from '../bars.js';

/** Never replaces a daily bar that came from a feed or a daily file. */
function storeDay(store, ric, time, bars) {
  return store.write(async (trx) => {
    const find = (table) =>
      trx
        .selectFrom(table)
        .select('time')
        .where('ric', '=', ric)
        .where('time', '=', time)
        .execute();
    const summed = (await find('summedDays')).length > 0;
    if (!summed && (await find('dailyBars')).length > 0) return;
    if (!summed) await trx.insertInto('summedDays').values({ ric, time }).execute();
    await upsert(trx, 'dailyBars', ['ric', 'time'], [{ ...mergeBars(bars), ric, time }]);
  });
}

/** Sums imported intraday bars in regular hours into daily ones, by the venue's trading day. */
export async function sumDays({ store, config }, ric, span) {
  const { exchange } = await store.db
    .selectFrom('instruments')
    .select('exchange')
    .where('ric', '=', ric)
    .executeTakeFirstOrThrow();
  const venue = loadCalendars(config.dataDir).venue(exchange);
  let day = null;
  let bars = [];

  for (let from = venue.at(span.from).dayStart; from <= span.to + DAY; from += DAY) {
    const stored = await selectBars(store.db, 'importedBars', ric, from, from + DAY - 1).execute();
    for (const bar of stored) {
      const at = venue.at(bar.time);
      if (at.state !== 'open' || at.dayStart > span.to) continue;
      if (at.day !== day && bars.length > 0) {
        await storeDay(store, ric, day, bars);
        bars = [];
      }
      day = at.day;
      bars.push(bar);
    }
  }
  if (bars.length > 0) await storeDay(store, ric, day, bars);
  await store.write((trx, announce) => announce('bars.imported', { rics: [ric] }));
}
