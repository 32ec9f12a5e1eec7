import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCooling } from '@fmd/core/alerts/conditions.js';
import { MINUTE, toUtcDay } from '@fmd/core/time.js';
import fc from 'fast-check';
import { createPriceIndex } from './price-index.js';
import { stepPrice } from './price-steps.js';

// Some of these differ only beyond a float's precision.
const PRICES = ['94', '95', '99.99', '100', '100.000000000000000001', '101', '105', '106'];
const rules = fc.oneof(
  fc.record({
    condition: fc.constantFrom('above', 'below'),
    threshold: fc.constantFrom(...PRICES),
  }),
  fc.record({
    condition: fc.constant('pct_move'),
    threshold: fc.constantFrom('1', '5'),
    watchlistId: fc.constantFrom(null, 'list'),
  }),
);
const ticks = fc.record({
  ranks: fc.array(fc.nat(PRICES.length - 1), { minLength: 1, maxLength: 3 }),
  previousClose: fc.constantFrom('100', '100', '100', '101', null),
  minutes: fc.constantFrom(0, 1, 14, 16, 600),
});

function play(ruleList, tickList, indexed) {
  const entries = ruleList.map((rule) => ({ rule, state: { fresh: true }, hits: [] }));
  let now = 0;
  function step(entry, price) {
    const outcome = stepPrice(entry.rule, entry.state, price, now);
    entry.hits.push(...outcome.hits.map((hit) => ({ ...hit, now })));
    if (outcome.hits.length > 0 && !isCooling(entry.state.lastFiredAt, now)) {
      Object.assign(entry.state, { lastFiredAt: now, fresh: false });
    }
    return outcome;
  }
  const index = createPriceIndex(step);
  for (const entry of entries) index.add('A', entry);
  for (const { ranks, previousClose, minutes } of tickList) {
    now += minutes * MINUTE;
    const price = {
      ric: 'A',
      last: PRICES[ranks[0]],
      tickLow: PRICES[Math.min(...ranks)],
      tickHigh: PRICES[Math.max(...ranks)],
      previousClose,
      tradingDay: toUtcDay(now),
    };
    if (indexed) index.apply(price);
    else for (const entry of entries) step(entry, price);
  }
  return entries;
}

test('the index fires exactly what a plain scan of every rule fires', () => {
  const property = fc.property(
    fc.array(rules, { minLength: 1, maxLength: 8 }),
    fc.array(ticks, { minLength: 20, maxLength: 60 }),
    (ruleList, tickList) =>
      assert.deepEqual(play(ruleList, tickList, true), play(ruleList, tickList, false)),
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
