import { afterSplit } from '@fmd/core/quotes/arithmetic.js';
import { blankState } from './quote-state.js';

/**
 * Gives each of `rics` (by default, all with daily bars) that no feed has priced a quote from its
 * last two daily bars.
 */
export async function quoteFromCloses({ store, splits, live, delayed }, rics) {
  const bars = store.db.selectFrom('dailyBars');
  const unpriced = (ric) => live.entries.get(ric)?.state.imported ?? true;
  const wanted = rics ?? (await bars.select('ric').distinct().execute()).map(({ ric }) => ric);

  for (const ric of wanted.filter(unpriced)) {
    const [latest, before] = await bars
      .selectAll()
      .where('ric', '=', ric)
      .orderBy('time', 'desc')
      .limit(2)
      .execute();
    if (!latest || !unpriced(ric)) continue;
    const { time: day, open, high, low, close, volume } = latest;
    const previousClose = splits
      .of(ric)
      .filter((split) => before?.time < split.day && split.day <= day)
      .reduce(afterSplit, before?.close ?? null);
    const figures = { last: close, open, high, low, close, volume, previousClose };
    for (const book of [live, delayed]) {
      const entry = book.open(ric);
      entry.state = { ...blankState(), ...figures, day, asOf: Date.parse(day), imported: true };
      book.commit(entry);
    }
  }
}
