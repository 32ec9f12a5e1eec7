import { Decimal } from '@fmd/core/decimal.js';
import { addDays } from '@fmd/core/time.js';
import { conceptsOf } from './concepts.js';
import { groupBy } from './group.js';

export const byFiling = (a, b) =>
  a.filed.localeCompare(b.filed) || a.filing.localeCompare(b.filing);

/** Each list holds the filings of one concept, unit and period, oldest first. */
export const groupVersions = (facts) =>
  groupBy(facts.toSorted(byFiling), ({ concept, unit, start, end }) =>
    [concept, unit, start, end].join(),
  );

function asFigure(versions) {
  const { value, concept, form, filed } = versions.at(-1);
  const restated = versions[0].value !== value;
  const original = restated ? versions[0].value : undefined;
  return { value, derived: false, restated, original, concept, form, filed };
}

/** A figure worked out from `terms`, which are figures or facts with a `sign` and a `label` or dates. */
export function deriveFigure(terms) {
  const { concept, form, filed } = terms.reduce((a, b) => (b.filed > a.filed ? b : a));
  const signed = terms.map(({ label, start, end, value, sign }) => ({
    ...(label ? { label } : { start, end }),
    value: new Decimal(value).times(sign).toFixed(),
  }));
  return {
    value: Decimal.sum(...signed.map(({ value }) => value)).toFixed(),
    derived: true,
    restated: terms.some(({ restated }) => restated),
    concept,
    form,
    filed,
    terms: signed,
  };
}

/**
 * The newest versions that are on one basis. If one term was restated and another has not been
 * filed since, their difference would load the whole restatement on to one quarter.
 */
function onOneBasis(terms) {
  const unchanged = terms.filter((versions) => !asFigure(versions).restated);
  return terms.map((versions) => {
    const change = versions.find(({ value }) => value !== versions[0].value);
    const alone = change && unchanged.some((other) => other.at(-1).filed < change.filed);
    return alone ? versions.slice(0, versions.indexOf(change)) : versions;
  });
}

/** Gives `figure(line, period)`: as last filed, else worked out from year-to-date figures, else null. */
export function createFigureReader(facts, { currency, taxonomy }) {
  const units = { money: currency, perShare: `${currency}/shares`, shares: 'shares' };
  const versions = groupVersions(facts);
  const factsByEnd = groupBy(facts, (fact) => fact.start && fact.end);
  const startsOf = (end) => [...new Set(factsByEnd.get(end)?.map((fact) => fact.start))].sort();
  const versionsOf = (concepts, unit, start, end) =>
    concepts.map((concept) => versions.get([concept, unit, start, end].join())).find(Boolean);

  /** The reported periods that together run from `start` to `end`: nine months, or three quarters. */
  function cover(concepts, start, end, most = 3) {
    const whole = versionsOf(concepts, currency, start, end);
    if (whole || most === 1) return whole && [whole];
    for (const lastStart of startsOf(end).filter((day) => day > start)) {
      const last = versionsOf(concepts, currency, lastStart, end);
      const earlier = last && cover(concepts, start, addDays(lastStart, -1), most - 1);
      if (earlier) return [...earlier, last];
    }
    return null;
  }

  function fromYearToDate(concepts, { start, end }) {
    // One concept on both sides if there is one. Banks tag the year and its quarters differently.
    for (const choice of [...concepts.map((concept) => [concept]), concepts]) {
      for (const yearStart of startsOf(end).filter((day) => day < start)) {
        const whole = versionsOf(choice, currency, yearStart, end);
        const parts = whole && cover(choice, yearStart, addDays(start, -1));
        if (!parts) continue;
        return deriveFigure(
          onOneBasis([whole, ...parts]).map((term, place) => ({
            ...term.at(-1),
            restated: asFigure(term).restated,
            sign: place === 0 ? 1 : -1,
          })),
        );
      }
    }
    return null;
  }

  return function figure(line, period, { derive, except = [] }) {
    const concepts = conceptsOf(line.key, taxonomy).filter((concept) => !except.includes(concept));
    const start = line.statement === 'balance' ? null : period.start;
    const found = versionsOf(concepts, units[line.kind], start, period.end);
    if (found) return asFigure(found);
    // Balances, per-share figures and average share counts do not add up over a year.
    return derive && start && line.kind === 'money' ? fromYearToDate(concepts, period) : null;
  };
}
