import { Decimal, placesOf, toPlaces } from '@fmd/core/decimal.js';
import { formatCompact, groupDigits } from '@fmd/core/prices/format.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const SCALES = [
  { size: 1e6, name: 'millions', from: 1e9 },
  { size: 1e3, name: 'thousands', from: 1e6 },
];

export const formatDay = (text) => format(parseISO(text.slice(0, 10)), 'd MMM yyyy');

export const formatExact = (value) => groupDigits(value).replace('-', '−');

export const formatAmount = (value, currency) =>
  value == null ? null : `${formatCompact(value)} ${currency}`;

/** One scale for the whole table, chosen by the size of the company's newest figures. */
export function scaleOf(periods) {
  const values = Object.values(periods[0].lines).map(({ value }) => Math.abs(value));
  return SCALES.find(({ from }) => Math.max(...values) >= from) ?? { size: 1, name: 'units' };
}

export function formatFigure(value, line, scale) {
  if (line.kind === 'perShare') return formatExact(toPlaces(value, Math.max(2, placesOf(value))));
  return formatExact(toPlaces(new Decimal(value).div(scale.size), 0));
}
