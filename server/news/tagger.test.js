import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTagger } from './tagger.js';

const tag = createTagger(
  Object.entries({
    'ALL.N': 'ALLSTATE CORP',
    'NOW.N': 'ServiceNow, Inc.',
    'TGT.N': 'TARGET CORP',
    'MNDY.O': 'monday.com Ltd.',
    'BAC.N': 'BANK OF AMERICA CORP /DE/',
  }).map(([ric, name]) => ({ ric, name, assetClass: 'equity' })),
);

for (const [headline, rics] of [
  ['ALL eyes on IT spending NOW', []],
  ['Inflation Nears Target as Rates Hold', []],
  ['The minister resigned on Monday', []],
  ['Target shares fall', ['TGT.N']],
  ['Shoppers return to Target for the holidays', ['TGT.N']],
  ["Bank of America's chief steps down", ['BAC.N']],
  ['Insurer (NYSE: ALL) and $NOW rise with TGT.N', ['ALL.N', 'NOW.N', 'TGT.N']],
]) {
  test(`"${headline}" tags ${rics.join(', ') || 'nothing'}`, () => {
    assert.deepEqual(tag({ headline, rics: [] }), rics);
  });
}
