import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@fmd/core/time.js';
import { startWithInstrument as setUp } from './testing/instrument.js';

const CHART = 'range=5Y';

test('a split leaves the chart continuous (case 10)', async (t) => {
  const { server, skip, tick, closes } = await setUp(t);
  tick('800');
  await skip(DAY);
  const split = {
    type: 'split',
    ric: 'ACME',
    day: '2027-03-11',
    sharesBefore: '1',
    sharesAfter: '4',
  };
  await (await server.feed()).post('/ingest/actions', { actions: [split] });
  tick('202');
  for (const query of ['range=1W', CHART, 'interval=1d']) {
    assert.deepEqual(await closes(query), ['200', '202'], query);
  }
  assert.deepEqual(await closes('interval=1d&adjusted=false'), ['800', '202']);
});

test("a feed's bars are adjusted even where the day's move hides a small split", async (t) => {
  const { storeCloses, storeSplit, closes } = await setUp(t);
  await storeCloses({ '2027-03-08': '105', '2027-03-09': '105' });
  await storeSplit('2027-03-09', '21', '20');
  assert.deepEqual(await closes(CHART), ['100', '105']);
});

for (const [kind, before] of [
  ['as traded is adjusted', '800'],
  ['adjusted already is left alone', '200'],
]) {
  test(`a file that is ${kind}`, async (t) => {
    const { loadCloses, storeSplit, closes } = await setUp(t);
    await loadCloses({ '2027-03-08': before, '2027-03-09': '202' });
    await storeSplit('2027-03-09', '4');
    assert.deepEqual(await closes(CHART), ['200', '202']);
  });
}

test("a file's own split is applied once, from the day on which its prices step", async (t) => {
  const { load, storeSplit, closes, statistics } = await setUp(t);
  await load('Date,Close,Stock Splits\n2023-03-28,20710,0\n2023-03-29,4206,0\n2023-03-30,4161,5');
  assert.deepEqual(await closes(CHART), ['4142', '4206', '4161']);
  assert.equal((await statistics()).yearHigh, '4206');
  assert.deepEqual(await closes('interval=1d'), ['20710', '4206', '4161']);
  await storeSplit('2023-03-29', '5');
  assert.deepEqual(await closes(CHART), ['4142', '4206', '4161']);
});

test('a crash with no split on record is left as it is', async (t) => {
  const { loadCloses, closes } = await setUp(t);
  await loadCloses({ '2000-09-28': '0.802312', '2000-09-29': '0.386333' });
  assert.deepEqual(await closes(CHART), ['0.802312', '0.386333']);
});

test("a small split follows the file's adjusted close, whatever the day's move", async (t) => {
  const { load, closes } = await setUp(t);
  const head = 'Date,Close,Adj Close,Split Ratio\n';
  await load(`${head}2026-05-04,105,104,1\n2026-05-05,100,99.05,1.05`);
  assert.deepEqual(await closes(CHART), ['105', '100']);
  await load(`${head}2026-05-04,105,100,1\n2026-05-05,105,105,1.05`);
  assert.deepEqual(await closes(CHART), ['100', '105']);
});

test('a small split follows the large ones in its file', async (t) => {
  const { loadCloses, storeSplit, closes } = await setUp(t);
  await storeSplit('2025-05-06', '2');
  await storeSplit('2026-05-05', '21', '20');
  const file = { '2025-05-05': '99', '2025-05-06': '98', '2026-05-04': '105', '2026-05-05': '100' };
  await loadCloses(file);
  assert.deepEqual(await closes(CHART), Object.values(file));
});

test('--adjusted settles a small split that the prices cannot', async (t) => {
  const { loadCloses, storeSplit, closes } = await setUp(t);
  await storeSplit('2026-05-05', '21', '20');
  await loadCloses({ '2026-05-04': '105', '2026-05-05': '100' }, { adjusted: 'yes' });
  assert.deepEqual(await closes(CHART), ['105', '100']);
  await loadCloses({ '2026-05-04': '105', '2026-05-05': '105' }, { adjusted: 'no' });
  assert.deepEqual(await closes(CHART), ['100', '105']);
});

test("an adjusted file joins a feed's bars from before the split", async (t) => {
  const { loadCloses, storeCloses, storeSplit, closes } = await setUp(t);
  await storeCloses({ '2027-03-08': '800', '2027-03-09': '202' });
  await storeSplit('2027-03-09', '4');
  await loadCloses({ '2027-03-04': '198', '2027-03-05': '199' });
  assert.deepEqual(await closes(CHART), ['198', '199', '200', '202']);
});

test('an old file is adjusted where a newer, adjusted one does not replace it', async (t) => {
  const { loadCloses, storeSplit, closes } = await setUp(t);
  await storeSplit('2027-03-09', '4');
  await loadCloses({ '2027-03-05': '796', '2027-03-08': '800', '2027-03-09': '202' });
  await loadCloses({ '2027-03-08': '200', '2027-03-09': '202' });
  assert.deepEqual(await closes(CHART), ['199', '200', '202']);
});

test('minutes as traded are adjusted beside a daily file that came adjusted', async (t) => {
  const { load, loadCloses, storeSplit, closes } = await setUp(t);
  await storeSplit('2027-03-09', '4');
  await loadCloses({ '2027-03-08': '200', '2027-03-09': '202' });
  await load('Time,Close\n2027-03-08T10:00Z,804\n2027-03-08T10:01Z,800\n2027-03-09T10:00Z,202');
  assert.deepEqual(await closes('range=1W'), ['201', '200', '202']);
  assert.deepEqual(await closes(CHART), ['200', '202']);
});
