import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '@fmd/core/errors.js';
import fc from 'fast-check';
import { fmd } from '../../testing/cli.js';
import { needsSamples, sample } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';
import { expectedSamples, rss } from '../testing/feeds.js';
import { headlines } from '../testing/newsroom.js';
import { readFeed } from './index.js';

const read = async (content, options) =>
  readFeed(Buffer.from(content), { source: 'Wire' }, { now: 1.8e12, ...options });
const only = async (...args) => (await read(...args)).stories[0];
const newsItem = (meta, content = '<headline>H</headline>') =>
  `<newsItem guid="a"><itemMeta>${meta}</itemMeta><contentMeta>${content}</contentMeta></newsItem>`;

const FEEDS = [
  rss('<guid>1</guid><title>T</title><pubDate>10 May 2019 13:08 GMT</pubDate>'),
  '<feed xmlns="http://www.w3.org/2005/Atom"><title>F</title><id>f</id><entry><id>1</id><title>T</title></entry></feed>',
  '{"version":"https://jsonfeed.org/version/1.1","title":"F","items":[{"id":"1","title":"T"}]}',
  newsItem('<versionCreated>2019-05-10T13:08:00Z</versionCreated>'),
  '{"uri":"a","headlines":[{"role":"main","value":"T"}],"subjects":[{"name":"Oil"}]}',
];

test(
  'every sample imports with its items, headline and time, and only once',
  needsSamples,
  async (t) => {
    const server = await startServer(t, { durable: true });
    const rows = expectedSamples();
    const files = rows.map(({ file }) => sample(`news/${file}`));
    const options = ['--source', 'Wire', '--json', '--data', server.config.dataDir];
    const run = async () =>
      JSON.parse((await fmd(['import', 'news', ...files, ...options])).stdout);

    const first = await run();
    const stories = await server.news.latest(1000);
    assert.equal(
      first.read,
      rows.reduce((sum, { items }) => sum + items, 0),
    );
    assert.deepEqual([first.stored, first.skipped], [stories.length, first.read - stories.length]);
    for (const { file, headline, time } of rows) {
      const story = stories.find((one) => one.headline === headline);
      assert.equal(Date.parse(story?.published), Date.parse(time), file);
    }
    assert.equal((await run()).stored, 0);
  },
);

test('the declared encoding wins, then the HTTP one, and a byte order mark over both', async () => {
  const feed = (declaration) => declaration + rss('<title>Raríssimas – é</title>');
  const windows = (text) => Buffer.from(text.replace('–', '\x96'), 'latin1');
  const declared = feed('<?xml version="1.0" encoding="ISO-8859-1"?>');
  for (const [bytes, charset] of [
    [windows(declared), 'utf-8'],
    [windows(`\n${declared}`)],
    [windows(feed('')), 'windows-1252'],
    [Buffer.from(`\ufeff${declared}`)],
    [Buffer.from(`\ufeff${feed('<?xml version="1.0" encoding="UTF-16"?>')}`, 'utf16le')],
  ]) {
    assert.equal((await only(bytes, { charset })).headline, 'Raríssimas – é');
  }
});

test('items without ids stay apart, and a broken item is skipped and counted', async () => {
  const item = (title) => `<title>${title}</title><link>/latest</link>`;
  const {
    stories,
    read: count,
    rejected,
  } = await read(
    rss(item('One'), item('Two'), '<description>No title</description>', item('Two')),
    { base: 'https://example.com/rss' },
  );
  assert.deepEqual([headlines(stories), count], [['Two', 'One'], 4]);
  assert.deepEqual(
    rejected.map(({ index }) => index),
    [2, 3],
  );
  assert.equal(stories[0].url, 'https://example.com/latest');
});

test('wire formats withdraw stories, keep embargoes and leave pictures out', async () => {
  assert.equal((await only(newsItem('<pubStatus qcode="stat:canceled"/>', ''))).withdrawn, true);
  assert.equal((await only('{"uri":"a","pubstatus":"canceled"}')).withdrawn, true);
  for (const [feed, reason] of [
    ['{"uri":"a","headline":"H","embargoed":"2999-01-01T00:00:00Z"}', /embargo/],
    [newsItem('<embargoed/>'), /embargo/],
    [newsItem('<itemClass qcode="ninat:picture"/>'), /not a text story/],
  ]) {
    assert.match((await read(feed)).rejected[0].reason, reason);
  }
  assert.equal((await only(newsItem('<embargoed>2019-01-01T00:00:00Z</embargoed>'))).headline, 'H');
});

test('several versions of a wire story are applied from the first to the last', async () => {
  const items = [1, 2].map((version) => ({ uri: 'a', version, headline: `Version ${version}` }));
  const { stories } = await read(JSON.stringify({ items }));
  assert.deepEqual(headlines(stories), ['Version 1', 'Version 2']);
});

test('a feed that cannot be read whole is refused with the cause', async () => {
  for (const [feed, cause] of [
    [`<!DOCTYPE rss [<!ENTITY a "b">]>${rss('<title>&a;</title>')}`, /XML entities/],
    [FEEDS[0].slice(0, -3), /cut short/],
    [FEEDS[2].slice(0, -3), /cut short/],
    ['<!doctype html><html><body>Sign in</body></html>', /web page/],
    [rss('<a>'.repeat(100_000)), /nests over/],
    [rss(...Array(10_001).fill('<title>T</title>')), /10,000 items/],
    [rss('<b/>'.repeat(300_001)), /300,000 elements/],
    ['', /empty/],
    ['headline,date', /not readable/],
  ]) {
    await assert.rejects(read(feed), cause);
  }
  const commented = `<!-- <draft> -->${FEEDS[0]}\nWarning: slow query`;
  assert.equal((await only(commented)).headline, 'T');
});

const isReadOrRefused = (content) =>
  read(content).then(
    ({ stories }) => stories.every(({ headline, withdrawn }) => headline || withdrawn),
    (error) => error instanceof Refusal,
  );

test('a damaged feed of any format is read or plainly refused', async () => {
  const parts = [fc.constantFrom(...FEEDS), fc.nat(150), fc.nat(20), fc.string()];
  const damage = fc.asyncProperty(...parts, (feed, at, cut, text) =>
    isReadOrRefused(feed.slice(0, at) + text + feed.slice(at + cut)),
  );
  await fc.assert(damage, { seed: 6, numRuns: 400 });
  await fc.assert(fc.asyncProperty(fc.uint8Array(), isReadOrRefused), { seed: 6 });
});

test('one odd value in a wire item never costs the other items', async () => {
  const field = fc.constantFrom(
    ...['uri', 'version', 'headlines', 'bodies', 'versionCreated', 'pubStatus'],
    ...['embargoed', 'type', 'organisations', 'subjects'],
  );
  const property = fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
    const items = [
      { uri: 'a', headline: 'Odd', [name]: value },
      { uri: 'b', headline: 'Good' },
    ];
    return headlines((await read(JSON.stringify(items))).stories).includes('Good');
  });
  await fc.assert(property, { seed: 6, numRuns: 200 });
});
