import { Decimal, placesOf } from '../decimal.js';

export const DASH = '—';
const MINUS = '−';
const PLAIN = /^-?(0|[1-9]\d*)(\.\d+)?$/;
// 999,950 rounds up into the next scale, and reads 1.0M rather than 1,000.0K.
const SCALES = Object.entries({ T: 12, B: 9, M: 6, K: 3 }).map(([letter, power]) => ({
  letter,
  from: new Decimal(`0.99995e${power}`),
  factor: new Decimal(`1e-${power}`),
}));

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
  return String(value).replace(/^\D*\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

const withSign = (value, digits, plus) => [MINUS, '', plus][signOf(value) + 1] + digits;

/** Most prices arrive just as they are shown, and need no arithmetic. */
const isWrittenTo = (value, places) =>
  typeof value === 'string' && PLAIN.test(value) && placesOf(value) === places;

function fixed(value, places, plus = '') {
  const rounded = isWrittenTo(value, places) ? value : round(value, places).toFixed(places);
  return withSign(rounded, groupDigits(rounded.replace('-', '')), plus);
}

/** The instrument's places, or more where those would print a real value as zero. */
function placesFor(value, instrument) {
  const places = instrument?.decimals ?? Math.max(2, placesOf(String(value)));
  if (isWrittenTo(value, places)) return places;
  const number = new Decimal(value);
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
export function formatCompact(value, places = 1) {
  if (value == null) return DASH;
  const number = new Decimal(value);
  const scale = SCALES.find(({ from }) => number.abs().gte(from));
  if (scale) return fixed(number.times(scale.factor), places) + scale.letter;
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
