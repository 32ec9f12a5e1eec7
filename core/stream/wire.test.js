import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createQuoteDecoder, encodeDelta } from './wire.js';

const figure = fc.constantFrom(null, '1.10', '-0.5');
const quote = fc.record({
  ric: fc.constantFrom('AAA', 'EUR/USD'),
  seq: fc.nat(2),
  last: figure,
  bid: figure,
  low: figure,
  open: figure,
  stale: fc.boolean(),
});

test('deltas rebuild every quote exactly', () => {
  const rebuilds = (quotes) => {
    const decoder = createQuoteDecoder();
    const sent = new Map();
    for (const next of quotes) {
      const row = encodeDelta(sent.get(next.ric), next);
      const read = row ? decoder.read(JSON.parse(JSON.stringify([row])))[0] : sent.get(next.ric);
      assert.deepEqual({ ...read }, { ...next });
      sent.set(next.ric, next);
    }
  };
  fc.assert(fc.property(fc.array(quote), rebuilds), { seed: 1 });
});

test('a delta without its snapshot never becomes half a quote', () => {
  const row = encodeDelta({ ric: 'AAA', last: '1' }, { ric: 'AAA', last: '2' });
  assert.deepEqual(row, ['AAA', 4, '2']);
  assert.deepEqual(createQuoteDecoder().read([row]), []);
});
