import { DAY, toUtcDay } from '@fmd/core/time.js';
import { groupBy } from './group.js';

const YEAR_DAYS = 365.25;

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
export const addDays = (day, days) => toUtcDay(Date.parse(day) + days * DAY);

const lasts = (least, most) => (period) => {
  const days = daysBetween(period.start, period.end) + 1;
  return days >= least && days <= most;
};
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

function distinctPeriods(spans) {
  return [...groupBy(spans, (span) => span.end)]
    .map(([end, group]) => ({ start: commonest(group.map((span) => span.start)), end }))
    .sort((a, b) => b.end.localeCompare(a.end));
}

/** Each filing's newest fact: the only one that the filing's `fy` and `fp` describe. */
const ownPeriods = (facts) =>
  [...groupBy(facts, (fact) => fact.filing).values()].map((group) =>
    group.reduce((newest, fact) => (fact.end > newest.end ? fact : newest)),
  );

// A 52-week year may end a few days into the next month.
const closingMonth = (end) => addDays(end, -14).slice(5, 7);
const closingYear = (end) => Number(addDays(end, -14).slice(0, 4));

/** Fiscal years, newest first, numbered as the company numbers those that end in the same month. */
export function fiscalYears(facts) {
  const yearly = facts.filter(isFiscalYear);
  const own = ownPeriods(yearly).filter(({ fy, end }) => Math.abs(fy - closingYear(end)) <= 1);
  return distinctPeriods(yearly).map((period) => {
    const offsets = own
      .filter(({ end }) => closingMonth(end) === closingMonth(period.end))
      .map(({ fy, end }) => fy - closingYear(end));
    const fiscalYear = closingYear(period.end) + (commonest(offsets) ?? 0);
    return { label: `FY${fiscalYear}`, fiscalYear, ...period };
  });
}

/** The quarters that lie between two year-to-date figures, such as the fourth. */
function impliedQuarters(facts) {
  return [...groupBy(facts, (fact) => fact.start).values()].flatMap((group) => {
    const ends = [...new Set(group.map((fact) => fact.end))].sort();
    return ends.slice(1).map((end, index) => ({ start: addDays(ends[index], 1), end }));
  });
}

function quarterLabel(quarter, years, own) {
  const year = years.find(({ start }) => start < quarter.end) ?? years.at(-1);
  if (!year) {
    const tagged = own.find(({ end, fy, fp }) => end === quarter.end && fy && /^Q\d$/.test(fp));
    return tagged ? `${tagged.fp} FY${tagged.fy}` : 'Quarter';
  }
  const passed = Math.round(daysBetween(year.start, quarter.end) / (YEAR_DAYS / 4)) - 1;
  const yearsOn = Math.floor(passed / 4);
  return `Q${passed - yearsOn * 4 + 1} FY${year.fiscalYear + yearsOn}`;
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

export const yearBefore = (period, periods) =>
  periods.find(({ end }) => Math.abs(daysBetween(end, period.end) - YEAR_DAYS) < 15);
