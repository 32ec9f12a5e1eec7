const MISSING = /^(|-+|–|—|\.|null|nan|n[/.]?[ad]\.?|#n\/a.*|#nv|none)$/i;
const PLAIN = /^-?(0|[1-9]\d{0,17})(\.\d{1,18})?$/;
const SHAPES = {
  '.': /^([+-]?)([1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d*)(?:\.(\d+))?(?:e([+-]?\d\d?)|([kmbt]))?$/i,
  ',': /^([+-]?)([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d+))?(?:e([+-]?\d\d?)|([kmbt]))?$/i,
};
const POWERS = { k: 3, m: 6, b: 9, t: 12 };

/** Drops currency, spaces and Swiss apostrophes, and brings an accountant's minus to the front. */
const undress = (text) =>
  text
    .normalize('NFKC')
    .replace(/^(?:[A-Z]{3}\s?|[A-Z]{1,2}(?=\$))|\s[A-Z]{3}$|[\s\p{Sc}%'’]/gu, '')
    .replace('−', '-')
    .replace(/^\((.+)\)$|^([^-]+)-$/, '-$1$2');

/** Whether a cell says that it has no figure. */
export const isMissing = (text) => text === undefined || MISSING.test(text);

/** The exact decimal in a cell such as `$1,234.50` or `113,67K`, or null if it is none. */
export function readNumber(text, decimalMark = '.') {
  if (decimalMark === '.' && PLAIN.test(text)) return text;
  if (text === undefined || text.length > 60) return null;
  const bare = undress(text);
  const [, sign, grouped, fraction = '', exponent, suffix] = SHAPES[decimalMark].exec(bare) ?? [];
  if (!grouped && !fraction) return null;
  const whole = grouped.replace(/\D/g, '');
  const point = whole.length + (POWERS[suffix?.toLowerCase()] ?? Number(exponent ?? 0));
  const digits = '0'.repeat(Math.max(-point, 0)) + (whole + fraction).padEnd(point, '0');
  const before = digits.slice(0, Math.max(point, 0)).replace(/^0+/, '') || '0';
  const after = digits.slice(Math.max(point, 0)).slice(0, 18);
  const decimal = `${sign === '-' ? '-' : ''}${before}${after && `.${after}`}`;
  return PLAIN.test(decimal) ? decimal : null;
}

/** The decimal mark that a cell proves: '.', ',', 'either' (as `1,234`), or null for no evidence. */
export function decimalMarkOf(text) {
  if (!text || !/[.,]/.test(text)) return null;
  if (/^\d+\.(\d\d?|\d{4,18})$/.test(text)) return '.';
  const [point, comma] = [readNumber(text, '.'), readNumber(text, ',')];
  if (point && comma) return 'either';
  return (point && '.') || (comma && ',') || null;
}
