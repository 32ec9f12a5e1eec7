import { Decimal, placesOf, toPlaces } from '@fmd/core/decimal.js';
import { blankState } from './quote-state.js';
import { matchShares } from './share-base.js';

const NOISE_FROM = 6;

/**
 * Some sites print a 32-bit float: 48.119999 for 48.12, and 48.230000. Gives the shortest price
 * that prints just so, which leaves a price that really has that many digits as it is.
 */
function withoutFloatNoise(price) {
  const written = price ? placesOf(price) : 0;
  for (let places = 2; written >= NOISE_FROM && places < written; places += 1) {
    const meant = toPlaces(price, places);
    // A single spare digit would match by chance.
    const noisy = written - places > 1 && toPlaces(Math.fround(meant), written) === price;
    if (noisy || new Decimal(meant).equals(price)) return meant;
  }
  return price;
}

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
    const { time: day, volume } = latest;
    const prices = [latest.open, latest.high, latest.low, latest.close, before?.close ?? null];
    const [open, high, low, close, closeBefore] = prices.map(withoutFloatNoise);
    const past = splits.of(ric).filter((split) => split.day <= day);
    // A file's earlier closes may or may not have been adjusted already.
    const previousClose = past
      .filter((split) => before?.time < split.day)
      .reduce((price, split) => matchShares(price, close, split), closeBefore);
    const splitDay = past.at(-1)?.day ?? '';
    const figures = { last: close, open, high, low, close, volume, previousClose, splitDay };
    for (const book of [live, delayed]) {
      const entry = book.open(ric);
      entry.state = { ...blankState(), ...figures, day, asOf: Date.parse(day), imported: true };
      book.commit(entry);
    }
  }
}
