import { DAY } from '@fmd/core/time.js';
import { DELAY } from '../../market/index.js';
import { mergeBars, selectBars } from '../bars.js';
import { BATCH, createBarWriter } from './writer.js';

const DAYS_A_WRITE = 250;

/** Yields one bar for each trading day of the imported intraday bars in regular hours. */
async function* summedDays(db, ric, venue, from, to) {
  const bars = [];
  let day = null;
  for (let next = from; ;) {
    const page = await selectBars(db, 'importedBars', ric, next, to).limit(BATCH).execute();
    if (page.length === 0) break;
    next = page.at(-1).time + 1;
    for (const bar of page) {
      const at = venue.at(bar.time);
      if (at.state !== 'open') continue;
      if (at.day !== day && bars.length > 0) yield { ...mergeBars(bars.splice(0)), ric, time: day };
      day = at.day;
      bars.push(bar);
    }
  }
  if (bars.length > 0) yield { ...mergeBars(bars), ric, time: day };
}

/** Sums the days that the instants `first` to `last` touch. A feed's or a file's daily bar stands. */
export async function sumDays({ store, clock }, ric, venue, { first, last }) {
  const write = createBarWriter('dailyBars');

  const save = (days) =>
    store.write(async (trx) => {
      const daysIn = async (table) => {
        const query = trx.selectFrom(table).select('time').where('ric', '=', ric);
        const rows = await query
          .where(
            'time',
            'in',
            days.map(({ time }) => time),
          )
          .execute();
        return new Set(rows.map(({ time }) => time));
      };
      const [stored, summed] = [await daysIn('dailyBars'), await daysIn('summedDays')];
      await write(
        trx,
        days.filter(({ time }) => summed.has(time) || !stored.has(time)),
      );
      const added = days.filter(({ time }) => !stored.has(time) && !summed.has(time));
      if (added.length === 0) return;
      await trx
        .insertInto('summedDays')
        .values(added.map(({ time }) => ({ ric, time })))
        .execute();
    });

  // Daily bars also give the quote of users without real-time prices.
  const to = Math.min(venue.at(last).dayStart + DAY - 1, clock.now() - DELAY);
  const days = [];
  for await (const day of summedDays(store.db, ric, venue, venue.at(first).dayStart, to)) {
    if (days.push(day) === DAYS_A_WRITE) await save(days.splice(0));
  }
  if (days.length > 0) await save(days);
}
