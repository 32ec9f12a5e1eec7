import { compareDecimals, Decimal } from '@fmd/core/decimal.js';

export const PRICES = ['open', 'high', 'low', 'close'];
export const FIGURES = [...PRICES, 'volume'];

/** One instrument's bars in a table, oldest first, both ends included. */
export const selectBars = (db, table, ric, from, to) =>
  db
    .selectFrom(table)
    .select(['time', ...FIGURES])
    .where('ric', '=', ric)
    .where('time', '>=', from)
    .where('time', '<=', to)
    .orderBy('time');

export const newestFirst = (query) => query.clearOrderBy().orderBy('time', 'desc');

function totalVolume(bars) {
  const volumes = bars.map(({ volume }) => volume).filter((volume) => volume != null);
  if (volumes.length === 0) return null;
  if (volumes.some((volume) => volume.includes('.'))) {
    return volumes.reduce((sum, volume) => sum.plus(volume), new Decimal(0)).toFixed();
  }
  return String(volumes.reduce((sum, volume) => sum + BigInt(volume), 0n));
}

/** Several bars as one, timed as the last, since the close is what a chart plots. */
export function mergeBars(bars) {
  const { time, close } = bars.at(-1);
  let [high, low] = [close, close];
  for (const bar of bars) {
    // Real files have bars whose high or low does not enclose the open and close.
    for (const price of [bar.open, bar.high, bar.low, bar.close]) {
      if (price == null) continue;
      if (compareDecimals(price, high) > 0) high = price;
      else if (compareDecimals(price, low) < 0) low = price;
    }
  }
  return { time, open: bars[0].open, high, low, close, volume: totalVolume(bars) };
}

const placeOfExtreme = (bars, direction) =>
  bars.reduce(
    (best, bar, place) =>
      compareDecimals(bar.close, bars[best].close) === direction ? place : best,
    0,
  );

/**
 * At most `limit` bars. The first, last, highest and lowest closes stay closes, so the line keeps its
 * peak and trough, and no merged bar reaches across one of `breaks`, the places where sessions begin.
 */
export function thinBars(bars, limit, breaks = []) {
  if (bars.length <= limit) return bars;
  const extremes = [0, placeOfExtreme(bars, 1), placeOfExtreme(bars, -1), bars.length - 1];
  const kept = new Set([...extremes, ...breaks.map((place) => place - 1)]);
  const size = Math.ceil(bars.length / (limit - kept.size));
  const thinned = [];
  for (let start = 0, place = 0; place < bars.length; place += 1) {
    if (place % size !== 0 && !kept.has(place)) continue;
    thinned.push(mergeBars(bars.slice(start, place + 1)));
    start = place + 1;
  }
  return thinned;
}
