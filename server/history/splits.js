import { Decimal, placesOf } from '@fmd/core/decimal.js';
import { daysBetween } from '@fmd/core/time.js';
import { PRICES } from './bars.js';

// A file and a feed may date one split a few days apart.
const SAME_SPLIT_DAYS = 7;

/** The logarithm of the factor by which a split moves the price. */
export const logStep = ({ sharesBefore, sharesAfter }) => Math.log(sharesBefore / sharesAfter);

/** Whether prices that moved by `factor` moved as the split would have them, within `slack`. */
export const stepsBySplit = (factor, split, slack = 0.5) =>
  Math.abs(Math.log(factor) / logStep(split) - 1) < slack;

export const isSameSplit = (one, other) =>
  Math.abs(daysBetween(one.day, other.day)) <= SAME_SPLIT_DAYS &&
  Math.abs(logStep(one) - logStep(other)) < 0.01;

/** The splits on record and the `marked` ones of files, each once, up to `today` and oldest first. */
export async function readSplits(db, ric, marked, today) {
  const splits = await db.selectFrom('splits').selectAll().where('ric', '=', ric).execute();
  for (const split of marked) {
    if (!splits.some((known) => isSameSplit(known, split))) splits.push(split);
  }
  return splits.filter(({ day }) => day <= today).sort((a, b) => a.day.localeCompare(b.day));
}

const product = (splits, field) =>
  splits.reduce((all, split) => all.times(split[field]), new Decimal(1));

function scale(value, times, over) {
  if (value == null) return null;
  const places = Math.min(placesOf(value) + 6, 18);
  return new Decimal(value).times(times).div(over).toDecimalPlaces(places).toFixed();
}

/** What a number of shares has become after `splits`. */
export const sharesAfter = (count, splits) =>
  scale(count, product(splits, 'sharesAfter'), product(splits, 'sharesBefore'));

/** A bar on the share base that follows `splits`. */
export function adjustBar(bar, splits) {
  if (splits.length === 0) return bar;
  const [before, after] = [product(splits, 'sharesBefore'), product(splits, 'sharesAfter')];
  const adjusted = { time: bar.time };
  for (const field of PRICES) adjusted[field] = scale(bar[field], before, after);
  return { ...adjusted, volume: scale(bar.volume, after, before) };
}
