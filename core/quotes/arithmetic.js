import { Decimal, compareDecimals, placesOf, toPlaces } from '../decimal.js';

const MAX_PLACES = 18;

// Change, percent and mid are worked out for every price that moves, so they use whole numbers of
// the last decimal place, which are as exact as decimal.js and several times as fast.
const placesOfBoth = (a, b) => Math.max(placesOf(a), placesOf(b));
const magnitude = (units) => (units < 0n ? -units : units);

const toUnits = (value, places) =>
  BigInt(value.replace('.', '') + '0'.repeat(places - placesOf(value)));

function fromUnits(units, places) {
  const digits = String(magnitude(units)).padStart(places + 1, '0');
  const text = places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  return units < 0n ? `-${text}` : text;
}

/** Rounds half away from zero. `divisor` is above zero. */
const divide = (units, divisor) =>
  (2n * units + (units < 0n ? -divisor : divisor)) / (2n * divisor);

export function change(last, previousClose) {
  if (last == null || previousClose == null) return null;
  const places = placesOfBoth(last, previousClose);
  return fromUnits(toUnits(last, places) - toUnits(previousClose, places), places);
}

/** Divides by the absolute base, so that a rise is positive from a negative close too. */
export function pctChange(last, previousClose) {
  if (last == null || previousClose == null) return null;
  const places = placesOfBoth(last, previousClose);
  const base = toUnits(previousClose, places);
  if (base === 0n) return null;
  return fromUnits(divide((toUnits(last, places) - base) * 10000n, magnitude(base)), 2);
}

export function mid(bid, ask) {
  if (bid == null || ask == null) return null;
  const places = placesOfBoth(bid, ask);
  const sum = toUnits(bid, places) + toUnits(ask, places);
  const fits = sum % 2n === 0n || places >= MAX_PLACES;
  return fits ? fromUnits(divide(sum, 2n), places) : fromUnits(sum * 5n, places + 1);
}

/** An FX instrument's `currency` is the one that it is quoted in. */
export const pipSizeOf = (instrument) =>
  instrument?.pipSize ?? (instrument?.currency === 'JPY' ? '0.01' : '0.0001');

/** Null for a one-sided or crossed quote. */
export function spreadInPips(bid, ask, instrument) {
  if (bid == null || ask == null || compareDecimals(bid, ask) > 0) return null;
  return toPlaces(new Decimal(ask).minus(bid).dividedBy(pipSizeOf(instrument)), 1);
}

/** A price from before a split, in the shares of after it. */
export function afterSplit(price, { sharesBefore, sharesAfter }) {
  if (price == null) return null;
  const adjusted = new Decimal(price).times(sharesBefore).dividedBy(sharesAfter);
  return toPlaces(adjusted, Math.max(placesOf(price), Math.min(adjusted.decimalPlaces(), 8)));
}
