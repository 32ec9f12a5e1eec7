import { Decimal } from '@fmd/core/decimal.js';
import { LINES } from '@fmd/core/financials.js';
import { pctChange } from '@fmd/core/quotes/arithmetic.js';
import { BALANCE_SHARES, conceptsOf, COVER_SHARES } from './concepts.js';
import { byFiling, createFigureReader } from './figures.js';
import { commonest, daysBetween, fiscalQuarters, fiscalYears, yearBefore } from './periods.js';

const PERIOD_CONCEPTS = new Set(
  ['revenue', 'netIncome', 'operatingCashFlow'].flatMap((key) => conceptsOf(key)),
);
const SHARE_BASE_JUMP = 1.2;
const SHARE_COUNT_MAX_AGE_DAYS = 400;

/** The newest filing sets the currency, so convenience translations and old currencies stay out. */
function reportingBasis(amounts) {
  const newest = amounts.toSorted(byFiling).at(-1);
  const latest = amounts.filter((fact) => fact.filing === newest.filing);
  return {
    currency: commonest(latest.map((fact) => fact.unit)),
    taxonomy: newest.concept.split(':')[0],
    foreignFiler: !newest.form.startsWith('10-'),
  };
}

function shareCount({ dilutedShares, dilutedEps, netIncome }) {
  if (dilutedShares) return Number(dilutedShares.value);
  // An EPS of a few cents is too coarse to tell a share count from.
  if (!netIncome || !dilutedEps || Math.abs(dilutedEps.value) < 0.1) return null;
  return Math.abs(netIncome.value / dilutedEps.value);
}

/** A split restates only the last few periods. `shareBase` is 0 for the newest and rises at each jump. */
function markShareBases(periods) {
  let base = 0;
  let newer = null;
  for (const period of periods) {
    const count = shareCount(period.lines);
    if (count && newer && Math.max(count / newer, newer / count) > SHARE_BASE_JUMP) base += 1;
    newer = count || newer;
    period.shareBase = base;
  }
}

function addRatios(period, earlier) {
  const revenue = period.lines.revenue?.value;
  for (const { key, kind, margin } of LINES) {
    const figure = period.lines[key];
    if (!figure) continue;
    const before = earlier?.lines[key]?.value;
    const alike = kind === 'money' || earlier?.shareBase === period.shareBase;
    figure.growth = alike && Number(before) > 0 ? pctChange(figure.value, before) : null;
    if (margin && Number(revenue) > 0) {
      figure.margin = new Decimal(figure.value).times(100).div(revenue).toDP(2).toFixed(2);
    }
  }
}

function fillPeriods(spans, figure, options) {
  const periods = spans.map((span) => ({
    ...span,
    lines: Object.fromEntries(
      LINES.map((line) => [line.key, figure(line, span, options)]).filter(([, found]) => found),
    ),
  }));
  markShareBases(periods);
  for (const period of periods) addRatios(period, yearBefore(period, periods));
  return periods;
}

/** The last four quarters when they are newer than the last year, and null if one is missing. */
function trailing(key, annual, quarterly) {
  const four = quarterly.slice(0, 4);
  if (!four.length || annual[0]?.end >= four[0].end) return annual[0]?.lines[key]?.value ?? null;
  const whole =
    four.length === 4 &&
    daysBetween(four[3].start, four[0].end) < 380 &&
    four.every(({ lines }) => lines[key]);
  return whole ? Decimal.sum(...four.map(({ lines }) => lines[key].value)).toFixed() : null;
}

function latestShareCount(facts, asOf) {
  for (const concept of [COVER_SHARES, BALANCE_SHARES]) {
    const counts = facts
      .filter((fact) => fact.concept === concept && Number(fact.value) > 0)
      .sort((a, b) => a.end.localeCompare(b.end) || byFiling(a, b));
    const last = counts.at(-1);
    if (last && daysBetween(last.end, asOf) < SHARE_COUNT_MAX_AGE_DAYS) return last;
  }
  return null;
}

/** Annual and quarterly tables and headline figures; null when the facts hold no period. */
export function buildStatements(facts) {
  const amounts = facts.filter(
    (fact) => PERIOD_CONCEPTS.has(fact.concept) && fact.start && /^[A-Z]{3}$/.test(fact.unit),
  );
  if (!amounts.length) return null;
  const basis = reportingBasis(amounts);
  const { currency, foreignFiler } = basis;
  const durations = amounts.filter((fact) => fact.unit === currency);
  const figure = createFigureReader(facts, basis);
  const years = fiscalYears(durations);
  const annual = fillPeriods(years, figure, { derive: false });
  const quarterly = fillPeriods(fiscalQuarters(durations, years), figure, { derive: true });
  const asOf = [annual[0]?.end, quarterly[0]?.end].filter(Boolean).sort().at(-1);
  if (!asOf) return null;
  const shares = latestShareCount(facts, asOf);

  return {
    annual: { currency, periods: annual },
    quarterly: { currency, periods: quarterly },
    fundamentals: {
      currency,
      asOf,
      foreignFiler,
      trailingRevenue: trailing('revenue', annual, quarterly),
      trailingNetIncome: trailing('netIncome', annual, quarterly),
      reportedShares: shares?.value ?? null,
      sharesAsOf: shares?.end ?? null,
      singleClass: shares?.concept === COVER_SHARES,
    },
  };
}
