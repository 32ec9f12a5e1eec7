import { addDays, daysBetween } from '@fmd/core/time.js';
import { groupBy } from './group.js';

const YEAR_DAYS = 365.25;

const lengthOf = ({ start, end }) => daysBetween(start, end) + 1;
const lasts = (least, most) => (period) => lengthOf(period) >= least && lengthOf(period) <= most;
const newestFirst = (a, b) => b.end.localeCompare(a.end);
const isYear = lasts(350, 380);
// Retailers have quarters of 12, 16 and 17 weeks.
const isQuarter = lasts(77, 120);
// A quarterly report may carry trailing twelve months, which are no fiscal year.
const isFiscalYear = (fact) => isYear(fact) && !fact.form.startsWith('10-Q');

/** The most frequent value; the earlier one in a tie. */
export function commonest(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Newest first. Filings misdate a period's start or end, and then the commoner dates stand. */
function distinctPeriods(spans) {
  const periods = [];
  const byEnd = [...groupBy(spans, (span) => span.end)].sort(([, a], [, b]) => b.length - a.length);
  for (const [end, group] of byEnd) {
    const start = commonest(group.map((span) => span.start));
    const isSame = (period) => period.start === start || Math.abs(daysBetween(period.end, end)) < 7;
    if (!periods.some(isSame)) periods.push({ start, end });
  }
  return periods.sort(newestFirst);
}

/** Each filing's newest fact: the only one that the filing's `fy` and `fp` describe. */
const ownPeriods = (facts) =>
  [...groupBy(facts, (fact) => fact.filing).values()].map((group) =>
    group.reduce((newest, fact) => (fact.end > newest.end ? fact : newest)),
  );

// A 52-week year may end a few days into the next month.
const closingMonth = (end) => addDays(end, -14).slice(5, 7);
const closingYear = (end) => Number(addDays(end, -14).slice(0, 4));

/** The short periods that bridge a change of year end, each of which has a report of its own. */
function transitionPeriods(facts, years) {
  const starts = new Set(years.map(({ end }) => addDays(end, 1)));
  const reports = groupBy(
    facts.filter(({ form }) => /^10-[KQ]T/.test(form)),
    (fact) => fact.filing,
  );
  const spans = [...reports.values()].flatMap((group) => {
    const [{ end }] = group.toSorted(newestFirst);
    return group.filter((fact) => fact.end === end && starts.has(fact.start) && !isYear(fact));
  });
  return distinctPeriods(spans).map((period) => ({
    label: `TP${closingYear(period.end)}`,
    fiscalYear: closingYear(period.end),
    transition: true,
    ...period,
  }));
}

/** Fiscal years, newest first, numbered as the company numbers those that end in the same month. */
export function fiscalYears(facts) {
  const yearly = facts.filter(isFiscalYear);
  const own = ownPeriods(yearly).filter(({ fy, end }) => Math.abs(fy - closingYear(end)) <= 1);
  const years = distinctPeriods(yearly).map((period) => {
    const offsets = own
      .filter(({ end }) => closingMonth(end) === closingMonth(period.end))
      .map(({ fy, end }) => fy - closingYear(end));
    const fiscalYear = closingYear(period.end) + (commonest(offsets) ?? 0);
    return { label: `FY${fiscalYear}`, fiscalYear, ...period };
  });
  const transitions = transitionPeriods(facts, years);
  // A transition report may also recast the twelve months that end with it.
  const whole = years.filter(({ end }) => !transitions.some((period) => period.end === end));
  return [...whole, ...transitions].sort(newestFirst);
}

/** The quarters that end a year-to-date figure, such as the fourth. */
function impliedQuarters(facts) {
  const ends = [...new Set(facts.map((fact) => fact.end))];
  const toDate = groupBy(facts, ({ start, end }) => [start, end].join());
  return [...toDate.values()].flatMap(([{ start, end }]) =>
    ends
      .filter((earlier) => start < earlier && earlier < end)
      .map((earlier) => ({ start: addDays(earlier, 1), end })),
  );
}

function quarterLabel(quarter, years, own) {
  const quartersSince = (day) => Math.round(daysBetween(day, quarter.end) / (YEAR_DAYS / 4));
  const middle = addDays(quarter.end, -45);
  const within = years.findLast(({ start, end }) => start <= middle && middle <= end);
  if (within) return `Q${Math.max(quartersSince(within.start), 1)} ${within.label}`;

  const tagged = own.find(({ end, fy, fp }) => end === quarter.end && fy && /^Q\d$/.test(fp));
  const asTagged = tagged ? `${tagged.fp} FY${tagged.fy}` : 'Quarter';
  const nearest = years.find(({ end }) => end < middle) ?? years.at(-1);
  if (!nearest) return asTagged;
  const passed = quartersSince(nearest.end) - 1;
  const yearsOn = Math.floor(passed / 4);
  const number = `Q${passed - yearsOn * 4 + 1}`;
  // The company counts its quarters otherwise only once it has moved its year end.
  const hasMoved = tagged?.fp !== number && tagged?.fy > nearest.fiscalYear;
  if (hasMoved || (tagged && nearest.transition)) return asTagged;
  return `${number} FY${nearest.fiscalYear + yearsOn + 1}`;
}

export function fiscalQuarters(facts, years) {
  const own = ownPeriods(facts);
  const reported = facts.filter(isQuarter);
  const ends = new Set(reported.map((fact) => fact.end));
  const implied = impliedQuarters(facts).filter((span) => isQuarter(span) && !ends.has(span.end));
  return distinctPeriods([...reported, ...implied]).map((quarter) => ({
    label: quarterLabel(quarter, years, own),
    ...quarter,
  }));
}

/** The period of about the same length that ended a year earlier. */
export const yearBefore = (period, periods) =>
  periods.find(
    (other) =>
      Math.abs(daysBetween(other.end, period.end) - YEAR_DAYS) < 15 &&
      Math.abs(lengthOf(other) - lengthOf(period)) < 15,
  );
