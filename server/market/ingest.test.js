import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { toInstant } from '@fmd/core/time.js';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { removeFeedKey } from '../accounts/feed-keys.js';
import { fmd } from '../testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { addInstruments } from '../testing/market.js';
import { startServer } from '../testing/server.js';
import { importInstruments } from './import-instruments.js';
import { replayTicks } from './replay.js';

function fileOf(name, text) {
  const file = join(temporaryFolder(), name);
  writeFileSync(file, text);
  return file;
}

async function load(server, file, progress = () => {}) {
  const skips = [];
  const counts = await importInstruments(server, file, {
    skip: (place) => skips.push(place),
    progress,
  });
  await server.bus.settle();
  return { ...counts, skips };
}

test("a feed key cannot read quotes, and a user's token cannot ingest", async (t) => {
  const server = await startServer(t);
  assert.equal((await (await server.feed()).get('/quotes?rics=A')).status, 401);
  assert.equal((await (await server.signIn()).post('/ingest/ticks', { ticks: [] })).status, 401);
});

test('a malformed tick is rejected alone', async (t) => {
  const server = await startServer(t);
  await addInstruments(server, 'A', 'B');
  const asOf = toInstant(server.clock.now());
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.record({
      ric: fc.constant('B'),
      asOf: fc.oneof(fc.constant(asOf), fc.jsonValue()),
      last: fc.jsonValue(),
      bid: fc.jsonValue(),
    }),
  );
  const keepsTheRest = fc.property(
    fc.array(junk),
    fc.integer({ min: 10, max: 99 }),
    (ticks, last) => {
      const answer = server.market.ingestTicks('f', [
        ...ticks,
        { ric: 'A', asOf, last: `${last}` },
      ]);
      assert.equal(answer.accepted + answer.rejected.length, ticks.length + 1);
      assert.equal(server.market.live.quote('A').last, `${last}`);
    },
  );
  fc.assert(keepsTheRest, { seed: 7 });
});

test('a feed streams ticks over a socket until its key is revoked', async (t) => {
  const server = await startServer(t);
  await addInstruments(server, 'A');
  const { key } = await server.feed('wire');
  const url = `${(await server.listen()).replace('http', 'ws')}/ingest/stream`;
  assert.match((await once(new WebSocket(url), 'error'))[0].message, /401/);

  const ws = new WebSocket(url, { headers: { authorization: `Bearer ${key}` } });
  await once(ws, 'open');
  const ask = async (text) => {
    ws.send(text);
    return JSON.parse((await once(ws, 'message'))[0]);
  };
  assert.equal((await ask('null')).reason, 'invalid');
  const ticks = [{ ric: 'A', asOf: toInstant(server.clock.now()), last: '7' }];
  assert.deepEqual(await ask(JSON.stringify({ ticks })), { accepted: 1, rejected: [] });
  assert.equal(server.market.live.quote('A').last, '7');
  const closed = once(ws, 'close');
  await removeFeedKey(server.store, 'wire');
  assert.equal((await closed)[0], 4401);
});

test('a spreadsheet of instruments is read, and a poorer list erases none of it', async (t) => {
  const server = await startServer(t);
  const csv =
    'My list\n\nRIC;Name;Asset Class;Currency;Exchange;Pip Size\nBRK.B;Berkshire B;Equity;usd;XNYS;\nBAD;Bad;toy;USD;XNYS;\nUSD/HUF;Forint;FX;HUF;FX;0,01\n';
  assert.deepEqual(await load(server, fileOf('own.csv', csv)), {
    read: 3,
    stored: 2,
    skipped: 1,
    skips: ['line 5'],
  });
  const sec = {
    0: { cik_str: 1067983, ticker: 'BRK-B', title: 'BERKSHIRE HATHAWAY INC' },
    1: null,
  };
  await load(server, fileOf('company_tickers.json', JSON.stringify(sec)));
  const { instruments } = server.market;
  const { name, exchange, companyId } = instruments.get('BRK.B');
  assert.deepEqual([name, exchange, companyId], ['Berkshire B', 'XNYS', '0001067983']);
  assert.equal(instruments.get('USD/HUF').pipSize, '0.01');
  const matched = ['NYSE:BRK-B', 'FX:usdhuf', 'NOPE'].map(
    (symbol) => instruments.match(symbol)?.ric,
  );
  assert.deepEqual(matched, ['BRK.B', 'USD/HUF', undefined]);
});

test('maturities follow the order that their file shows, and are never guessed', async (t) => {
  const server = await startServer(t);
  const bonds = (...days) =>
    fileOf(
      'bonds.csv',
      ['ric,name,assetClass,currency,exchange,maturity']
        .concat(days.map((day, place) => `B${place},Bond,fixed_income,EUR,XETR,${day}`))
        .join('\n'),
    );
  await assert.rejects(load(server, bonds('03/02/2030')), /--date-order/);
  await load(server, bonds('03/02/2030', '15/05/2031'));
  assert.equal(server.market.instruments.get('B0').maturity, '2030-02-03');
});

test("a feed's own id for a company known by its CIK still ties its instruments", async (t) => {
  const server = await startServer(t);
  const feed = await server.feed();
  const post = (company) => feed.post('/ingest/companies', { companies: [company] });
  await post({ id: 'first', cik: '42', name: 'Alder' });
  await addInstruments(server, { ric: 'EARLY', companyId: 'second' });
  await post({ id: 'second', cik: '42', name: 'Alder' });
  await addInstruments(server, { ric: 'LATE', companyId: 'second' });
  assert.equal(server.market.instruments.ofCompany('first').length, 2);
});

test('the SEC and Nasdaq lists agree on one spelling per ticker', needsSamples, async (t) => {
  const server = await startServer(t);
  const stored = [];
  for (const name of ['company_tickers_exchange.json', 'nasdaqlisted.txt', 'otherlisted.txt']) {
    stored.push((await load(server, sample(`instruments/${name}`))).stored);
  }
  assert.deepEqual(stored, [10142, 4973 - 8, 6606 - 25]);
  const { get, ofCompany } = server.market.instruments;
  assert.deepEqual(
    ofCompany(get('BRK.B').companyId)
      .map(({ ric }) => ric)
      .sort(),
    ['BRK.A', 'BRK.B'],
  );
  assert.equal(get('ABR.PD').companyId, get('ABR').companyId);
  assert.ok(['NA', 'NAN', 'TRUE'].every(get));
});

test('replaying real ticks ends at the last mid', needsSamples, async (t) => {
  const server = await startServer(t, { clock: null });
  await addInstruments(server, {
    ric: 'USD/JPY',
    assetClass: 'fx',
    currency: 'JPY',
    exchange: 'FX',
  });
  const env = { FMD_FEED_KEY: (await server.feed()).key };
  const args = [
    'replay',
    sample('ticks/truefx-usdjpy-ticks.csv'),
    '--url',
    await server.listen(),
    '--speed',
    'max',
  ];
  assert.equal(
    (await fmd([...args, '--ric', 'USD/JPY'], { env })).stdout,
    'Sent 1000 ticks, skipped 0.\n',
  );
  assert.equal(server.market.live.quote('USD/JPY').last, '86.845');
  assert.match((await fmd([...args, '--ric', 'NOPE'], { env })).stderr, /no instrument NOPE/);
});

test('a decimal comma is never read as thousands', async (t) => {
  const server = await startServer(t, { clock: null });
  await load(
    server,
    fileOf(
      'bond.csv',
      'ric;name;assetClass;currency;exchange;coupon\nB;Bond;Fixed income;EUR;XETR;4,125%\n',
    ),
  );
  assert.equal(server.market.instruments.get('B').coupon, '4.125');

  const file = fileOf('ticks.csv', 'time;last\n2027-01-05 10:00:00;86,655\n');
  const options = {
    ric: 'B',
    speed: Infinity,
    url: await server.listen(),
    key: (await server.feed()).key,
  };
  await assert.rejects(replayTicks(file, options), /--decimal/);
  await replayTicks(file, { ...options, decimal: 'comma' });
  assert.equal(server.market.live.quote('B').last, '86.655');
});

test('an instrument list is never stored with spoiled or cut names', async (t) => {
  const server = await startServer(t);
  const list = 'ric,assetClass,currency,exchange,coupon,name\nNA,equity,CHF,XSWX,n/a,Nestlé\n';
  await assert.rejects(load(server, fileOf('a.csv', Buffer.from(list, 'latin1'))), /line 2.*UTF-8/);
  const { stored } = await load(server, fileOf('a.csv', `${list}B,equity,CHF,XSWX,,"Two\nlines"`));
  assert.deepEqual([stored, server.market.instruments.get('NA').name], [1, 'Nestlé']);
});

test('a replay sends only the prices of one instrument, in their order', async (t) => {
  const server = await startServer(t, { clock: null });
  await addInstruments(server, { ric: 'A' });
  const options = { ric: 'A', speed: Infinity, url: await server.listen(), skip() {} };
  const { key } = await server.feed();
  const replay = (text) => replayTicks(fileOf('ticks.csv', text), { ...options, key });
  await assert.rejects(replay('Date,Close,Volume\n2027-01-05,5,100'), /no prices/);
  await assert.rejects(replay('time,ric,last\n2027-01-05,A,5\n2027-01-05,B,9'), /mixes A and B/);
  await assert.rejects(replay('time,last\n2027-01-05 10:01,5\n2027-01-05 10:00,9'), /newest first/);
  await replay('Date,Time,Last\n2027.01.05,10:00,5.25\n2027.01.05,10:01,5,75');
  assert.equal(server.market.live.quote('A').last, '5.25');
});

test("a replay reads terminals' tick exports, and sums the sizes of trades", async (t) => {
  const server = await startServer(t, { clock: null });
  const options = { speed: Infinity, url: await server.listen(), key: (await server.feed()).key };
  async function replay(ric, assetClass, text) {
    await addInstruments(server, { ric, assetClass, exchange: 'CRYPTO' });
    await replayTicks(fileOf('ticks.csv', text), { ...options, ric });
    return server.market.live.quote(ric);
  }
  const at = '2027-01-05 10:00:00';
  const dukascopy = await replay('A', 'fx', `Gmt time,Ask,Bid,AskVolume\n${at},1.2,1.1,5`);
  const metaTrader = await replay('B', 'fx', `time,bid,ask,last\n${at},1.1,1.2,0.0`);
  assert.deepEqual([dukascopy.last, metaTrader.last], ['1.15', '1.15']);

  const trades = (...volumes) =>
    ['time,price,volume', ...volumes.map((volume) => `${at},5,${volume}`)].join('\n');
  assert.equal((await replay('C', 'equity', trades(300, 100, 200, 50))).volume, '650');
  assert.equal((await replay('D', 'equity', trades(300, 400, 600, 650))).volume, '650');
});

test('an instrument list says which of its exchanges have no calendar', async (t) => {
  const list = 'ric,name,assetClass,currency,exchange\nA,A,equity,USD,NYSE\nB,B,equity,USD,XNYS';
  const notes = [];
  await load(await startServer(t), fileOf('a.csv', list), (note) => notes.push(note));
  assert.match(notes.join(), /^no calendar for NYSE\. /);
});

test('a replay waits for a server that is still starting', async (t) => {
  const server = await startServer(t, { clock: null, durable: true });
  await addInstruments(server, { ric: 'A' });
  const [url, { key }] = [await server.listen(), await server.feed()];
  await server.restart();
  const file = fileOf('ticks.csv', 'time,last\n2027-01-05 10:00,5');
  const [{ accepted }] = await Promise.all([
    replayTicks(file, { ric: 'A', speed: Infinity, url, key }),
    sleep(300).then(() => server.app.listen({ host: '127.0.0.1', port: new URL(url).port })),
  ]);
  assert.equal(accepted, 1);
});
