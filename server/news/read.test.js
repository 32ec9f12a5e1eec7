import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mergeStories } from '@fmd/core/news.js';
import { MINUTE } from '@fmd/core/time.js';
import fc from 'fast-check';
import { BODY, headlines, openNewsroom } from './testing/newsroom.js';

const equity = (ric, name) => ({
  ric,
  name,
  assetClass: 'equity',
  currency: 'USD',
  exchange: 'XNYS',
});

test('a future-dated story does not stick on top (case 35)', async (t) => {
  const { server, send, page, list } = await openNewsroom(t);
  await send({ headline: 'Future', published: '2028-01-06T10:00:00Z' });
  const { cursor } = await page();
  await server.clock.advance(MINUTE);
  await send({ headline: 'Normal' }, { headline: 'Archive', published: '2020-01-01' });
  assert.deepEqual(await list(`since=${cursor}`), ['Normal', 'Archive']);
  assert.deepEqual(await list('market=&sourceType=&since='), ['Normal', 'Future', 'Archive']);
});

test('paging either way through a burst loses nothing', async (t) => {
  const { send, page } = await openNewsroom(t);
  const names = Array.from({ length: 230 }, (_, n) => `Story ${n}`);
  const { rejected } = await send(...names.map((headline) => ({ headline })), { id: 'broken' });
  assert.equal(rejected[0].index, 230);

  let [forwards, backwards] = [[], []];
  for (let next = { cursor: 0, hasMore: true }; next.hasMore;) {
    next = await page(`since=${next.cursor}&limit=100`);
    forwards = [...next.stories, ...forwards];
  }
  for (let next = { hasMore: true }; next.hasMore;) {
    next = await page(`before=${backwards.at(-1)?.seq ?? ''}&limit=100`);
    backwards = [...backwards, ...next.stories];
    await send({ headline: `Meanwhile ${backwards.length}` });
  }
  assert.deepEqual(headlines(forwards), names.toReversed());
  assert.deepEqual(headlines(backwards), names.toReversed());
});

test('filters combine, with a watchlist too, which only its owner may use', async (t) => {
  const { server, session, send, list } = await openNewsroom(t);
  await send(
    { headline: 'Oil up', rics: ['A', 'B'] },
    { headline: 'Gold up in Asia', rics: ['B'], sourceType: 'press' },
    { headline: 'Asia shut', rics: ['C'], source: 'Daily' },
  );
  const id = randomUUID();
  const items = ['A', 'B'].map((ric, position) => ({ ric, position }));
  await session.put(`/watchlists/${id}`, { name: 'Mine', items, viewMode: 'compact', version: 0 });

  const expected = {
    'topic=commodities&market=asia': ['Gold up in Asia'],
    'market=asia&sourceType=newswire': ['Asia shut'],
    'source=Daily&ric=C': ['Asia shut'],
    'source=Daily&ric=B': [],
    [`watchlist=${id}&limit=2`]: ['Gold up in Asia', 'Oil up'],
    [`watchlist=${id}&sourceType=newswire`]: ['Oil up'],
    [`watchlist=${id}&ric=C`]: [],
  };
  for (const [query, found] of Object.entries(expected)) {
    assert.deepEqual(await list(query), found, query);
    assert.deepEqual(await list(`${query}&since=0`), found, query);
  }
  const other = await server.signIn('other');
  assert.equal((await other.get(`/news?watchlist=${id}`)).status, 404);
});

test('a reader who follows the changes ends with the same feed as a new reader', async (t) => {
  const { server, send, page } = await openNewsroom(t);
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    source: fc.constantFrom('Wire', 'Daily'),
    headline: fc.constantFrom('Lender gains', 'Lender loses'),
    body: fc.constantFrom(null, BODY),
    market: fc.constantFrom('asia', 'europe'),
    withdrawn: fc.constantFrom(false, false, false, true),
  });
  let round = 0;
  const property = fc.asyncProperty(fc.array(change, { minLength: 6 }), async (changes) => {
    const ric = `R${++round}`;
    const query = `ric=${ric}&market=asia`;
    let { stories, cursor } = await page(query);
    for (const { id, body, ...fields } of changes) {
      await send({ ...fields, id: ric + id, body: body && body + ric, rics: [ric] });
      const next = await page(`${query}&since=${cursor}`);
      [stories, cursor] = [mergeStories(stories, next.stories, next.removed), next.cursor];
    }
    assert.deepEqual(stories, (await page(query)).stories);
    await server.clock.advance(1);
  });
  await fc.assert(property, { seed: 6, numRuns: 15 });
});

test('a premium body is withheld without the entitlement, on every route', async (t) => {
  const { server, feed, send, page, search } = await openNewsroom(t);
  const basic = await server.signIn('basic', { entitlements: [] });
  await feed.post('/ingest/instruments', { instruments: [equity('SECRET', 'Secret Bidder')] });
  const story = { id: '1', body: `Secret Bidder won. ${BODY}`, url: 'https://example.com/secret' };
  await send({ ...story, headline: 'Société wins', premium: true });
  await send({ ...story, headline: 'Société wins its case' });

  const [found] = await search('SOCIETE win', basic);
  const replies = [
    found,
    (await page('', basic)).stories[0],
    (await page('since=0', basic)).stories[0],
    (await basic.get(`/news/${found.id}`)).body,
  ];
  for (const reply of replies) {
    assert.equal(reply.locked, true);
    assert.doesNotMatch(JSON.stringify(reply), /secret/i);
  }
  for (const text of ['secret', 'secr', 'societe secret', '_secret']) {
    assert.deepEqual(await search(text, basic), [], text);
  }
  assert.equal((await search('societe secr'))[0].body, story.body);
});

test('copies keep their own body and premium flag', async (t) => {
  const { server, send, page, search } = await openNewsroom(t);
  const basic = await server.signIn('basic', { entitlements: [] });
  const headline = 'Quill Paper agrees to buy a smaller rival';
  await send(
    { headline, body: 'In brief.', source: 'Open' },
    { headline, body: 'Secret', premium: true },
  );
  const [row, ...others] = (await page('', basic)).stories;
  assert.deepEqual([row.body, row.alsoFrom[0].locked, others], ['In brief.', true, []]);
  assert.equal((await basic.get(`/news/${row.alsoFrom[0].id}`)).body.body, null);
  assert.deepEqual(await search('secret', basic), []);
  assert.deepEqual(
    (await search('quill')).map(({ source }) => source),
    ['Open'],
  );
});

test('search follows corrections and withdrawals, and puts the archive last', async (t) => {
  const { send, search } = await openNewsroom(t);
  await send({ id: '1', headline: 'Copper climbs' }, { id: '2', headline: 'Copper mine shuts' });
  await send({ headline: 'Copper in 1990', published: '1990-05-01' });
  await send({ id: '1', headline: 'Copper slips' }, { id: '2', withdrawn: true });
  assert.deepEqual(headlines(await search('copp')), ['Copper slips', 'Copper in 1990']);
  assert.deepEqual([await search('climbs'), await search('mine')], [[], []]);
});

test('stories follow a changed symbol, and new ones are tagged with it', async (t) => {
  const { feed, send, page, list } = await openNewsroom(t);
  await feed.post('/ingest/instruments', { instruments: [equity('OLD.N', 'Quill Paper Inc')] });
  await send({ headline: 'Quill Paper gains' });
  const { cursor } = await page();
  const actions = [{ type: 'symbol_change', ric: 'OLD.N', newRic: 'NEW.N' }];
  await feed.post('/ingest/actions', { actions });
  assert.deepEqual((await page(`since=${cursor}`)).stories[0].rics, ['NEW.N']);
  await send({ headline: 'Quill Paper slips' });
  assert.deepEqual(await list('ric=NEW.N'), ['Quill Paper slips', 'Quill Paper gains']);
  assert.deepEqual(await list('ric=OLD.N'), []);
});

test('a correction that still carries the old symbol stays with its instrument', async (t) => {
  const { feed, send, list } = await openNewsroom(t);
  await feed.post('/ingest/instruments', { instruments: [equity('OLD.N', 'Quill Paper Inc')] });
  await send({ id: 'a', headline: 'Mill raises outlook', rics: ['OLD.N'] });
  const actions = [{ type: 'symbol_change', ric: 'OLD.N', newRic: 'NEW.N' }];
  await feed.post('/ingest/actions', { actions });
  await send({ id: 'a', headline: 'Mill cuts outlook', rics: ['OLD.N'] });
  assert.deepEqual(await list('ric=NEW.N'), ['Mill cuts outlook']);
  assert.deepEqual(await list('ric=OLD.N'), []);
});
