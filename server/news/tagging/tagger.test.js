import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTagger } from './tagger.js';
import { classify } from './topics.js';

const equity = (ric, name, exchange = 'XNYS') => ({ ric, name, exchange, assetClass: 'equity' });
const { tag } = createTagger([
  equity('ALL.N', 'ALLSTATE CORP'),
  equity('NOW.N', 'ServiceNow, Inc.'),
  equity('IT', 'GARTNER INC'),
  equity('A', 'Agilent Technologies, Inc. Common Stock'),
  equity('TGT.N', 'TARGET CORP'),
  equity('MNDY.O', 'monday.com Ltd.'),
  equity('BAC', 'BANK OF AMERICA CORP /DE/'),
  equity('BAC.PB', 'BANK OF AMERICA CORP /DE/'),
  equity('AMJB', 'JPMORGAN CHASE & CO'),
  equity('JPM', 'JPMORGAN CHASE & CO'),
  equity('GOOG', 'Alphabet Inc. - Class C Capital Stock'),
  equity('GOOGL', 'Alphabet Inc. - Class A Common Stock'),
  equity('AAPL', 'Apple Inc.'),
  equity('BA', 'BOEING CO'),
  equity('BRK.B', 'BERKSHIRE HATHAWAY INC'),
  equity('POWL', 'POWELL INDUSTRIES INC'),
  equity('WWD', 'Woodward, Inc.'),
  equity('NDAQ', 'NASDAQ, INC.'),
  equity('ECBK', 'ECB Bancorp, Inc.'),
  equity('MCD', 'MCDONALDS CORP'),
  { ric: 'EUR/USD', name: 'Euro / US Dollar', assetClass: 'fx' },
]);

for (const [headline, rics] of [
  ['ALL eyes on IT spending NOW as A rally fades', []],
  ['Inflation Nears Target as Rates Hold', []],
  ['The minister resigned on Monday', []],
  ['Powell says ECB is right as Nasdaq falls', []],
  ['Bob Woodward publishes a book', []],
  ['Apple harvest hit by frost', []],
  ['Defence group (LSE: BA) wins an order', []],
  ['Target shares fall', ['TGT.N']],
  ['Shoppers return to Target for the holidays', ['TGT.N']],
  ['Apple and Boeing brace for tariffs', ['AAPL', 'BA']],
  ['Apple unveils a phone', ['AAPL']],
  ["Bank of America's chief steps down", ['BAC']],
  ['JPMorgan and Google Sign a Cloud Deal', ['JPM', 'GOOG', 'GOOGL']],
  ['Agilent and McDonald’s lead, as Boeing lags', ['A', 'MCD', 'BA']],
  ['AAPL climbs, JPM shares slip and EUR/USD is flat', ['EUR/USD', 'AAPL', 'JPM']],
  ['Insurer (NYSE: ALL), $NOW and $BRK-B rise with <TGT.N>', ['NOW.N', 'BRK.B', 'ALL.N', 'TGT.N']],
]) {
  test(`"${headline}" tags ${rics.join(', ') || 'nothing'}`, () => {
    assert.deepEqual(tag({ headline, rics: [] }), rics);
  });
}

test("a source's codes are kept, and never given to a company abroad with the same ticker", () => {
  const rics = ['TGT', 'NASDAQ:AAPL', 'XLON:BA', 'XTSE:AWG', 'not, a code'];
  assert.deepEqual(tag({ headline: 'Results', rics }), ['TGT.N', 'AAPL', 'XLON:BA', 'AWG']);
});

test('a renamed company is tagged by its new name only', () => {
  const tagger = createTagger([equity('QLL', 'Quill Paper Inc')]);
  tagger.set('QLL', equity('QLL', 'Vellum Works Inc'));
  assert.deepEqual(tagger.tag({ headline: 'Quill Paper gains', rics: [] }), []);
  assert.deepEqual(tagger.tag({ headline: 'Vellum Works gains', rics: [] }), ['QLL']);
});

test('topics and market come from categories and the headline', () => {
  const classified = (headline, topics = []) => classify({ headline, topics, market: null });
  assert.deepEqual(classified('Gold steadies before Fed meeting'), {
    topics: ['central_banks', 'commodities'],
    market: 'americas',
  });
  assert.deepEqual(classified('Voters fed up with us', ['Technology']), {
    topics: ['technology'],
    market: 'global',
  });
});
