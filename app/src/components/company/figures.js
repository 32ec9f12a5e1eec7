import { Decimal, placesOf, toPlaces } from '@fmd/core/decimal.js';
import { groupDigits } from '@fmd/core/prices/format.js';

const SCALES = [
  { size: 1e6, name: 'millions', from: 1e9 },
  { size: 1e3, name: 'thousands', from: 1e6 },
];

export const formatExact = (value) => groupDigits(value).replace('-', '−');

/** One scale for the whole table, chosen by the size of the company's newest figures. */
export function scaleOf([newest]) {
  const values = Object.values(newest.lines).map(({ value }) => Math.abs(value));
  return SCALES.find(({ from }) => Math.max(...values) >= from) ?? { size: 1, name: '' };
}

export function formatFigure(value, line, scale) {
  if (line.kind === 'perShare') return formatExact(toPlaces(value, Math.max(2, placesOf(value))));
  return formatExact(toPlaces(new Decimal(value).div(scale.size), 0));
}

export function unitOf({ kind }, currency, scaleName = '') {
  if (kind === 'perShare') return `${currency} a share`;
  return `${kind === 'shares' ? 'shares' : currency} ${scaleName}`.trim();
}

export const MARKS = [
  { letter: 'D', name: 'Derived', applies: ({ derived }) => derived },
  { letter: 'R', name: 'Restated', applies: ({ restated }) => restated },
  { letter: 'S', name: 'Earlier share base', applies: ({ shareBase }) => shareBase > 0 },
];
export const marksOf = (figure) => MARKS.filter(({ applies }) => applies(figure));
