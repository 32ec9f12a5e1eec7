import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { fmd } from '../testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { startServer } from '../testing/server.js';
import { readFeed } from './formats/index.js';
import { addSource, listSources } from './sources.js';

const rss = (title) =>
  `<rss version="2.0"><channel><title>T</title><item><guid>1</guid><title>${title}</title></item></channel></rss>`;
const read = (text) => readFeed(Buffer.from(text), { source: 'Wire' }, { now: 1.8e12 });

/** The rows of the samples' own table: file, items, first headline, first time. */
const expected = () =>
  readFileSync(sample('EXPECTED.md'), 'utf8')
    .split(/^## /m)
    .find((section) => section.startsWith('news'))
    .split('\n')
    .map((line) =>
      line
        .split('|')
        .slice(1, 5)
        .map((cell) => cell.trim()),
    )
    .filter(([, items]) => items > 0);

async function setUp(t, respond) {
  const publisher = createServer(respond).listen(0, '127.0.0.1');
  await once(publisher, 'listening');
  const server = await startServer(t);
  t.after(() => publisher.close().closeAllConnections());
  async function list(source) {
    const url = `http://127.0.0.1:${publisher.address().port}/${source}`;
    await addSource(server.store, { source, url });
    await server.bus.settle();
  }
  const statuses = async () => (await listSources(server.store.db)).map(({ status }) => status);
  return { server, list, statuses };
}

test('every sample feed is polled with its items, headline and time', needsSamples, async (t) => {
  const { server, list, statuses } = await setUp(t, ({ url }, response) =>
    response.end(readFileSync(sample(`news${url}`))),
  );
  const rows = expected();
  assert.equal(rows.length, 13);
  for (const [file] of rows) await list(file);
  await server.clock.advance(0);
  const stories = await server.news.after(0, 1000);
  const health = await statuses();
  rows.forEach(([file, items, headline, time], index) => {
    assert.match(health[index], new RegExp(`^OK, read ${items},`), file);
    const story = stories.find((one) => one.source === file && one.headline === headline);
    assert.equal(Date.parse(story?.published), Date.parse(time), file);
  });
});

test('every sample feed imports, and a second import stores nothing', needsSamples, async () => {
  const rows = expected();
  const files = rows.map(([file]) => sample(`news/${file}`));
  const args = [
    'import',
    'news',
    ...files,
    '--source',
    'Wire',
    '--json',
    '--data',
    temporaryFolder(),
  ];
  const first = JSON.parse((await fmd(args)).stdout);
  assert.equal(
    first.read,
    rows.reduce((sum, [, items]) => sum + Number(items), 0),
  );
  assert.equal(first.stored + first.skipped, first.read);
  assert.equal(JSON.parse((await fmd(args)).stdout).stored, 0);
});

test('polling backs off, honours Retry-After, asks conditionally and takes edits', async (t) => {
  const replies = [
    [500],
    [500],
    [500],
    [429, { 'retry-after': '90' }],
    [200, { etag: '"a"' }, rss('First')],
    [304],
    [200, {}, 'x'.repeat(11 * 2 ** 20)],
    [200, {}, rss('Second')],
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
  const stories = await server.news.after(0, 10);
  assert.deepEqual(
    stories.map(({ headline, updated }) => [headline, updated]),
    [['Second', true]],
  );
});

test('a source that stalls times out and delays no other', async (t) => {
  const events = new EventEmitter();
  const { server, list, statuses } = await setUp(t, ({ url }, response) =>
    url === '/slow' ? events.emit('stalled') : response.end(rss('On time')),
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

test('fmd source adds, lists and removes a feed', async () => {
  const data = temporaryFolder();
  const source = (...args) => fmd(['source', ...args, '--data', data]);
  await source('add', 'Daily', 'http://127.0.0.1/feed', '--type', 'web');
  assert.match((await source('list')).stdout, /Daily \(web\).*\n {2}Not polled yet/);
  assert.equal((await source('remove', 'Daily')).stdout, 'Removed Daily.\n');
});

test('wire formats withdraw stories and keep embargoes', () => {
  const item =
    '<newsItem guid="a"><itemMeta><pubStatus qcode="stat:canceled"/></itemMeta></newsItem>';
  assert.equal(read(item).stories[0].withdrawn, true);
  assert.equal(read('{"uri":"a","pubstatus":"canceled"}').stories[0].withdrawn, true);
  const { rejected } = read('{"uri":"a","headline":"H","embargoed":"2999-01-01T00:00:00Z"}');
  assert.match(rejected[0].reason, /embargoed/);
});

test('entities are never expanded, and a damaged feed is read or plainly refused', () => {
  assert.throws(() => read(`<!DOCTYPE rss [<!ENTITY a "b">]>${rss('&a;')}`), /XML entities/);
  const whole = rss('Title');
  const damage = fc.property(fc.nat(whole.length), fc.nat(20), fc.string(), (at, cut, text) => {
    try {
      return read(whole.slice(0, at) + text + whole.slice(at + cut)).stories.every(
        (s) => s.headline,
      );
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  fc.assert(damage, { seed: 6, numRuns: 200 });
});
