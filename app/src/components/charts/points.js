import { pctChange } from '@fmd/core/quotes/arithmetic.js';

/** A chart's `{ time, close }` points, the last of which follows a newer quote. */
export function followQuote({ bars, intraday, asOf }, quote) {
  const follows =
    asOf && quote?.last != null && quote.asOf >= asOf && (intraday || quote.marketState === 'open');
  if (!follows || bars.length === 0) return bars;
  const time = intraday ? quote.asOf : bars.at(-1).time;
  return [...bars.slice(0, -1), { time, close: quote.last }];
}

/** Both series in percent from the first time that they share: `{ time, close, own, other }`. */
export function compareInPercent(points, others) {
  const paired = [];
  let place = -1;
  for (const point of points) {
    while (others[place + 1]?.time <= point.time) place += 1;
    if (place >= 0 && others.at(-1).time >= points[0].time) paired.push([point, others[place]]);
    // The other series is not drawn on past its own end.
    if (place >= 0 && place === others.length - 1) break;
  }
  return paired.map(([point, other]) => ({
    ...point,
    own: pctChange(point.close, paired[0][0].close),
    other: pctChange(other.close, paired[0][1].close),
  }));
}

/** The span of the vertical axis, with air above and below, also for a flat line. */
export function verticalSpan(values) {
  const known = values.filter((value) => value != null).map(Number);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const air = (high - low) * 0.08 || Math.abs(high) * 0.01 || 1;
  return { min: low - air, max: high + air };
}
