import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  arrange,
  chooseSort,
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

test('a sort by price starts with the largest, and turns round when chosen again', () => {
  const byMove = chooseSort(MANUAL_ORDER, 'pctChange');
  assert.deepEqual(arrange(ROWS, byMove), ['A', 'C', 'B', 'N']);
  assert.deepEqual(arrange(ROWS, chooseSort(byMove, 'pctChange')), ['B', 'C', 'A', 'N']);
  assert.deepEqual(arrange(ROWS, chooseSort(byMove, 'symbol')), ['A', 'B', 'C', 'N']);
});

test('flat, stale and unpriced rows are neither risers nor fallers', () => {
  const held = (change, stale) => ({ quote: { last: '1', change, stale }, freshness: 'polled' });
  const rows = [held('2'), held('0.1'), held('-1'), held('0.00'), held('5', true), { quote: null }];
  assert.deepEqual(countMovers(rows), { risers: 2, fallers: 1 });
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
