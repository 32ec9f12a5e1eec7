import { conceptsOf } from './concepts.js';
import { groupBy } from './group.js';
import { yearBefore } from './periods.js';

const REVENUE_CONCEPTS = ['revenue', 'goodsRevenue', 'servicesRevenue'].flatMap((key) =>
  conceptsOf(key),
);
const SMALLEST_RECAST = 0.05;

/**
 * Gives `isRecast(fact, concepts)`: whether the fact's filing put its line on a new basis, as after
 * the sale of a business. Such a filing repeats the year before with other revenue.
 */
export function createRecastFinder(facts, currency) {
  const byConcept = groupBy(
    facts.filter(({ unit, start }) => unit === currency && start),
    (fact) => fact.concept,
  );

  function changeInYearBefore(fact, concepts) {
    const all = concepts.flatMap((concept) => byConcept.get(concept) ?? []);
    const repeated = yearBefore(
      fact,
      all.filter(({ filing }) => filing === fact.filing),
    );
    const [earlier] = all
      .filter(({ start, end }) => start === repeated?.start && end === repeated.end)
      .filter(({ filed }) => filed < fact.filed)
      .sort((a, b) => b.filed.localeCompare(a.filed));
    return earlier ? Math.abs(repeated.value / earlier.value - 1) : 0;
  }

  return (fact, concepts) =>
    changeInYearBefore(fact, concepts) > 0 &&
    changeInYearBefore(fact, REVENUE_CONCEPTS) > SMALLEST_RECAST;
}
