import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { temporaryFolder } from '../../testing/files.js';
import { startWithInstrument } from '../testing/instrument.js';
import { ECB_RATES, importSeries, TREASURY_RATES } from './series.js';

async function setUp(t, options) {
  const world = await startWithInstrument(t, options);
  const folder = temporaryFolder();
  async function loadSeries(source, content, name = 'rates.csv', flags = {}) {
    writeFileSync(join(folder, name), content);
    const counts = await importSeries(source, world.server, join(folder, name), flags, {
      skip() {},
      progress() {},
    });
    await world.server.bus.settle();
    return counts;
  }
  return { ...world, loadSeries };
}

test('a reference rate fills a day, and never replaces a traded one', async (t) => {
  const { load, loadSeries, closes } = await setUp(t, { ric: 'EUR/USD', assetClass: 'fx' });
  await load('Date,Open,Close\n2026-04-13,1.16,1.17');
  const counts = await loadSeries(
    ECB_RATES,
    'Date,USD,\n2026-04-13,1.1684,\n2026-04-10,1.1711,\n2026-04-09,-1,',
  );
  assert.equal(counts.skipped, 1);
  assert.deepEqual(await closes(), ['1.1711', '1.17']);
});

test('tenors are read from the header, and an empty cell is no yield', async (t) => {
  const { loadSeries, closes } = await setUp(t, { ric: 'US1.5M', assetClass: 'rate' });
  await loadSeries(
    TREASURY_RATES,
    'Date,"1 Mo","1.5 Month"\n02/18/2025,4.38,4.41\n02/14/2025,4.37,',
  );
  assert.deepEqual(await closes(), ['4.41']);
});

test("a bar file's Low is no currency", async (t) => {
  const { loadSeries } = await setUp(t);
  await assert.rejects(loadSeries(ECB_RATES, 'Date,Low,Close\n2026-04-13,1,2'), /currency codes/);
});

test('rates per dollar are not stored as rates per euro', async (t) => {
  const { loadSeries, closes } = await setUp(t, { ric: 'EUR/GBP', assetClass: 'fx' });
  await assert.rejects(
    loadSeries(ECB_RATES, 'Date,EUR,GBP\n2026-04-13,0.86,0.74'),
    /not rates per euro.*line 2/,
  );
  await loadSeries(ECB_RATES, 'Date,EUR,GBP\n2026-04-10,1.00,0.87');
  assert.deepEqual(await closes(), ['0.87']);
});

test('real yields do not replace par yields unasked, but a correction does', async (t) => {
  const { loadSeries, closes } = await setUp(t, { ric: 'US10Y', assetClass: 'rate' });
  const load = (yields, flags) =>
    loadSeries(TREASURY_RATES, `Date,5 Yr,10 Yr,30 Yr\n02/18/2025,${yields}`, 'rates.csv', flags);
  await load('4.30,5.40,4.70');
  await load('4.30,4.50,4.70');
  await assert.rejects(load('1.70,2.10,2.40'), /differ from the stored.*--overwrite/);
  assert.deepEqual(await closes(), ['4.50']);
  await load('1.70,2.10,2.40', { overwrite: true });
  assert.deepEqual(await closes(), ['2.10']);
});

test('a workbook or a broken zip is refused with its cause', async (t) => {
  const { loadSeries } = await setUp(t);
  const zip = zipSync({ 'a.csv': Buffer.from('Date,USD\n2026-04-13,1.1684') });
  await assert.rejects(loadSeries(ECB_RATES, zip, 'rates.xlsx'), /Save the sheet as CSV/);
  await assert.rejects(loadSeries(ECB_RATES, zip.subarray(0, 40), 'rates.zip'), /cut short/);
  assert.equal((await loadSeries(ECB_RATES, zip, 'rates.zip')).stored, 1);
});

test('damaged rates are read or refused, and never crash the importer', async (t) => {
  const { loadSeries } = await setUp(t);
  const clean = 'Date,USD,"10 Yr",\n13 April 2026, 1.1684,4.66,\n10/13/2023,N/A,-0.5,\n';
  const damage = fc.array(fc.tuple(fc.nat(clean.length), fc.constantFrom(...'",;\n\0-/.09e ')));
  const sources = fc.constantFrom(ECB_RATES, TREASURY_RATES);
  const survives = fc.asyncProperty(sources, damage, async (source, edits) => {
    const letters = [...clean];
    for (const [place, letter] of edits) letters[place] = letter;
    await loadSeries(source, letters.join('')).catch((error) =>
      assert.ok(error instanceof Refusal, error),
    );
  });
  await fc.assert(survives, { seed: 5, numRuns: 200 });
});
