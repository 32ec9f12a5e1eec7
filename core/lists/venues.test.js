import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findListing } from './venues.js';

const LISTED = [
  ['GAS', 'XNYS'],
  ['VOD', 'XNAS'],
  ['VOD.L', 'XLON'],
  ['BRK.B', 'XNYS'],
  ['SPY', 'ARCX'],
  ['TWIN.PA', 'XPAR'],
  ['TWIN.AS', 'XAMS'],
  ['EUR/USD', 'FX', 'fx'],
  ['BTC/USD', 'CRYPTO', 'crypto'],
].map(([ric, exchange, assetClass = 'equity']) => ({ ric, exchange, assetClass }));
const lookUp = (text) => LISTED.find(({ ric }) => ric.replace('/', '') === text.toUpperCase());
const find = (symbol) => findListing(symbol, lookUp)?.ric ?? null;

test("another exchange's company with the same ticker is not a match", () => {
  assert.deepEqual(['HOSE:GAS', 'LSE:GAS', 'NOWHERE:GAS'].map(find), [null, null, null]);
});

test('a prefix chooses between two listings of one ticker', () => {
  assert.deepEqual(['nasdaq:vod', 'LSE:VOD', 'XLON:VOD.L'].map(find), ['VOD', 'VOD.L', 'VOD.L']);
});

test('a prefix that fits two instruments matches neither', () => {
  assert.equal(find('EURONEXT:TWIN'), null);
});

test('US tickers match in any spelling and on any US exchange', () => {
  assert.deepEqual(['BRK-B', 'NYSE:BRK-B', 'AMEX:SPY'].map(find), ['BRK.B', 'BRK.B', 'SPY']);
});

test("a pair matches under any broker's prefix", () => {
  assert.deepEqual(['OANDA:EURUSD', 'BINANCE:BTCUSD'].map(find), ['EUR/USD', 'BTC/USD']);
});
