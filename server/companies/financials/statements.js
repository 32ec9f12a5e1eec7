import { Decimal, toPlaces } from '@fmd/core/decimal.js';
import { LINES } from '@fmd/core/financials.js';
import { pctChange } from '@fmd/core/quotes/arithmetic.js';
import { daysBetween } from '@fmd/core/time.js';
import { BALANCE_SHARES, conceptsOf, COVER_SHARES } from './concepts.js';
import { byFiling, createFigureReader, sumOfLines } from './figures.js';
import { commonest, fiscalQuarters, fiscalYears, yearBefore } from './periods.js';
import { createRevenueReader } from './revenue.js';
import { createShareBaseMarker } from './share-bases.js';

// A period counts once it has one of these.
const PERIOD_LINES = ['revenue', 'netIncome', 'operatingCashFlow'];
const PERIOD_CONCEPTS = new Set(PERIOD_LINES.flatMap((key) => conceptsOf(key)));
const BANK_CONCEPTS = new Set(['deposits', 'noninterestIncome'].flatMap((key) => conceptsOf(key)));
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

function readLines(span, { figure, revenue }, { derive, bank }) {
  const lines = {};
  for (const line of LINES) {
    if (bank || !line.banksOnly) lines[line.key] = figure(line, span, { derive });
  }
  lines.revenue = revenue(span, lines, { derive });
  lines.freeCashFlow = bank
    ? null
    : sumOfLines(lines, { operatingCashFlow: 1, capitalExpenditure: -1 });
  return Object.fromEntries(Object.entries(lines).filter(([, found]) => found));
}

function addRatios(period, earlier) {
  const revenue = period.lines.revenue?.value;
  for (const { key, margin } of LINES) {
    const figure = period.lines[key];
    if (!figure) continue;
    const before = earlier?.lines[key];
    // A percentage from or into a loss means nothing.
    const comparable =
      Number(before?.value) > 0 &&
      Number(figure.value) >= 0 &&
      before.shareBase === figure.shareBase;
    figure.growth = comparable ? pctChange(figure.value, before.value) : null;
    if (margin && Number(revenue) > 0) {
      figure.margin = toPlaces(new Decimal(figure.value).times(100).div(revenue), 2);
    }
  }
}

/** The last four quarters when they are newer than the last year, and null if one is missing. */
function trailing(key, annual, quarterly) {
  const four = quarterly.slice(0, 4);
  const year = annual[0]?.transition ? null : annual[0];
  if (!four.length || year?.end >= four[0].end) return year?.lines[key]?.value ?? null;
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
  const revenue = createRevenueReader(facts, figure);
  const markShareBases = createShareBaseMarker(facts);
  const bank = facts.some(({ concept }) => BANK_CONCEPTS.has(concept));

  function fill(spans, derive) {
    const periods = spans
      .map((span) => ({
        ...span,
        lines: readLines(span, { figure, revenue }, { derive, bank }),
      }))
      .filter(({ lines }) => PERIOD_LINES.some((key) => lines[key]));
    markShareBases(periods);
    for (const period of periods) addRatios(period, yearBefore(period, periods));
    return periods;
  }

  const years = fiscalYears(durations);
  const annual = fill(years, false);
  const quarterly = fill(fiscalQuarters(durations, years), true);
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
      // A balance sheet allows for any split up to its filing.
      shareBaseDay: (shares?.concept === COVER_SHARES ? shares.end : shares?.filed) ?? null,
      singleClass: shares?.concept === COVER_SHARES,
    },
  };
}
