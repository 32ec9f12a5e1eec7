import { blankState } from './quote-state.js';
import { matchShares } from './share-base.js';

async function ricsWithBars(db) {
  const hasBars = (eb) =>
    eb.exists(eb.selectFrom('dailyBars').select('time').whereRef('ric', '=', 'instruments.ric'));
  const rows = await db.selectFrom('instruments').select('ric').where(hasBars).execute();
  return rows.map(({ ric }) => ric);
}

/**
 * Gives each of `rics` (by default, all with daily bars) that no feed has priced a quote from its
 * last two daily bars.
 */
export async function quoteFromCloses({ store, splits, live, delayed }, rics) {
  const bars = store.db.selectFrom('dailyBars');
  const unpriced = (ric) => live.entries.get(ric)?.state.imported ?? true;
  const wanted = rics ?? (await ricsWithBars(store.db));

  for (const ric of wanted.filter(unpriced)) {
    const [latest, before] = await bars
      .selectAll()
      .where('ric', '=', ric)
      .orderBy('time', 'desc')
      .limit(2)
      .execute();
    if (!latest || !unpriced(ric)) continue;
    const { time: day, open, high, low, close, volume } = latest;
    const past = splits.of(ric).filter((split) => split.day <= day);
    // A file's earlier closes may or may not have been adjusted already.
    const previousClose = past
      .filter((split) => before?.time < split.day)
      .reduce((price, split) => matchShares(price, close, split), before?.close ?? null);
    const splitDay = past.at(-1)?.day ?? '';
    const figures = { last: close, open, high, low, close, volume, previousClose, splitDay };
    for (const book of [live, delayed]) {
      const entry = book.open(ric);
      entry.state = { ...blankState(), ...figures, day, asOf: Date.parse(day), imported: true };
      book.commit(entry);
    }
  }
}
