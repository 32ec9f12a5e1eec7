import { array, boolean, object, string } from 'yup';
import { compareDecimals, parseTypedDecimal } from '../decimal.js';
import { validate } from '../errors.js';
import { wordsOf } from './stories.js';
import { describeRule } from './wording.js';

export const MAX_RULES = 100;
const CHANNELS = ['push', 'email'];
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2},\d{3}$/;
const MAX_TERMS = 20;
const CONDITIONS = ['above', 'below', 'pct_move'];

const optional = () => string().max(64).nullable().default(null);
const terms = (label) =>
  array(
    string()
      .trim()
      .max(80, `Keep each of the ${label} to 80 characters.`)
      .test('words', `Each of the ${label} needs a letter or a digit.`, (term) =>
        Boolean(term && wordsOf(term).length),
      ),
  )
    .max(MAX_TERMS, `Use up to ${MAX_TERMS} ${label}.`)
    .default([]);

/** What is wrong with a threshold as typed, or null. */
export function thresholdProblem({ condition, threshold }) {
  if (!threshold) return 'Enter a threshold.';
  const value = parseTypedDecimal(threshold);
  if (value === null) return 'Enter a number, such as 101.25.';
  const typed = threshold.trim();
  if (condition !== 'pct_move' && THOUSANDS_OR_DECIMALS.test(typed)) {
    return `${typed} reads two ways. Type ${typed.replace(',', '')}, or ${typed}0 for decimals.`;
  }
  if (compareDecimals(value, '0') <= 0) return 'The threshold must be above 0.';
  const outside = compareDecimals(value, '0.1') < 0 || compareDecimals(value, '50') > 0;
  return condition === 'pct_move' && outside ? 'A move must be between 0.1% and 50%.' : null;
}

/** The first problem that spans fields, as `[field, message]`. */
function problemOf(rule) {
  if (rule.kind === 'news') {
    const filled =
      rule.keywords?.length || rule.topics?.length || rule.companyId || rule.watchlistId;
    return filled ? null : ['keywords', 'Add a keyword, a company, a topic or a watchlist.'];
  }
  if (!rule.ric && !rule.watchlistId) return ['ric', 'Choose an instrument.'];
  if (rule.ric && rule.watchlistId)
    return ['ric', 'Choose an instrument or a watchlist, not both.'];
  if (!CONDITIONS.includes(rule.condition)) return ['condition', 'Choose a condition.'];
  if (rule.watchlistId && rule.condition !== 'pct_move') {
    return ['condition', 'A watchlist alert takes a % move.'];
  }
  const message = thresholdProblem(rule);
  return message && ['threshold', message];
}

export const ruleSchema = object({
  kind: string().oneOf(['price', 'news']).required(),
  ric: optional(),
  watchlistId: optional(),
  condition: optional(),
  threshold: optional(),
  keywords: terms('keywords'),
  companyId: optional(),
  topics: terms('topics'),
  channels: array(string().oneOf(CHANNELS).required()).max(2).default(['push']),
  enabled: boolean().default(true),
}).test('complete', (rule, { createError }) => {
  const problem = problemOf(rule);
  return problem ? createError({ path: problem[0], message: problem[1] }) : true;
});

/** Alert rules as a kind of synced record. */
export const ALERT_RULES = {
  name: 'rules',
  path: '/alerts/rules',
  limit: MAX_RULES,
  limitMessage: `You can have up to ${MAX_RULES} alerts. Delete one to add another.`,
  // A price level is no percentage, nor another instrument's.
  inseparable: ['kind', 'ric', 'watchlistId', 'condition', 'threshold'],
  label: (rule) => `the alert “${describeRule(rule)}”`,
  parse(input) {
    const typed = validate(ruleSchema, input);
    const rule = { ...typed, channels: CHANNELS.filter((name) => typed.channels.includes(name)) };
    return rule.kind === 'news'
      ? { ...rule, ric: null, condition: null, threshold: null }
      : {
          ...rule,
          threshold: parseTypedDecimal(rule.threshold),
          keywords: [],
          companyId: null,
          topics: [],
        };
  },
};
