import { Decimal } from '@fmd/core/decimal.js';
import { conceptsOf } from './concepts.js';
import { groupBy } from './group.js';
import { addDays } from './periods.js';

export const byFiling = (a, b) =>
  a.filed.localeCompare(b.filed) || a.filing.localeCompare(b.filing);

function difference(whole, part) {
  const { concept, form, filed } = whole.filed >= part.filed ? whole : part;
  return {
    value: new Decimal(whole.value).minus(part.value).toFixed(),
    derived: true,
    restated: whole.restated || part.restated,
    concept,
    form,
    filed,
  };
}

/** Gives `figure(line, period)`: as last filed, else worked out from year-to-date figures, else null. */
export function createFigureReader(facts, { currency, taxonomy }) {
  const units = { money: currency, perShare: `${currency}/shares`, shares: 'shares' };
  const versions = groupBy(facts.toSorted(byFiling), ({ concept, unit, start, end }) =>
    [concept, unit, start, end].join(),
  );
  const startsByEnd = groupBy(
    facts.filter((fact) => fact.start),
    (fact) => fact.end,
  );

  function reported(concepts, unit, start, end) {
    for (const concept of concepts) {
      const filings = versions.get([concept, unit, start, end].join());
      if (!filings) continue;
      const { value, form, filed } = filings.at(-1);
      const restated = filings[0].value !== value;
      const original = restated ? filings[0].value : undefined;
      return { value, derived: false, restated, original, concept, form, filed };
    }
    return null;
  }

  function fromYearToDate(concepts, { start, end }) {
    const starts = new Set(startsByEnd.get(end)?.map((fact) => fact.start));
    // One concept on both sides if there is one. Banks tag the year and its quarters differently.
    for (const choice of [...concepts.map((concept) => [concept]), concepts]) {
      for (const yearStart of starts) {
        const whole = reported(choice, currency, yearStart, end);
        const part = whole && reported(choice, currency, yearStart, addDays(start, -1));
        if (part) return difference(whole, part);
      }
    }
    return null;
  }

  return function figure(line, period, { derive }) {
    const concepts = conceptsOf(line.key, taxonomy);
    const start = line.statement === 'balance' ? null : period.start;
    const found = reported(concepts, units[line.kind], start, period.end);
    // Per-share figures and average share counts do not add up over a year.
    if (found || !derive || !start || line.kind !== 'money') return found;
    return fromYearToDate(concepts, period);
  };
}
