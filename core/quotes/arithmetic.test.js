import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  Decimal,
  compareDecimals,
  isDecimal,
  parseTypedDecimal,
  placesOf,
  toPlaces,
} from '../decimal.js';
import { change, mid, pctChange, spreadInPips } from './arithmetic.js';
import { isNewer } from './order.js';

test('a small fall keeps its digits and is never minus zero percent (case 4)', () => {
  assert.equal(change('1.08409', '1.08412'), '-0.00003');
  assert.equal(pctChange('1.08409', '1.08412'), '0.00');
});

test('a tiny change is written in full (case 3)', () => {
  assert.equal(change('0.00000072', '0.00000070'), '0.00000002');
});

test('a rise from a negative close is positive, and halves round away from zero (case 8)', () => {
  assert.equal(pctChange('-10', '-20'), '50.00');
  assert.equal(pctChange('99.995', '100'), '-0.01');
  assert.equal(pctChange('5', '0'), null);
});

test("a spread counts the pair's own pips, and a crossed quote has none (case 11)", () => {
  assert.equal(spreadInPips('392.10', '392.35', { pipSize: '0.01' }), '25.0');
  assert.equal(spreadInPips('151.204', '151.219', { currency: 'JPY' }), '1.5');
  assert.equal(spreadInPips('1.08412', '1.08425', { currency: 'USD' }), '1.3');
  assert.equal(spreadInPips('1.2', '1.1', { currency: 'USD' }), null);
});

test('a typed decimal may have a comma, and nothing else odd (case 16)', () => {
  const typed = ['0,75', '.5', '1,2,3', 'NaN', 'Infinity', '0x10'];
  assert.deepEqual(typed.map(parseTypedDecimal), ['0.75', '0.5', null, null, null, null]);
});

test('order and mids are exact, also where floats cannot tell two prices apart', () => {
  const decimal = fc.stringMatching(/^-?\d{1,18}\.\d{1,16}$/);
  const exact = fc.property(decimal, decimal, fc.nat(9), (a, other, digit) => {
    for (const b of [other, a + digit, a.slice(0, -1) + digit]) {
      assert.equal(compareDecimals(a, b), new Decimal(a).comparedTo(b));
      assert.ok(isDecimal(mid(a, b)));
      assert.ok(new Decimal(mid(a, b)).times(2).minus(a).equals(b));
    }
  });
  fc.assert(exact, { seed: 3 });
});

test('change and percent agree with decimal.js', () => {
  const decimal = fc.oneof(
    fc.stringMatching(/^-?\d{1,18}(\.\d{1,18})?$/),
    fc.stringMatching(/^-?[0-4](\.[05]{1,5})?$/),
  );
  const agree = fc.property(decimal, decimal, (last, close) => {
    const move = new Decimal(last).minus(close);
    const percent = move.times(100).dividedBy(new Decimal(close).abs());
    assert.equal(change(last, close), toPlaces(move, Math.max(placesOf(last), placesOf(close))));
    assert.equal(pctChange(last, close), percent.isFinite() ? toPlaces(percent, 2) : null);
  });
  fc.assert(agree, { seed: 3, numRuns: 2000 });
});

test('the later price wins, and the sequence breaks a tie', () => {
  const held = { asOf: '2027-01-06T15:00:00.000Z', seq: 5, delayed: false };
  assert.ok(isNewer({ ...held, seq: 6 }, held));
  assert.ok(!isNewer({ ...held, asOf: '2027-01-06T14:59:59.000Z', seq: 6 }, held));
  assert.ok(isNewer({ ...held, asOf: '2027-01-06T14:45:00.000Z', delayed: true }, held));
});
