import DecimalJs from 'decimal.js';

/** Wide enough that sums and products of two 18.18-digit values are exact. Never prints an exponent. */
export const Decimal = DecimalJs.clone({
  precision: 80,
  rounding: DecimalJs.ROUND_HALF_UP,
  toExpNeg: -100,
  toExpPos: 100,
});

const PATTERN = /^-?\d{1,18}(\.\d{1,18})?$/;

/** By pattern, since decimal.js also takes `NaN`, `1e5` and `0x10`. */
export const isDecimal = (value) => typeof value === 'string' && PATTERN.test(value);

/** -1, 0 or 1. Rounding to a float keeps order, so only a tie needs the exact, slower comparison. */
export function compareDecimals(a, b) {
  if (a === b) return 0;
  // Two prices of one instrument nearly always have one shape, and then order as text does.
  const alike = typeof a === 'string' && a.length === b.length && a.indexOf('.') === b.indexOf('.');
  if (alike && a[0] !== '-' && b[0] !== '-') return a < b ? -1 : 1;
  const gap = Number(a) - Number(b);
  if (gap === 0) return new Decimal(a).comparedTo(b);
  return gap < 0 ? -1 : 1;
}

/** What a person typed, with a decimal point or comma, as a decimal string; null if it is not one. */
export function parseTypedDecimal(text) {
  const value = String(text ?? '')
    .trim()
    .replace(',', '.')
    .replace(/^(-?)\./, '$10.');
  return isDecimal(value) ? value : null;
}

/** The digits after the point, as written. */
export function placesOf(value) {
  const point = value.indexOf('.');
  return point < 0 ? 0 : value.length - point - 1;
}

/** Rounds half away from zero, and never gives "-0.00". */
export const toPlaces = (value, places) =>
  new Decimal(value).toDecimalPlaces(places).toFixed(places);
