import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../errors.js';
import { ALERT_RULES, ruleSchema } from './rules.js';
import { suggestThresholds } from './suggestions.js';

test('any input is either refused with a message, or gives a rule that reads back the same', () => {
  const usual = fc.constantFrom('price', 'news', 'above', 'pct_move', '0,75', ['oil'], ['push']);
  const value = fc.oneof(usual, fc.jsonValue({ maxDepth: 2 }));
  const changes = fc.dictionary(fc.constantFrom(...Object.keys(ruleSchema.fields)), value, {
    maxKeys: 3,
  });
  const sound = { kind: 'price', ric: 'AAA', condition: 'above', threshold: '1' };
  const property = fc.property(changes, (fields) => {
    let rule;
    try {
      rule = ALERT_RULES.parse({ ...sound, ...fields });
    } catch (error) {
      return assert.ok(error instanceof Refusal, error);
    }
    return assert.deepEqual(ALERT_RULES.parse(rule), rule);
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test("suggested levels keep the price's digits, and are closer for FX", () => {
  const first = (...args) => suggestThresholds(...args)[0];
  assert.deepEqual(first('below', { last: '80.00' }), { label: '−1%', threshold: '79.20' });
  assert.equal(first('above', { last: '1.08412' }, { assetClass: 'fx' }).threshold, '1.08683');
  assert.equal(first('above', { last: '-0.24' }), undefined);
});

test('a comma that could mark thousands is refused, and any other is a decimal comma (case 16)', () => {
  const read = (threshold, condition = 'above') =>
    ALERT_RULES.parse({ kind: 'price', ric: 'AAA', condition, threshold }).threshold;
  assert.throws(() => read('1,050'), /Type 1050, or 1,0500/);
  assert.throws(() => read('100,000'), /reads two ways/);
  assert.deepEqual(
    [read('0,750'), read('1,0500'), read('1.050'), read('1,250', 'pct_move')],
    ['0.750', '1.0500', '1.050', '1.250'],
  );
});
