import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns';
import { MINUTE, toInstant } from '../time.js';
import { describeStanding } from './standing.js';

const now = Date.parse('2027-01-06T15:00:00Z');
const LEVEL = { kind: 'price', ric: 'AAA', condition: 'above', threshold: '105' };
const MOVE = { ...LEVEL, condition: 'pct_move', threshold: '5' };
const quote = (last, pctChange) => ({ last, previousClose: '100', pctChange });

function words(rule, { state, ...context } = {}) {
  const { label, detail } = describeStanding(
    { version: 2, enabled: true, ...rule },
    { now, state: { version: 2, ...state }, ...context },
  );
  return [label, detail].filter(Boolean).join(' · ');
}

test('an armed rule says how far it is from firing', () => {
  assert.equal(words(LEVEL), 'Armed');
  assert.equal(words(LEVEL, { quote: quote('100') }), 'Armed · 5.00% away, last 100.00');
  assert.equal(words(LEVEL, { quote: quote('105') }), 'Armed · at its level, last 105.00');
  assert.match(words(LEVEL, { quote: quote('106') }), /next price fires it/);
  assert.equal(words(MOVE, { quote: quote('98', '-2.00') }), 'Armed · −2.00% today');
});

test('a cooling rule says until when, and what it has gathered', () => {
  const state = { lastFiredAt: toInstant(now - MINUTE), gathered: 2 };
  const until = format(now + 14 * MINUTE, 'HH:mm');
  assert.equal(words(LEVEL, { state }), `Cooling until ${until} · 2 more to follow`);
  assert.equal(words(LEVEL, { state, now: now + 14 * MINUTE }), 'Armed');
});

test('a crossed rule waits until the price comes back or the rule is edited', () => {
  const state = { crossed: true };
  assert.match(words(LEVEL, { state, quote: quote('106') }), /^Waiting to cross back/);
  assert.match(words(LEVEL, { state, quote: quote('104') }), /^Armed/);
  assert.match(words({ ...LEVEL, version: 3 }, { state }), /^Armed/);
});

test('a move says which ways it has fired today', () => {
  const moved = (...movesToday) => words(MOVE, { state: { movesToday } });
  assert.equal(moved('up'), 'Fired up today · armed for a fall');
  assert.equal(moved('up', 'down'), 'Fired both ways · armed next session');
});

test('a rule that cannot fire says why', () => {
  const onList = { ...MOVE, ric: null, watchlistId: 'w' };
  assert.equal(words({ ...LEVEL, unsent: true }), 'Pending · not sent yet');
  assert.equal(words({ ...LEVEL, enabled: false }), 'Off');
  assert.equal(words(onList), 'Paused · its watchlist was deleted');
  assert.equal(words(onList, { list: { items: [] } }), 'Armed · its watchlist is empty');
});
