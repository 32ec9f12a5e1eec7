import { Decimal } from '@fmd/core/decimal.js';
import { LINES } from '@fmd/core/financials.js';
import { addDays } from '@fmd/core/time.js';
import { conceptsOf } from './concepts.js';
import { groupBy } from './group.js';
import { createRecastFinder } from './recasts.js';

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
function deriveFigure(terms) {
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

/** A line that no filing states, as the sum of others. `signs` maps their keys to 1 or -1. */
export function sumOfLines(lines, signs, among = LINES) {
  const parts = among.filter(({ key }) => key in signs);
  if (!parts.every(({ key }) => lines[key])) return null;
  const terms = parts.map(({ key, label }) => ({ ...lines[key], label, sign: signs[key] }));
  return { ...deriveFigure(terms), concept: terms.map(({ concept }) => concept).join(', ') };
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
  const isRecast = createRecastFinder(facts, currency);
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
        // A year first filed without a business that was sold needs its parts filed without it too.
        const outdated = isRecast(whole[0], concepts)
          ? parts.filter(([first]) => !isRecast(first, concepts))
          : [];
        if (outdated.some((part) => part.at(-1).filed < whole[0].filed)) continue;
        const terms = [whole, ...parts];
        return deriveFigure(
          (outdated.length > 0 ? terms : onOneBasis(terms)).map((term, place) => ({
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
