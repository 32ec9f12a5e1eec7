import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteState } from './state.js';

const labelOf = (changes, freshness = 'streamed') =>
  quoteState({ quote: { last: '10', marketState: 'open', ...changes }, freshness }).label;

test('only a streamed price of an open market reads Live', () => {
  assert.equal(labelOf({}), 'Live');
  assert.equal(labelOf({}, 'polled'), 'Snapshot');
  assert.equal(labelOf({}, 'old'), 'Not updating');
  assert.equal(labelOf({ marketState: 'pre' }), 'Pre-market');
  assert.equal(labelOf({ marketState: 'closed' }), 'Closed');
  assert.equal(labelOf({ last: null }), 'No price');
});

test('a delayed price also says when its market is not open', () => {
  assert.equal(labelOf({ delayed: true, marketState: 'closed' }), 'Delayed · Closed');
  assert.equal(labelOf({ delayed: true, marketState: 'pre' }), 'Delayed · Pre');
});

test('a missing price says whether it is on its way, absent or out of reach', () => {
  const labels = ['loading', 'none', 'unknown', 'unavailable'].map(
    (absence) => quoteState({ quote: null, absence }).label,
  );
  assert.deepEqual(labels, ['Loading', 'No price', 'Not found', 'Unavailable']);
});

test('the gravest doubt about a price is the one shown', () => {
  assert.equal(labelOf({ delayed: true }), 'Delayed');
  assert.equal(labelOf({ delayed: true, feedDown: true }), 'Feed down');
  assert.equal(labelOf({ feedDown: true, stale: true }), 'Stale');
  assert.equal(labelOf({ stale: true, suspect: true }), 'Suspect');
});
