import { compareDecimals, Decimal } from '@fmd/core/decimal.js';

export const PRICES = ['open', 'high', 'low', 'close'];

/** One instrument's bars in a table, oldest first, both ends included. */
export const selectBars = (db, table, ric, from, to) =>
  db
    .selectFrom(table)
    .select(['time', ...PRICES, 'volume'])
    .where('ric', '=', ric)
    .where('time', '>=', from)
    .where('time', '<=', to)
    .orderBy('time');

/** Several bars as one, timed as the last, since the close is what a chart plots. */
export function mergeBars(bars) {
  const { time, close } = bars.at(-1);
  let [high, low, volume] = [close, close, null];
  for (const bar of bars) {
    // Real files have bars whose high or low does not enclose the open and close.
    for (const field of PRICES) {
      const price = bar[field] ?? bar.close;
      if (compareDecimals(price, high) > 0) high = price;
      if (compareDecimals(price, low) < 0) low = price;
    }
    if (bar.volume != null) volume = (volume ?? new Decimal(0)).plus(bar.volume);
  }
  return { time, open: bars[0].open, high, low, close, volume: volume?.toFixed() ?? null };
}

/** At most `limit` bars, with the first close, the last close, the high and the low intact. */
export function thinBars(bars, limit) {
  if (bars.length <= limit) return bars;
  const size = Math.ceil((bars.length - 1) / (limit - 1));
  const thinned = [bars[0]];
  for (let start = 1; start < bars.length; start += size) {
    thinned.push(mergeBars(bars.slice(start, start + size)));
  }
  return thinned;
}
