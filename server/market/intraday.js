import { afterSplit } from '@fmd/core/quotes/arithmetic.js';
import { DAY, MINUTE } from '@fmd/core/time.js';
import { sql } from 'kysely';

const SPARKLINE_POINTS = 48;

/** The last of `bars` in each `step` of time, oldest first. Of two for one time, the later wins. */
function lastOfEach(bars, step) {
  const picked = new Map();
  const inOrder = bars.toSorted((a, b) => a.time - b.time);
  for (const bar of inOrder) picked.set(Math.floor(bar.time / step), bar);
  return [...picked.values()];
}

/** Reads minute bars. A delayed reader gets only minutes that had ended by its book's time. */
export function createIntraday(parts) {
  const { store, clock, instruments, calendars, splits, live, delayed, bars } = parts;
  const newestFor = (isDelayed) => (isDelayed ? clock.now() - delayed.delay - MINUTE : clock.now());

  // Taken before the stored bars are read, so that a checkpoint in between hides none.
  const unsavedBars = (ric, from, to) =>
    bars.heldMinutes(live.entries.get(ric)).filter(({ time }) => from <= time && time <= to);

  async function sampleCloses(rics, from, to) {
    const step = Math.max(1, Math.ceil((to - from) / SPARKLINE_POINTS / MINUTE)) * MINUTE;
    const unsaved = rics.map((ric) => unsavedBars(ric, from, to));
    const picked = store.db
      .selectFrom('minuteBars')
      .select((eb) => ['ric', eb.fn.max('time').as('time')])
      .where('ric', 'in', rics)
      .where('time', '>=', from)
      .where('time', '<=', to)
      .groupBy(['ric', sql`"time" / ${sql.lit(step)}`]);
    const rows = await store.db
      .selectFrom(picked.as('picked'))
      .innerJoin('minuteBars as bar', (join) =>
        join.onRef('bar.ric', '=', 'picked.ric').onRef('bar.time', '=', 'picked.time'),
      )
      .select(['bar.ric', 'bar.time', 'bar.close'])
      .execute();
    const stored = new Map(rics.map((ric) => [ric, []]));
    for (const row of rows) stored.get(row.ric).push(row);
    return rics.map((ric, place) => [
      ric,
      lastOfEach([...stored.get(ric), ...unsaved[place]], step),
    ]);
  }

  /** A line of 24 hours can cross a split. */
  function inSharesOf(shownAt, ric, { time, close }) {
    const dayOf = (ms) => calendars.dayOf(instruments.get(ric), ms);
    return splits
      .of(ric)
      .filter(({ day }) => dayOf(time) < day && day <= dayOf(shownAt))
      .reduce(afterSplit, close);
  }

  return {
    /** Bars whose `time` in ms is from `from` to `to`, oldest first, with the one in progress. */
    async minuteBars(ric, from, to, options = {}) {
      const newest = Math.min(to, newestFor(options.delayed));
      const unsaved = unsavedBars(ric, from, newest);
      const stored = await store.db
        .selectFrom('minuteBars')
        .select(['time', 'open', 'high', 'low', 'close', 'volume'])
        .where('ric', '=', ric)
        .where('time', '>=', from)
        .where('time', '<=', newest)
        .orderBy('time')
        .execute();
      return lastOfEach([...stored, ...unsaved], MINUTE);
    },

    /** The trading day's prices by ric; the last 24 hours where the venue never closes. */
    async sparklines(rics, book) {
      const to = newestFor(book === delayed);
      const shownAt = clock.now() - book.delay;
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
        for (const [ric, closes] of await sampleCloses(group, from, Math.min(to, from + DAY))) {
          lines.set(
            ric,
            closes.map((bar) => inSharesOf(shownAt, ric, bar)),
          );
        }
      }
      return Object.fromEntries(lines);
    },
  };
}
