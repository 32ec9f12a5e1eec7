import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { fmd } from '../testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { startServer } from '../testing/server.js';
import { addSource, listSources } from './sources.js';
import { expectedSamples, rss } from './testing/feeds.js';
import { headlines } from './testing/newsroom.js';

const feedOf = (title) => rss(`<guid>1</guid><title>${title}</title>`);

/** A publisher on loopback, and its `host:port`. */
async function publish(t, respond) {
  const publisher = createServer(respond).listen(0, '127.0.0.1');
  await once(publisher, 'listening');
  t.after(() => publisher.close().closeAllConnections());
  return `127.0.0.1:${publisher.address().port}`;
}

async function setUp(t, respond) {
  const server = await startServer(t);
  const host = await publish(t, respond);
  async function list(source, credentials = '') {
    await addSource(server.store, { source, url: `http://${credentials}${host}/${source}` });
    await server.bus.settle();
  }
  const statuses = async () => (await listSources(server.store.db)).map(({ status }) => status);
  return { server, list, statuses };
}

test('every sample is polled through a 429, a 304 and a repeat', needsSamples, async (t) => {
  const asked = new Map();
  const { server, list, statuses } = await setUp(t, ({ url, headers }, response) => {
    asked.set(url, (asked.get(url) ?? 0) + 1);
    if (asked.get(url) === 1) return response.writeHead(429).end();
    if (asked.get(url) === 3 && headers['if-none-match']) return response.writeHead(304).end();
    response.writeHead(200, { etag: '"a"' }).end(readFileSync(sample(`news${url}`)));
  });
  const rows = expectedSamples();
  assert.equal(rows.length, 13);
  for (const { file } of rows) await list(file);
  await server.clock.advance(2000);
  const stories = await server.news.latest(1000);
  const health = await statuses();
  rows.forEach(({ file, items, headline, time }, index) => {
    assert.match(health[index], new RegExp(`^OK, read ${items},`), file);
    const story = stories.find((one) => one.source === file && one.headline === headline);
    assert.equal(Date.parse(story?.published), Date.parse(time), file);
  });

  await server.clock.advance(60_000);
  assert.deepEqual(new Set(await statuses()), new Set(['OK, unchanged']));
  await server.clock.advance(60_000);
  for (const status of await statuses()) assert.match(status, /stored 0,/);
  assert.deepEqual(await server.news.latest(1000), stories);
});

test('polling backs off, honours Retry-After, asks conditionally and takes edits', async (t) => {
  const replies = [
    [500],
    [500],
    [500],
    [429, { 'retry-after': '90' }],
    [200, { etag: '"a"' }, feedOf('First')],
    [304],
    [200, {}, 'x'.repeat(11 * 2 ** 20)],
    [200, {}, feedOf('Second')],
  ];
  const asked = [];
  const { server, list } = await setUp(t, ({ headers }, response) => {
    asked.push([(server.clock.now() - start) / 1000, headers['if-none-match']]);
    const [status, sent, body] = replies.shift();
    response.writeHead(status, sent).end(body);
  });
  const start = server.clock.now();
  await list('wire');
  await server.clock.advance(230_000);
  assert.deepEqual(
    asked.map(([second]) => second),
    [0, 2, 6, 14, 104, 164, 224, 226],
  );
  assert.equal(asked[5][1], '"a"');
  const stories = await server.news.latest(10);
  assert.deepEqual(
    stories.map(({ headline, updated }) => [headline, updated]),
    [['Second', true]],
  );
});

test('a broken feed gets a clear status and loses nothing stored', async (t) => {
  const replies = [feedOf('Kept'), feedOf('Lost').slice(0, -20)];
  const { server, list, statuses } = await setUp(t, (_request, response) =>
    response.end(replies.shift()),
  );
  await list('wire');
  await server.clock.advance(60_000);
  assert.deepEqual(await statuses(), ['The feed is cut short.']);
  assert.deepEqual(headlines(await server.news.latest(10)), ['Kept']);
});

test('a source that stalls times out and delays no other', async (t) => {
  const events = new EventEmitter();
  const { server, list, statuses } = await setUp(t, ({ url }, response) =>
    url === '/slow' ? events.emit('stalled') : response.end(feedOf('On time')),
  );
  await list('slow');
  const stalled = once(events, 'stalled');
  const slowPoll = server.clock.advance(0);
  await stalled;
  await list('quick');
  await server.clock.advance(0);
  assert.deepEqual(await statuses(), ['OK, read 1, stored 1, skipped 0', null]);
  await server.clock.advance(8000);
  await slowPoll;
  assert.equal((await statuses())[1], 'No answer in 8 s.');
});

test('a few redirects are followed, but not in circles or to an unlisted private address', async (t) => {
  let intrusions = 0;
  const elsewhere = await publish(t, (_request, response) => response.end(feedOf(++intrusions)));
  const moves = {
    '/a-moved': '/b',
    '/b': 'feed',
    '/b-circle': '/b-circle',
    '/c-address': `http://${elsewhere}/`,
    '/d-name': `http://${elsewhere.replace('127.0.0.1', 'localhost')}/`,
    '/e-scheme': 'data:text/xml,feed',
  };
  const { server, list, statuses } = await setUp(t, ({ url }, response) =>
    moves[url]
      ? response.writeHead(301, { location: moves[url] }).end()
      : response.end(feedOf('Arrived')),
  );
  for (const source of ['a-moved', 'b-circle', 'c-address', 'd-name', 'e-scheme']) {
    await list(source);
  }
  await server.clock.advance(0);
  assert.deepEqual(await statuses(), [
    'OK, read 1, stored 1, skipped 0',
    'It redirects more than 5 times.',
    `It redirects to ${elsewhere}, which is not a public address.`,
    'It redirects to localhost, which is not a public address.',
    'It redirects from http: to data:, which is not followed.',
  ]);
  assert.equal(intrusions, 0);
});

test('a feed behind a password is read, and a story appears when its embargo lifts', async (t) => {
  const { server, list } = await setUp(t, ({ headers }, response) => {
    if (headers.authorization !== `Basic ${btoa('desk:p@ss')}`)
      return response.writeHead(401).end();
    if (headers['if-none-match']) return response.writeHead(304).end();
    const item = { uri: 'a', headline: 'Results', embargoed: '2027-01-06T15:00:30Z' };
    response.writeHead(200, { etag: '"a"' }).end(JSON.stringify(item));
  });
  await list('wire', 'desk:p%40ss@');
  await server.clock.advance(0);
  assert.deepEqual(await server.news.latest(10), []);
  await server.clock.advance(60_000);
  assert.deepEqual(headlines(await server.news.latest(10)), ['Results']);
});

test('fmd source adds, lists and removes a feed', async () => {
  const data = temporaryFolder();
  const source = (...args) => fmd(['source', ...args, '--data', data]);
  await source('add', 'Daily', 'http://desk:secret@127.0.0.1/feed', '--type', 'web');
  assert.match((await source('list')).stdout, /Daily \(web\).*desk:\*+@.*\n {2}Not polled yet/);
  assert.equal((await source('remove', 'Daily')).stdout, 'Removed Daily.\n');
});
