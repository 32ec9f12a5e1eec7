import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import { addDays } from '@fmd/core/time.js';
import fc from 'fast-check';
import { startWithInstrument } from '../testing/instrument.js';

async function setUp(t) {
  const world = await startWithInstrument(t);
  const stored = async (query) =>
    (await world.bars(query)).map(({ time, close }) => `${time} ${close}`);
  return { ...world, stored };
}

const rows = (count, row) => Array.from({ length: count }, (_, place) => row(place)).join('\n');
const WEEKLY = `Date,High,Close\n${rows(10, (week) => `${addDays('2024-03-04', week * 7)},6,5`)}`;
const MISNAMED = `Date,Close,Low,High\n${rows(3, (day) => `2024-03-0${day + 4},5,6,4`)}`;
const UNTIMED = `Date,When,Close\n${rows(10, (minute) => `2024-03-04,10:0${minute}Z,5`)}`;

for (const [text, flag, flags] of [
  ['Date,Close\n03/04/2024,5\n03/05/2024,6', /--date-order/, { dateOrder: 'mdy' }],
  ['Date;Close\n2024-03-04;1,234', /line 2.*--decimal/, { decimal: 'comma' }],
  ['Date,Close\n2024-03-04 10:00,5\n2024-03-04 10:01,6', /--tz/, { tz: 'Asia/Tokyo' }],
  ['Date,Close,Close\n2024-03-04,5,6', /several Close.*--columns/, { columns: 'date,close' }],
  ['Date,A.Close,B.Close\n2024-03-04,5,6', /several A.Close/, { columns: 'date,close' }],
  ['Date,Mid\n2024-03-04,5', /"Date,Mid", lacks close.*--columns/, { columns: 'date,close' }],
  [MISNAMED, /outside their high and low/, { columns: 'date,close,high,low' }],
  [UNTIMED, /repeat the date.*--columns/, { columns: 'date,time,close' }],
  [WEEKLY, /weekly.*--interval/, { interval: 'daily' }],
]) {
  test(`an ambiguous file stores nothing until it is settled: ${flag.source}`, async (t) => {
    const { load, stored } = await setUp(t);
    await assert.rejects(load(text), flag);
    assert.deepEqual(await stored(), []);
    await load(text, flags);
    assert.match((await stored())[0], /^2024-03-04 /);
  });
}

test('no column is dropped without a word', async (t) => {
  const { load, bars, notes } = await setUp(t);
  await assert.rejects(load('2024-03-04,4,5', { columns: 'date,opn,close' }), /has "opn"/);
  await load('Date,Close,Volume (000s)\n2024-03-04,5,1500', { exchange: 'XETRA' });
  assert.equal((await bars())[0].volume, null);
  assert.match(notes.join(), /passed over "Volume \(000s\)".*XETRA has no calendar/);
});

test("a future's file does not take over the share with its symbol", async (t) => {
  const { load } = await startWithInstrument(t, { ric: 'CL', companyId: 'colgate' });
  await assert.rejects(load('Date,Close\n2024-03-04,5', { assetClass: 'commodity' }), /--ric/);
});

test('minutes cut off while storing leave earlier ones whole, and a repeat completes them', async (t) => {
  const { server, load, stored } = await setUp(t);
  const start = Date.parse('2024-03-04') / 1000;
  await load(`Time,Close\n${rows(2, (minute) => `${start + minute * 60},4`)}`);
  const file = `Time,Close\n${rows(14_400, (minute) => `${start + (minute + 1440) * 60},5`)}`;
  const write = t.mock.method(server.store, 'write');
  write.mock.mockImplementationOnce(() => Promise.reject(new Error('disk full')), 2);
  await assert.rejects(load(file), /disk full/);
  assert.deepEqual(await stored(), ['2024-03-04 4']);
  await load(file);
  assert.equal((await stored()).length, 11);
  assert.equal((await stored('interval=1m&from=2024-03-04&to=2024-03-14')).length, 14_402);
});

test('bad rows are skipped alone with their line, and a repeat changes nothing', async (t) => {
  const { load, stored, skips } = await setUp(t);
  const bad = ['2024-02-30,1', '2024-03-01,x', '2024-03-04,1,5', '"2024-03-05,2', '2030-01-01,3'];
  const text = ['Date,Close', ...bad, '2024-03-06,6', '2024-03-06,7', '2024-03-07,0'].join('\n');
  assert.deepEqual(await load(text), { read: 8, stored: 1, skipped: 7 });
  assert.equal(skips[1], 'line 3: The close "x" is not a number.');
  assert.ok(skips.includes('line 7: Line 8 has the same date.'));
  await load(text);
  assert.deepEqual(await stored(), ['2024-03-06 7']);
});

test('a zero written for a missing price is no 52-week low, but a yield may be zero', async (t) => {
  const { load, statistics } = await setUp(t);
  await load('Date,Open,Low,Close\n2024-03-04,0,0.00,5');
  assert.equal((await statistics()).yearLow, '5');
  await load('Date,Close\n2024-03-05,0.00', { assetClass: 'rate' });
  assert.equal((await statistics()).yearLow, '0.00');
});

test('a daily file that lists its last day twice stays daily', async (t) => {
  const { load, stored } = await setUp(t);
  await load(`Date,Close\n${rows(5, (day) => `2024-03-0${day + 4} 00:00,5`)}\n2024-03-08 15:59,6`);
  assert.equal((await stored()).at(-1), '2024-03-08 6');
});

test('a local hour that happens twice keeps both bars (case 18)', async (t) => {
  const { load, stored } = await setUp(t);
  const times = ['00:30,1', '01:30,2', '01:30,3'].map((row) => `2026-10-25,${row}`);
  await load(`Date,Time,Close\n${times.join('\n')}`, { tz: 'Europe/London' });
  assert.deepEqual(await stored('interval=1m&from=2026-10-25&to=2026-10-25'), [
    '2026-10-25T00:30:00.000Z 2',
    '2026-10-25T01:30:00.000Z 3',
  ]);
});

test("a day's second file of minutes completes its bar, and a daily file outranks both", async (t) => {
  const { load, bars } = await setUp(t);
  const minutes = (hour, a, b) =>
    `Time,Close\n2024-03-04T${hour}:00Z,${a}\n2024-03-04T${hour}:01Z,${b}`;
  await load(minutes(15, 7, 6));
  await load(minutes(10, 3, 4));
  assert.deepEqual(
    (await bars()).map(({ low, high, close }) => [low, high, close]),
    [['3', '7', '6']],
  );
  await load('Date,Close\n2024-03-04,6.5');
  await load(minutes(16, 8, 9));
  assert.equal((await bars())[0].close, '6.5');
});

test('an import that fails at its last row, or while storing, leaves earlier bars whole', async (t) => {
  const { server, load, stored } = await setUp(t);
  const file = (close) =>
    `Date,Symbol,Close\n${rows(6000, (day) => `${addDays('2000-01-01', day)},A,${close}`)}`;
  await load(file(5));
  const before = await stored();
  await assert.rejects(load(`${file(9)}\n2024-03-04,B,9`), /mixes A and B/);
  await assert.rejects(load(`${file(9)}\n${'9'.repeat(200_000)}`), /longer than 64 KB/);
  assert.deepEqual(await stored(), before);

  await server.store.write((trx) => trx.schema.dropTable('summedDays').execute());
  await assert.rejects(load(file(9)), /summedDays/);
  assert.deepEqual(await stored(), before);
});

test('a damaged file is read or refused, and never crashes the importer', async (t) => {
  const { load, get } = await setUp(t);
  const clean = fc.constantFrom(
    'Date,Open,Close\n2024-03-04 10:00Z,1.5,"1,234.5"\n2024-03-04 10:01Z,2,3e2\n',
    'Datum;Schluss;Adj Close;Split\n14.03.2024;1.234,5;0;0\n15.03.2024;12,5;3;3:2\n',
    'Date,Time,Close\n20240315,930,5\n1710509400,,6\n45366.5,,7\n',
  );
  const damage = fc.array(fc.tuple(fc.nat(80), fc.constantFrom(...'",;\n\r\0-:/.09é( ')));
  const file = fc.oneof(
    fc.tuple(clean, damage).map(([text, edits]) => {
      const letters = [...text];
      for (const [place, letter] of edits) letters[place] = letter;
      return letters.join('');
    }),
    fc.uint8Array(),
  );
  const survives = fc.asyncProperty(file, async (content) => {
    await load(content, { tz: 'UTC' }).catch((error) => assert.ok(error instanceof Refusal, error));
    assert.equal((await get('range=5Y')).status, 200);
  });
  await fc.assert(survives, { seed: 5, numRuns: 300 });
});
