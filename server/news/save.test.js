import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant } from '@fmd/core/time.js';
import fc from 'fast-check';
import { readFeed } from './formats/index.js';
import { readTime } from './story.js';
import { BODY, headlines, openNewsroom } from './testing/newsroom.js';
import { toParagraphs } from './text.js';

const NOTICE = 'This article is for subscribers only. Sign in to keep on reading. '.repeat(4);

test('an edited headline under a new id updates its story (case 36)', async (t) => {
  const { server, send, page } = await openNewsroom(t);
  const first = { headline: 'Quill beats forecasts', body: BODY };
  await send(first);
  await send({ headline: 'Quill shares jump', body: BODY }, first);
  await send({ headline: 'Bad loans fall', body: BODY });
  const { stories } = await page();
  assert.deepEqual(headlines(stories), ['Bad loans fall']);
  assert.equal(stories[0].updated, true);
  assert.equal((await server.news.latest(10)).length, 1);
});

test('a repeat under a new id is one story, and a reused headline is two', async (t) => {
  const { send, list } = await openNewsroom(t);
  const linked = { headline: 'Quill gains', url: 'https://example.com/quill' };
  await send({ ...linked, id: '1' }, { ...linked, id: '2' });
  const headline = 'Trading is halted pending news from the company';
  await send({ id: '3', headline, rics: ['A'] }, { id: '4', headline, rics: ['B'] });
  await send({ id: '5', headline, rics: ['B'] });
  assert.deepEqual(await list(), [headline, headline, 'Quill gains']);
});

test('copies make one row, found under each source, and outlive a withdrawal', async (t) => {
  const { send, page, list } = await openNewsroom(t);
  const original = { id: '1', headline: 'Lender gains', body: BODY };
  await send(original);
  await send({ headline: 'Bad loans fall', body: BODY, source: 'Daily', sourceType: 'press' });
  const { stories, cursor } = await page();
  assert.deepEqual(headlines(stories), ['Lender gains']);
  assert.equal(stories[0].alsoFrom[0].source, 'Daily');
  assert.deepEqual(await list('sourceType=press'), ['Bad loans fall']);
  assert.deepEqual(await list('source=Daily'), ['Bad loans fall']);
  await send({ id: '1', withdrawn: true }, original);
  assert.deepEqual(await list(), ['Bad loans fall']);
  assert.deepEqual(await list(`since=${cursor}`), ['Bad loans fall', '']);
});

test('similar headlines stay apart', async (t) => {
  const { send, list } = await openNewsroom(t);
  await send(
    { headline: 'Index closes +1.2% after a quiet day' },
    { headline: 'Index closes -1.2% after a quiet day', source: 'Daily' },
    { headline: 'Index closes +1.3% after a quiet day', source: 'Tape' },
  );
  assert.equal((await list()).length, 3);
});

test('stories that share a paywall notice stay apart, together or one at a time', async (t) => {
  const { send, list } = await openNewsroom(t);
  const names = ['Oil climbs', 'Yen weakens', 'Oil slips'];
  for (const headline of names) await send({ headline, body: NOTICE });
  await send(...['Tin up', 'Tin down', 'Tin flat'].map((headline) => ({ headline, body: BODY })));
  assert.equal((await list()).length, 6);
});

test('versions apply in their own order, whichever arrives first', async (t) => {
  const { send, list } = await openNewsroom(t);
  const version = (minute, fields) => ({
    id: '1',
    modified: `2027-01-06T14:0${minute}Z`,
    ...fields,
  });
  await send(version(2, { headline: 'Second' }), version(1, { headline: 'First' }));
  assert.deepEqual(await list(), ['Second']);
  await send(version(4, { withdrawn: true }), version(3, { headline: 'Third' }));
  assert.deepEqual(await list(), []);
  await send(version(5, { headline: 'Reinstated' }));
  await send({ id: '2', withdrawn: true }, { id: '2', headline: 'Withdrawn before it came' });
  await send({ id: '3', headline: 'Misdated', modified: '2030-01-01' });
  await send(version(6, { id: '3', withdrawn: true }));
  assert.deepEqual(await list(), ['Reinstated']);
});

test('markup becomes text, and a bad story is rejected alone', async (t) => {
  const { send, page } = await openNewsroom(t);
  const body = '<p>One &amp; two</p><script>run()</script><p>Three</p>';
  const good = { headline: 'Acme <ACM.N> up', body, url: 'javascript:run()', published: 'soon' };
  assert.deepEqual(
    await send({ id: 'x' }, good, { headline: 'Deep', body: '<div>'.repeat(9000) }),
    {
      accepted: 1,
      rejected: [
        { index: 0, reason: 'A story needs a headline.' },
        { index: 2, reason: 'Its markup nests over 500 levels deep.' },
      ],
    },
  );
  const [story] = (await page()).stories;
  assert.deepEqual(
    [story.headline, story.body, story.url, story.published],
    [good.headline, 'One & two\n\nThree', null, story.received],
  );
});

test('plain and wrapped wire text keeps its paragraphs', () => {
  const expected = {
    'Profit rose by\nFive percent.\n    Sales fell.': 'Profit rose by Five percent.\n\nSales fell.',
    'Acme Inc.\nsaid <b>no</b>.\r\n\r\nIf a < b': 'Acme Inc. said no.\n\nIf a < b',
    '<img src=x onerror=run()>Text': 'Text',
  };
  for (const [text, paragraphs] of Object.entries(expected)) {
    assert.equal(toParagraphs(text), paragraphs);
  }
});

test('dates are read in their own zone, and never guessed', () => {
  const expected = {
    '2019-05-10T13:08:54+0900': '2019-05-10T04:08:54.000Z',
    '2019-05-10 13:08:54': '2019-05-10T13:08:54.000Z',
    '2019-05-10T13:08:54+09': '2019-05-10T04:08:54.000Z',
    'Fri, 10 May 2019 13:08:54+0900': '2019-05-10T04:08:54.000Z',
    'Fri, 10 May 2019 13:08:54 IST': '2019-05-10T07:38:54.000Z',
    'Fri, 10 May 19 13:08 EDT': '2019-05-10T17:08:00.000Z',
    'Fri May 10 2019 13:08:54 GMT+0200 (CEST)': '2019-05-10T11:08:54.000Z',
    'May 10, 2019': '2019-05-10T00:00:00.000Z',
    'Sex, 10 Mai 2019 13:08:54 -0300': '2019-05-10T16:08:54.000Z',
    'mar., 06 août 2019 13:08:54 CEST': '2019-08-06T11:08:54.000Z',
    'Tuesday, August 6, 2019 - 13:08': '2019-08-06T13:08:00.000Z',
    '05/13/2019 1:08:54 PM': '2019-05-13T13:08:54.000Z',
    '01/02/2024 13:08': null,
    '01/02/2024': null,
    'Story 2024': null,
  };
  for (const [text, instant] of Object.entries(expected)) {
    assert.equal(toInstant(readTime(text)), instant, text);
  }
});

test('any value in any field gets an answer, and leaves the feed readable', async (t) => {
  const { feed, session, send } = await openNewsroom(t);
  const field = fc.constantFrom(
    ...['id', 'source', 'sourceType', 'market', 'headline', 'body', 'url'],
    ...['published', 'modified', 'rics', 'topics', 'premium', 'withdrawn'],
  );
  const text = fc.string({ unit: 'binary' });
  // The HTTP layer refuses a whole body that has this key.
  const json = fc.jsonValue().filter((content) => !JSON.stringify(content).includes('__proto__'));
  const value = fc.oneof(json, text, fc.array(text), fc.constant({ toString: 1 }));
  const property = fc.asyncProperty(field, value, text, async (name, content, headline) => {
    const { accepted, rejected } = await send({ headline, [name]: content });
    assert.equal(accepted + rejected.length, 1);
    assert.equal((await feed.post('/ingest/news', { stories: [content] })).status, 200);
    assert.equal((await session.get('/news?limit=1')).status, 200);
  });
  await fc.assert(property, { seed: 6, numRuns: 150 });
});

const ABOUT = 'Quill is a maker of pens and inks, with plants in nine countries. '.repeat(4);
for (const [what, body, first, second] of [
  ['a paywall notice', NOTICE, { headline: 'Oil climbs' }, { headline: 'Oil slips' }],
  [
    "a company's standing paragraph",
    ABOUT,
    { headline: 'Quill names chief', url: 'https://example.com/1' },
    { headline: 'Quill raises dividend', url: 'https://example.com/2' },
  ],
  [
    'a body but no instrument',
    ABOUT,
    { headline: 'Alder results beat estimates', rics: ['A'] },
    { headline: 'Birch results beat estimates', rics: ['B'], source: 'Daily' },
  ],
]) {
  test(`two stories that share ${what} and a word stay apart`, async (t) => {
    const { send, list } = await openNewsroom(t);
    for (const story of [first, second]) await send({ ...story, body });
    assert.deepEqual(await list(), [second.headline, first.headline]);
  });
}

test('an edit that changes id and link is still one story, whatever its footer', async (t) => {
  const { send, list } = await openNewsroom(t);
  const body = `${BODY} All rights reserved.`;
  await send({ headline: 'Lender gains', body, url: 'https://example.com/1' });
  await send({ headline: 'Bad loans fall', body, url: 'https://example.com/2' });
  assert.deepEqual(await list(), ['Bad loans fall']);
});

test('an id used again for another story leaves the first, and then means the second', async (t) => {
  const { send, page, list } = await openNewsroom(t);
  const first = { id: '1', headline: 'Oil climbs', url: 'https://example.com/oil' };
  const second = { id: '1', headline: 'Yen weakens', url: 'https://example.com/yen' };
  await send(first);
  await send(second);
  const { stories, cursor } = await page();
  assert.deepEqual(headlines(stories), ['Yen weakens', 'Oil climbs']);
  assert.notEqual(stories[0].id, stories[1].id);
  await send(first, second);
  assert.deepEqual(await list(`since=${cursor}`), []);
  await send({ ...second, headline: 'Yen slides', url: 'https://example.com/yen-slides' });
  assert.deepEqual(await list(), ['Yen slides', 'Oil climbs']);
  await send({ id: '1', withdrawn: true });
  assert.deepEqual(await list(), ['Oil climbs']);
});

test("a daily column under one id keeps each day's story", async (t) => {
  const { send, list } = await openNewsroom(t);
  const column = (day, headline) => ({
    id: 'wrap',
    headline,
    url: `https://example.com/${day}`,
    published: `2027-01-0${day}T14:00Z`,
  });
  await send(column(5, 'Market wrap: stocks rise'), column(6, 'Market wrap: stocks fall'));
  assert.equal((await list()).length, 2);
});

test('a feed that lists two stories under one guid gives both', () => {
  const item = (name) =>
    `<item><guid>1</guid><title>${name}</title><link>https://example.com/${name}</link></item>`;
  const xml = `<rss version="2.0"><channel>${['Oil', 'Yen', 'Oil'].map(item).join('')}</channel></rss>`;
  const { stories } = readFeed(Buffer.from(xml), { source: 'Daily' }, { now: 0 });
  assert.deepEqual(headlines(stories), ['Yen', 'Oil']);
});
