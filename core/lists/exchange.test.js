import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../errors.js';
import { previewImport, readSymbols, toCsv } from './exchange.js';

test('pasted symbols keep their spelling and come once each (case 13)', () => {
  const odd = ['A&B.NS', 'EUR=', '^IDX', 'X/Y', '.IDX', '0#CH+', 'ABCb.N'];
  assert.deepEqual(readSymbols(`${odd.join(', ')}\nEUR=`), odd);
});

test('a table gives its symbol column, whatever its separator or title', () => {
  for (const separator of [',', ';', '\t']) {
    const text = 'My list\r\n\r\nName~TICKER\r\n"Alder, Inc"~ALD\r\n~\r\nBrae~ BRA\r\n';
    assert.deepEqual(readSymbols(text.replaceAll('~', separator)), ['ALD', 'BRA']);
  }
});

test('mixed line ends lose no row, and a total is no symbol', () => {
  assert.deepEqual(readSymbols('Symbol,Qty\r\nA,1\nB,2\rBRK B,3\r\nTotal,6'), ['A', 'B', 'BRK.B']);
});

test("TradingView's section names are not symbols", () => {
  assert.deepEqual(readSymbols('###Big banks,NYSE:A,###Tech\nNASDAQ:B'), ['NYSE:A', 'NASDAQ:B']);
});

test('empty, binary and oversized input is refused with its cause', () => {
  assert.throws(() => readSymbols(' ,\n'), /No symbols/);
  assert.throws(() => readSymbols('A\0B\0'), /UTF-8/);
  assert.throws(() => readSymbols([...Array(1001).keys()].join(' ')), /up to 1000/);
});

test('the preview accounts for every symbol', () => {
  const matches = [...'ABCD'].map((symbol) => ({
    symbol,
    instrument: symbol === 'D' ? null : { ric: symbol },
  }));
  assert.deepEqual(previewImport(matches, ['A'], 1), {
    added: [{ ric: 'B' }],
    repeated: ['A'],
    overflow: ['C'],
    unmatched: ['D'],
  });
});

test('an export holds no formula and imports back', () => {
  const csv = toCsv(['=A1', 'B'], { B: { name: '@SUM(1)\n2' } });
  assert.match(csv, /"'=A1"/);
  assert.match(csv, /"'@SUM/);
  assert.deepEqual(readSymbols(csv), ['=A1', 'B']);
});

test('a ticker that looks like a heading loses none of the symbols around it', () => {
  assert.deepEqual(readSymbols('ALD\nRIC\nBRA'), ['ALD', 'RIC', 'BRA']);
  assert.deepEqual(readSymbols('ALD, CODE\nBRA'), ['ALD', 'CODE', 'BRA']);
  assert.deepEqual(readSymbols('NAME,RIC\nAlder,ALD'), ['ALD']);
});

test('a table that cannot be read is refused with its cause', () => {
  assert.throws(() => readSymbols('Name,Price\nAlder A,10'), /no Symbol or Ticker column/);
  assert.throws(() => readSymbols('Symbol,Name\nALD,"Alder\nBRA,Brae'), /never closed/);
});

test('any text gives symbols or a refusal', () => {
  const piece = fc.constantFrom(...',;\t|"\n\r :#\0\uFEFF', 'Symbol', 'Name', 'RIC', '###', 'A');
  const text = fc.array(fc.oneof(piece, fc.string({ unit: 'binary' })), { size: 'medium' });
  fc.assert(
    fc.property(text, (pieces) => {
      try {
        assert.ok(readSymbols(pieces.join('')).every((symbol) => symbol.trim()));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }),
    { seed: 6, numRuns: 500 },
  );
});
