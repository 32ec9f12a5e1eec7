import { Decimal, placesOf, toPlaces } from '../decimal.js';

const STEPS = { usual: ['1', '2', '5', '10'], calm: ['0.25', '0.5', '1', '2'] };
const CALM = ['fx', 'fixed_income'];

/** A few thresholds to start from, as `{ label, threshold }`: moves, or levels near the price. */
export function suggestThresholds(condition, quote, instrument) {
  const steps = CALM.includes(instrument?.assetClass) ? STEPS.calm : STEPS.usual;
  if (condition === 'pct_move')
    return steps.map((step) => ({ label: `${step}%`, threshold: step }));
  if (!(Number(quote?.last) > 0)) return [];
  const rising = condition === 'above';
  const places = Math.max(instrument?.decimals ?? 0, placesOf(quote.last));
  return steps.map((step) => {
    const gap = new Decimal(quote.last).times(step).dividedBy(rising ? 100 : -100);
    return {
      label: `${rising ? '+' : '−'}${step}%`,
      threshold: toPlaces(gap.plus(quote.last), places),
    };
  });
}
