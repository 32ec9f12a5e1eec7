import { LINES } from '@fmd/core/financials.js';
import { conceptsOf, CONTRACT_REVENUE } from './concepts.js';
import { sumOfLines } from './figures.js';

const REVENUE = LINES.find(({ key }) => key === 'revenue');
const SALES = [
  { ...REVENUE, key: 'goodsRevenue', label: 'Sales of goods' },
  { ...REVENUE, key: 'servicesRevenue', label: 'Sales of services' },
];
// Sales exceed a true total only by other losses, which are small beside them.
const LARGEST_EXCESS = 1.25;
// The first is before losses on hedges, and the second holds gains that are no revenue.
const MAY_EXCEED = [...CONTRACT_REVENUE, 'ifrs-full:RevenueAndOperatingIncome'];

/**
 * Gives `revenue(span, lines, { derive })`. Filers put a total's concept on a mere part, such as
 * a bank's fees, or tag only the parts.
 */
export function createRevenueReader(facts, figure) {
  const tagged = new Set(facts.map(({ concept }) => concept));
  const parts = SALES.filter(({ key }) => conceptsOf(key).some((concept) => tagged.has(concept)));

  function sales(span, options) {
    const lines = Object.fromEntries(parts.map((part) => [part.key, figure(part, span, options)]));
    if (parts.length < 2) return Object.values(lines)[0] ?? null;
    return sumOfLines(lines, { goodsRevenue: 1, servicesRevenue: 1 }, SALES);
  }

  function ofBank(span, lines, options) {
    const total = figure(REVENUE, span, { ...options, except: CONTRACT_REVENUE });
    const sum = sumOfLines(lines, { netInterestIncome: 1, noninterestIncome: 1 });
    const isPart =
      total?.value * LARGEST_EXCESS < Math.min(lines.netInterestIncome.value, sum?.value);
    return total && !isPart ? total : sum;
  }

  function ofOther(span, { revenue: best }, options) {
    if (!best) return sales(span, options);
    const next = figure(REVENUE, span, { ...options, except: [best.concept, ...MAY_EXCEED] });
    const isWhole = (other) =>
      other?.filed >= best.filed && other.value > Math.abs(best.value) * LARGEST_EXCESS;
    return [next, sales(span, options)].find(isWhole) ?? best;
  }

  return function revenue(span, lines, options) {
    if (lines.netInterestIncome) return ofBank(span, lines, options);
    const found = ofOther(span, lines, options);
    // A year that is less than its first nine months is on another basis than they are.
    return found?.derived && found.value < 0 ? null : found;
  };
}
