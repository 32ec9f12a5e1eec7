import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Decimal } from '../decimal.js';
import {
  formatChange,
  formatCompact,
  formatMove,
  formatPercent,
  formatPrice,
  signOf,
  splitPips,
} from './format.js';

test('pence read as pence (case 1)', () => {
  assert.equal(formatPrice('512.40', { decimals: 2, quoteUnit: 'pence' }), '512.40p');
});

test('a tiny price keeps its digits (case 3)', () => {
  assert.equal(formatPrice('0.00000072', { decimals: 8 }), '0.00000072');
  assert.equal(formatPrice('0.00000072', { decimals: 2 }), '0.00000072');
});

test('a small fall is signed, and its percentage is never minus zero (case 4)', () => {
  const quote = { change: '-0.00003', pctChange: '0.00' };
  assert.equal(formatMove(quote, { decimals: 5 }), '−0.00003 (0.00%)');
  assert.equal(formatPercent('-0.003'), '0.00%');
  assert.equal(signOf(quote.change), -1);
});

test('a negative yield moves in basis points (case 9)', () => {
  const bund = { decimals: 2, quoteUnit: 'yield' };
  assert.equal(formatPrice('-0.26', bund), '−0.26%');
  assert.equal(formatChange({ change: '-0.02' }, bund), '−2.0 bp');
});

test('a treasury reads in 32nds (case 12)', () => {
  const note = { quoteUnit: '32nds' };
  assert.equal(formatPrice('99.515625', note), '99-16+');
  assert.equal(formatPrice('99.9999', note), '100-00');
  assert.equal(formatChange({ change: '-0.0703125' }, note), '−0-022');
});

test('large figures shorten without reading 1,000.0K', () => {
  const figures = ['950', '1234567', '999950', '-2500000000', null];
  const shortened = figures.map((figure) => formatCompact(figure));
  assert.deepEqual(shortened, ['950', '1.2M', '1.0M', '−2.5B', '—']);
});

test('the pips of a rate follow the pip size of its pair', () => {
  const parts = (value, decimals, pipSize) =>
    Object.values(splitPips(value, { decimals, pipSize }));
  assert.deepEqual(parts('1.08412', 5, '0.0001'), ['1.08', '41', '2']);
  assert.deepEqual(parts('151.204', 3, '0.01'), ['151.', '20', '4']);
  assert.deepEqual(parts('12.5', 2, null), ['12.50', '', '']);
});

test('any printed price is within half a place of the real one and keeps its sign', () => {
  const units = fc.bigInt({ min: -(10n ** 18n), max: 10n ** 18n });
  const places = fc.integer({ min: 0, max: 12 });
  fc.assert(
    fc.property(units, places, places, (whole, scale, decimals) => {
      const value = new Decimal(`${whole}e-${scale}`).toFixed();
      const read = formatPrice(value, { decimals }).replaceAll(',', '').replace('−', '-');
      assert.match(read, /^-?\d+(\.\d+)?$/);
      assert.equal(signOf(read), signOf(value));
      assert.ok(new Decimal(read).minus(value).abs().lte(`0.5e-${decimals}`));
    }),
    { seed: 3 },
  );
});
