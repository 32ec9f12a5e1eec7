import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { temporaryFolder } from '../testing/files.js';
import { importInstruments } from './import-instruments.js';
import { openDesk } from './testing/desk.js';

const RUNS = { seed: 11, numRuns: 80 };
const AS_OF = '2027-01-06T15:00:00Z';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '0', '-1', '1e5', 'NaN', '\0', '__proto__', 'x'.repeat(5000)),
  fc.constantFrom({ toString: 1 }, ['A'], '0.000000000000000001', '999999999999999999'),
);

/** A good record with one or two of its fields spoilt, or no record at all. */
const spoilt = (good) =>
  fc.oneof(
    { arbitrary: junk, weight: 1 },
    {
      arbitrary: fc
        .dictionary(fc.constantFrom(...Object.keys(good)), junk, { maxKeys: 2 })
        .map((fields) => ({ ...good, ...fields })),
      weight: 5,
    },
  );

const TICK = { ric: 'A', asOf: AS_OF, last: '5', bid: '4', volume: '1', previousClose: '5' };
const INSTRUMENT = { ric: 'B', name: 'B', assetClass: 'fx', currency: 'USD', exchange: 'FX' };
const RECORDS = {
  ticks: spoilt({ ...TICK, confirmed: true }),
  instruments: spoilt({ ...INSTRUMENT, companyId: 'c', decimals: 2, maturity: '2030-01-01' }),
  companies: spoilt({ id: 'c', cik: '1', name: 'C', sector: 'S' }),
  actions: fc.oneof(
    spoilt({ type: 'split', ric: 'A', sharesBefore: '1', sharesAfter: '2', day: '2027-01-06' }),
    spoilt({ type: 'symbol_change', ric: 'GONE', newRic: 'NEW' }),
  ),
};

for (const [field, record] of Object.entries(RECORDS)) {
  test(`each malformed record of /ingest/${field} is answered alone`, async (t) => {
    const { server, tick } = await openDesk(t);
    const feed = await server.feed();
    tick({ last: '5', previousClose: '5' });
    const answered = fc.asyncProperty(fc.array(record, { maxLength: 6 }), async (records) => {
      const { status, body } = await feed.post(`/ingest/${field}`, { [field]: records });
      if (JSON.stringify(records).includes('"__proto__":')) return assert.equal(status, 400);
      assert.equal(status, 200);
      assert.equal(body.accepted + body.rejected.length, records.length);
      assert.match(server.market.live.quote('A').last, /^\d+(\.\d+)?$/);
    });
    await fc.assert(answered, RUNS);
    await server.market.save();
  });
}

test("the feed's socket answers anything, and goes on", async (t) => {
  const { server } = await openDesk(t);
  const headers = { authorization: `Bearer ${(await server.feed()).key}` };
  const ws = new WebSocket(`${await server.listen()}/ingest/stream`, { headers });
  await once(ws, 'open');
  const batch = fc.oneof(junk, fc.array(RECORDS.ticks)).map((ticks) => JSON.stringify({ ticks }));
  const answered = fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json(), batch), async (data) => {
    ws.send(data);
    const answer = JSON.parse((await once(ws, 'message'))[0]);
    assert.ok(answer.reason === 'invalid' || answer.accepted >= 0);
  });
  await fc.assert(answered, RUNS);
});

test('a malformed list of instruments is read or refused with a reason', async (t) => {
  const { server } = await openDesk(t);
  const folder = temporaryFolder();
  const rows = fc.array(fc.array(fc.oneof(junk, fc.constantFrom(...Object.values(INSTRUMENT)))));
  const table = (header) =>
    rows.map((cells) =>
      [header, ...cells.map((row) => row.map((cell) => JSON.stringify(cell)))].join('\n'),
    );
  const listing = spoilt({ cik_str: 1, ticker: 'T', title: 'T' });
  const files = fc.oneof(
    fc.tuple(fc.constantFrom('a.csv', 'a.json'), fc.oneof(fc.uint8Array(), fc.json())),
    fc.tuple(fc.constant('a.csv'), table('ric,name,assetClass,currency,exchange,coupon,maturity')),
    fc.tuple(fc.constant('a.txt'), table('Symbol,Security Name,Test Issue')),
    fc.tuple(fc.constant('a.json'), fc.array(listing).map(JSON.stringify)),
    fc.tuple(
      fc.constant('a.json'),
      rows.map((data) => JSON.stringify({ fields: ['cik', 'name', 'ticker', 'exchange'], data })),
    ),
  );
  const settled = fc.asyncProperty(files, async ([name, content]) => {
    writeFileSync(join(folder, name), content);
    const result = await importInstruments(server, join(folder, name), {
      skip() {},
      progress() {},
    }).catch((error) => assert.ok(error instanceof Refusal, error.stack));
    if (result) assert.equal(result.read, result.stored + result.skipped);
  });
  await fc.assert(settled, { ...RUNS, numRuns: 200 });
});
