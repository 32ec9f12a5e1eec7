import { compareDecimals } from '@fmd/core/decimal.js';
import { pctChange } from '@fmd/core/quotes/arithmetic.js';
import { MINUTE } from '@fmd/core/time.js';

// A quote any later may belong to another session, and waits for the chart's next reading.
const FOLLOWS_FOR = 30 * MINUTE;

/** The price that a chart's last point takes from a newer quote, or null if it keeps its own. */
export function liveClose({ intraday, asOf }, quote) {
  const ahead = Date.parse(quote?.asOf) - Date.parse(asOf);
  const follows = ahead >= 0 && ahead < FOLLOWS_FOR && (intraday || quote.marketState === 'open');
  return follows ? quote.last : null;
}

/**
 * Both series in percent over the time that they share: `{ time, close, own, other }`. They are
 * measured from `bases`, one for each, or else from their first shared point.
 */
export function compareInPercent(points, others, bases) {
  if (others.at(-1)?.time < points[0]?.time) return [];
  const paired = [];
  let place = -1;
  for (const point of points) {
    while (others[place + 1]?.time <= point.time) place += 1;
    if (place < 0) continue;
    paired.push([point, others[place]]);
    // The other series is not drawn on past its own end.
    if (place === others.length - 1) break;
  }
  const [ownBase, otherBase] = bases ?? paired[0]?.map(({ close }) => close) ?? [];
  return paired.map(([point, other]) => ({
    ...point,
    own: pctChange(point.close, ownBase),
    other: pctChange(other.close, otherBase),
  }));
}

/** The highest and lowest price of a range, which may lie between its closes. */
export function extremesOf(points) {
  const prices = points.flatMap(({ high, low, close }) => [high ?? close, low ?? close, close]);
  const furthest = (direction) =>
    prices.reduce(
      (best, price) => (compareDecimals(price, best) === direction ? price : best),
      prices[0],
    );
  return { high: furthest(1), low: furthest(-1) };
}
