import { number, object, string } from 'yup';
import { compareDecimals, isDecimal } from './decimal.js';

export const ASSET_CLASSES = [
  'equity',
  'private_equity',
  'fixed_income',
  'fund',
  'fx',
  'commodity',
  'crypto',
  'rate',
  'index',
];
const QUOTE_UNITS = ['pence', 'percent_of_par', '32nds', 'yield'];

/** Printable ASCII without spaces or commas, which separate symbols in a query. Case matters. */
export const isRic = (value) => typeof value === 'string' && /^[!-+\--~]{1,40}$/.test(value);
const RIC_RULE = '${path} must be 1 to 40 characters with no space or comma.';

/** One spelling whichever list a US ticker came from: `BRK.B`, and `ABR.PD` for a preferred share. */
export const usTicker = (ticker) =>
  ticker
    .trim()
    .replace('$', '.P')
    .replace(/[-/]/g, '.')
    .replace(/\.(WT|WS|UN|RI|RT)$/, (suffix) => suffix.slice(0, 2));

export const isDay = (value) =>
  /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.slice(0, 10) === value;

const text = (max) =>
  string()
    .typeError('${path} must be text.')
    .trim()
    .max(max)
    .matches(/^[^\0]*$/, '${path} must not hold a NUL character.')
    .nullable();
const rule = (message, holds) => text(40).test('rule', message, (v) => v == null || holds(v));
const whole = (max) =>
  number().typeError('${path} must be a whole number.').integer().min(0).max(max).nullable();

export const ricField = rule(RIC_RULE, isRic).required();
export const dayField = rule('${path} must be a day such as 2027-01-31.', isDay);
export const positiveField = rule(
  '${path} must be a decimal above 0.',
  (value) => isDecimal(value) && compareDecimals(value, '0') > 0,
);

export const instrumentSchema = object({
  ric: ricField,
  name: text(300).required(),
  assetClass: text(40).lowercase().oneOf(ASSET_CLASSES).required(),
  // GBp is pence: upper-casing it would show a price a hundred times too large.
  currency: text(40)
    .transform((code) => (code === 'GBp' ? 'GBX' : code))
    .uppercase()
    .matches(/^[A-Z]{3}$/, 'currency must be a three-letter code.')
    .required(),
  exchange: text(12).uppercase().required(),
  companyId: text(64),
  decimals: whole(18),
  delayMinutes: whole(1440),
  quoteUnit: text(40).lowercase().oneOf(QUOTE_UNITS),
  pipSize: positiveField,
  coupon: rule('coupon must be a decimal.', isDecimal),
  maturity: dayField,
  contractMonth: text(20),
  isin: text(12),
})
  .typeError('An instrument must be an object.')
  .required('An instrument must be an object.');

export const companySchema = object({
  id: text(64).required(),
  cik: rule('cik must be up to ten digits.', (value) => /^\d{1,10}$/.test(value)),
  name: text(300).required(),
  sector: text(200),
  country: text(100),
  description: text(4000),
  website: text(300),
})
  .typeError('A company must be an object.')
  .required('A company must be an object.');
