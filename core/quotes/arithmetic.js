import { Decimal, compareDecimals, placesOf, toPlaces } from '../decimal.js';

const MAX_PLACES = 18;

export function change(last, previousClose) {
  if (last == null || previousClose == null) return null;
  const places = Math.max(placesOf(last), placesOf(previousClose));
  return toPlaces(new Decimal(last).minus(previousClose), places);
}

/** Divides by the absolute base, so that a rise is positive from a negative close too. */
export function pctChange(last, previousClose) {
  if (last == null || previousClose == null) return null;
  const base = new Decimal(previousClose);
  if (base.isZero()) return null;
  return toPlaces(new Decimal(last).minus(base).times(100).dividedBy(base.abs()), 2);
}

export function mid(bid, ask) {
  if (bid == null || ask == null) return null;
  const middle = new Decimal(bid).plus(ask).times('0.5');
  const places = Math.max(placesOf(bid), placesOf(ask), middle.decimalPlaces());
  return toPlaces(middle, Math.min(places, MAX_PLACES));
}

/** An FX instrument's `currency` is the one that it is quoted in. */
export const pipSizeOf = (instrument) =>
  instrument?.pipSize ?? (instrument?.currency === 'JPY' ? '0.01' : '0.0001');

/** Null for a one-sided or crossed quote. */
export function spreadInPips(bid, ask, instrument) {
  if (bid == null || ask == null || compareDecimals(bid, ask) > 0) return null;
  return toPlaces(new Decimal(ask).minus(bid).dividedBy(pipSizeOf(instrument)), 1);
}

/** The move of a yield given in percent. With one argument, that argument is the move. */
export function basisPoints(last, previousClose = '0') {
  if (last == null || previousClose === null) return null;
  return toPlaces(new Decimal(last).minus(previousClose).times(100), 1);
}

/** A price from before a split, in the shares of after it. */
export function afterSplit(price, { sharesBefore, sharesAfter }) {
  if (price == null) return null;
  const adjusted = new Decimal(price).times(sharesBefore).dividedBy(sharesAfter);
  return toPlaces(adjusted, Math.max(placesOf(price), Math.min(adjusted.decimalPlaces(), 8)));
}
