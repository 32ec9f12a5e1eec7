import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  arrange,
  countMovers,
  MANUAL_ORDER,
  placeToRestore,
  stepAside,
  withRemoved,
} from './arrange.js';

const row = (ric, pctChange, assetClass = 'equity') => ({
  ric,
  quote: pctChange && { pctChange, change: pctChange },
  instrument: { assetClass },
});
const ROWS = [row('C', '9.50'), row('N', null), row('A', '10.00', 'fx'), row('B', '-2.00')];

test('sorting compares numbers, puts missing ones last and leaves the manual order (case 22)', () => {
  const byMove = { ...MANUAL_ORDER, sort: 'pctChange' };
  assert.deepEqual(arrange(ROWS, byMove), ['B', 'C', 'A', 'N']);
  assert.deepEqual(arrange(ROWS, { ...byMove, descending: true }), ['A', 'C', 'B', 'N']);
  assert.deepEqual(arrange(ROWS, MANUAL_ORDER), ['C', 'N', 'A', 'B']);
});

test('a filter keeps one asset class', () => {
  assert.deepEqual(arrange(ROWS, { ...MANUAL_ORDER, assetClass: 'fx' }), ['A']);
});

test('rows with no change are neither risers nor fallers', () => {
  assert.deepEqual(countMovers(ROWS.map(({ quote }) => quote)), { risers: 2, fallers: 1 });
});

test('the gap shown during any drag is where the row lands', () => {
  const place = fc.integer({ min: 0, max: 19 });
  fc.assert(
    fc.property(place, place, (from, to) => {
      const dropped = [...Array(20).keys()];
      dropped.splice(to, 0, ...dropped.splice(from, 1));
      dropped.forEach((was, now) => {
        assert.equal(now, was === from ? to : was + stepAside(was, from, to));
      });
    }),
    { seed: 4 },
  );
});

test('several removals, undone in any order, give the list back', () => {
  const list = [...'ABCDEFG'];
  const everyRow = fc.shuffledSubarray(list, { minLength: list.length });
  fc.assert(
    fc.property(fc.shuffledSubarray(list), everyRow, (removals, undos) => {
      let [now, remembered] = [[...list], []];
      for (const ric of removals) {
        remembered = withRemoved(now, remembered);
        now = now.filter((other) => other !== ric);
      }
      for (const ric of undos.filter((one) => removals.includes(one))) {
        now.splice(placeToRestore(ric, remembered, now), 0, ric);
      }
      assert.deepEqual(now, list);
    }),
    { seed: 5 },
  );
});
