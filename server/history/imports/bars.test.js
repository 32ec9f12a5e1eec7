import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { temporaryFolder } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';
import { importBars } from './bars.js';

async function setUp(t) {
  const server = await startServer(t, { now: '2027-01-06T12:00:00Z' });
  const user = await server.signIn();
  const file = join(temporaryFolder(), 'bars.csv');
  const skips = [];
  const report = { progress() {}, skip: (place, reason) => skips.push(`${place}: ${reason}`) };
  return {
    skips,
    load(text, options) {
      writeFileSync(file, text);
      return importBars(server, file, { ric: 'ACME', ...options }, report);
    },
    async stored(query = 'interval=1d') {
      await server.bus.settle();
      const { bars = [] } = (await user.get(`/history?ric=ACME&${query}`)).body;
      return bars.map(({ time, close }) => `${time} ${close}`);
    },
  };
}

for (const [kind, text, options] of [
  ['a title and empty rows', 'Acme, daily\n\nDATE,CLOSE\n,\n2024-03-15,1234.5\n'],
  ['French headings', 'Date;Ouverture;Clôture\r\n15/03/2024;1 200,0;1 234,5\r\n'],
  ['German dates', 'Datum;Eröffnung;Schlusskurs\n15.03.24;1.200,0;1.234,5 €'],
  ['a month in words', 'Date\tClose\n"Mar 15, 2024"\t1,234.5'],
  ['UTF-16 from a spreadsheet', Buffer.from('\uFEFFDate\tClose\r\n2024-03-15\t1234.5', 'utf16le')],
  ['no header', '20240315,x,1234.5', { columns: 'date,-,close' }],
]) {
  test(`a file with ${kind} reads like a clean one`, async (t) => {
    const { load, stored } = await setUp(t);
    await load(text, options);
    assert.deepEqual(await stored(), ['2024-03-15 1234.5']);
  });
}

for (const [text, flag, options] of [
  ['Date,Close\n03/04/2024,5\n03/05/2024,6', /--date-order/, { dateOrder: 'mdy' }],
  ['Date;Close\n2024-03-04;1,234', /--decimal/, { decimal: 'comma' }],
  ['Date,Close\n2024-03-04 10:00,5\n2024-03-04 10:01,6', /--tz/, { tz: 'Asia/Tokyo' }],
]) {
  test(`an ambiguous file stores nothing until ${flag.source} settles it`, async (t) => {
    const { load, stored } = await setUp(t);
    await assert.rejects(load(text), flag);
    assert.deepEqual(await stored(), []);
    await load(text, options);
    assert.match((await stored())[0], /^2024-03-04 /);
  });
}

test('bad rows are skipped alone with their line, and a repeat changes nothing', async (t) => {
  const { load, stored, skips } = await setUp(t);
  const text =
    'Date,Close\n2024-02-30,1\n2024-03-01,x\n2024-03-04,1,5\n"2024-03-05,2\n2024-03-06,7';
  assert.deepEqual(await load(text), { read: 5, stored: 1, skipped: 4 });
  assert.equal(skips[1], 'line 3: The close is not a number.');
  await load(text);
  assert.deepEqual(await stored(), ['2024-03-06 7']);
});

test('a local hour that happens twice keeps both bars (case 18)', async (t) => {
  const { load, stored } = await setUp(t);
  const rows = ['00:30,1', '01:30,2', '01:30,3'].map((row) => `2026-10-25,${row}`);
  await load(`Date,Time,Close\n${rows.join('\n')}`, { tz: 'Europe/London' });
  assert.deepEqual(await stored('interval=1m&from=2026-10-25&to=2026-10-25'), [
    '2026-10-25T00:30:00.000Z 2',
    '2026-10-25T01:30:00.000Z 3',
  ]);
});

test('a damaged file is read or refused, and never crashes the importer', async (t) => {
  const { load } = await setUp(t);
  const clean = 'Date,Open,Close\n2024-03-04 10:00Z,1.5,"1,234.5"\n2024-03-04 10:01Z,2,3e2\n';
  const damage = fc.array(fc.tuple(fc.nat(clean.length), fc.constantFrom(...'",;\n\0-:/.9é ')));
  const survives = fc.asyncProperty(damage, async (edits) => {
    const letters = [...clean];
    for (const [place, letter] of edits) letters[place] = letter;
    await load(letters.join('')).catch((error) => assert.ok(error instanceof Refusal, error));
  });
  await fc.assert(survives, { seed: 5, numRuns: 100 });
});
