import { Decimal } from '../decimal.js';

export const DASH = '—';
const MINUS = '−';
const SCALES = [
  ['T', '1e12'],
  ['B', '1e9'],
  ['M', '1e6'],
  ['K', '1e3'],
];

// Rounding before printing is what keeps a tiny loss from reading "-0.00".
const round = (value, places) => new Decimal(value).toDecimalPlaces(places, Decimal.ROUND_HALF_UP);

/** 1, 0 or -1. A missing value is flat. */
export function signOf(value) {
  if (value == null || !/[1-9]/.test(value)) return 0;
  return String(value).startsWith('-') ? -1 : 1;
}

/** "1234567.5" → "1,234,567.5" */
export function groupDigits(value) {
  if (value == null) return DASH;
  return String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

function withSign(number, digits, plus) {
  if (number.isZero()) return digits;
  return (number.isNegative() ? MINUS : plus) + digits;
}

function fixed(value, places, plus = '') {
  const number = round(value, places);
  return withSign(number, groupDigits(number.abs().toFixed(places)), plus);
}

/** The instrument's places, or more where those would print a real value as zero. */
function placesFor(value, instrument) {
  const number = new Decimal(value);
  const places = instrument?.decimals ?? Math.max(2, String(value).split('.')[1]?.length ?? 0);
  if (number.isZero() || !round(number, places).isZero()) return places;
  return Math.min(number.decimalPlaces(), 1 - number.e);
}

/** Treasury style: 99-16, 99-16+ for half a 32nd, 99-162 for two eighths of one. */
function inThirtySeconds(value, plus = '') {
  const number = round(new Decimal(value).times(256), 0);
  const eighths = number.abs();
  const rest = eighths.mod(256).toNumber();
  const ticks = String(Math.floor(rest / 8)).padStart(2, '0');
  const fraction = ['', '1', '2', '3', '+', '5', '6', '7'][rest % 8];
  return withSign(number, `${eighths.divToInt(256).toFixed()}-${ticks}${fraction}`, plus);
}

export function formatPrice(value, instrument) {
  if (value == null) return DASH;
  const unit = instrument?.quoteUnit;
  if (unit === '32nds') return inThirtySeconds(value);
  const digits = fixed(value, placesFor(value, instrument));
  if (unit === 'pence') return `${digits}p`;
  return unit === 'yield' ? `${digits}%` : digits;
}

export function formatChange(quote, instrument) {
  const change = quote?.change;
  if (change == null) return DASH;
  const unit = instrument?.quoteUnit;
  if (unit === 'yield') return `${fixed(new Decimal(change).times(100), 1, '+')} bp`;
  if (unit === '32nds') return inThirtySeconds(change, '+');
  return fixed(change, placesFor(change, instrument), '+');
}

export function formatPercent(value) {
  return value == null ? DASH : `${fixed(value, 2, '+')}%`;
}

/** The day's move in one phrase. A yield moves in basis points, so it has no percentage. */
export function formatMove(quote, instrument) {
  if (quote?.change == null) return DASH;
  const change = formatChange(quote, instrument);
  if (instrument?.quoteUnit === 'yield') return change;
  return `${change} (${formatPercent(quote.pctChange)})`;
}

/** "1234567" → "1.2M" */
export function formatCompact(value) {
  if (value == null) return DASH;
  const number = new Decimal(value);
  // 999,950 rounds up into the next scale, and reads 1.0M rather than 1,000.0K.
  const scale = SCALES.find(([, size]) => number.abs().div(size).gte('0.99995'));
  if (scale) return fixed(number.div(scale[1]), 1) + scale[0];
  return fixed(number, Math.min(2, number.decimalPlaces()));
}

/** A dealer's reading of a rate: 1.08412 → figure "1.08", pips "41", fraction "2". */
export function splitPips(value, instrument) {
  const text = formatPrice(value, instrument);
  const point = text.indexOf('.');
  const pipPlaces = instrument?.pipSize ? new Decimal(instrument.pipSize).decimalPlaces() : 0;
  const end = point + 1 + pipPlaces;
  if (point < 0 || pipPlaces < 2 || end > text.length) {
    return { figure: text, pips: '', fraction: '' };
  }
  return {
    figure: text.slice(0, end - 2),
    pips: text.slice(end - 2, end),
    fraction: text.slice(end),
  };
}
