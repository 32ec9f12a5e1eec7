import { DAY, MINUTE } from '@fmd/core/time.js';
import { sql } from 'kysely';

const SPARKLINE_POINTS = 48;

/** Reads minute bars. A delayed reader gets only minutes that had ended by its book's time. */
export function createIntraday({ store, clock, instruments, calendars, delayed, persistence }) {
  const newestFor = (isDelayed) => (isDelayed ? clock.now() - delayed.delay - MINUTE : clock.now());

  function closesBetween(rics, from, to) {
    const step = Math.max(1, Math.ceil((to - from) / SPARKLINE_POINTS / MINUTE)) * MINUTE;
    const picked = store.db
      .selectFrom('minuteBars')
      .select((eb) => ['ric', eb.fn.max('time').as('time')])
      .where('ric', 'in', rics)
      .where('time', '>=', from)
      .where('time', '<=', to)
      .groupBy(['ric', sql`"time" / ${sql.lit(step)}`]);
    return store.db
      .selectFrom(picked.as('picked'))
      .innerJoin('minuteBars as bar', (join) =>
        join.onRef('bar.ric', '=', 'picked.ric').onRef('bar.time', '=', 'picked.time'),
      )
      .select(['bar.ric', 'bar.close'])
      .orderBy('bar.time')
      .execute();
  }

  return {
    /** Bars whose `time` in ms is from `from` to `to`, oldest first, with the one in progress. */
    async minuteBars(ric, from, to, options = {}) {
      await persistence.save();
      return store.db
        .selectFrom('minuteBars')
        .select(['time', 'open', 'high', 'low', 'close', 'volume'])
        .where('ric', '=', ric)
        .where('time', '>=', from)
        .where('time', '<=', Math.min(to, newestFor(options.delayed)))
        .orderBy('time')
        .execute();
    },

    /** The trading day's prices by ric; the last 24 hours where the venue never closes. */
    async sparklines(rics, book) {
      await persistence.save();
      const to = newestFor(book === delayed);
      const lines = new Map(rics.map((ric) => [ric, []]));
      const ricsByStart = new Map();
      for (const ric of rics) {
        const quote = book.quote(ric);
        if (!quote || quote.dated) continue;
        const venue = calendars.venue(instruments.get(ric).exchange);
        const from = venue.neverCloses ? to - DAY : venue.at(Date.parse(quote.asOf)).dayStart;
        ricsByStart.set(from, [...(ricsByStart.get(from) ?? []), ric]);
      }
      for (const [from, group] of ricsByStart) {
        const bars = await closesBetween(group, from, Math.min(to, from + DAY));
        for (const { ric, close } of bars) lines.get(ric).push(close);
      }
      return Object.fromEntries(lines);
    },
  };
}
