import { Decimal, placesOf } from '@fmd/core/decimal.js';

const FLOAT_NOISE_FROM = 6;

/** The places to show for prices from a file: those of its last close, but not the noise of 32.049999. */
export function placesOfClose(close) {
  const written = placesOf(close);
  const meant =
    written < FLOAT_NOISE_FROM
      ? written
      : new Decimal(close).toSignificantDigits(7).decimalPlaces();
  return Math.max(2, meant);
}
