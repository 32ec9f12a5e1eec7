import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import fc from 'fast-check';
import { startServer } from '../testing/server.js';

const BODY = 'The lender set aside less for bad loans than it did a year before. '.repeat(4).trim();
const headlines = (stories) => stories.map(({ headline }) => headline);

async function setUp(t) {
  const server = await startServer(t);
  const [feed, session] = [await server.feed(), await server.signIn()];
  const send = async (...stories) => {
    const whole = stories.map((story) => ({ id: story.headline, source: 'Wire', ...story }));
    return (await feed.post('/ingest/news', { stories: whole })).body;
  };
  const page = async (query = '') => (await session.get(`/news?${query}`)).body;
  const list = async (query) => headlines((await page(query)).stories);
  return { server, session, send, page, list };
}

test('a future-dated story does not stick on top (case 35)', async (t) => {
  const { server, send, page, list } = await setUp(t);
  await send({ headline: 'Future', published: '2028-01-06T10:00:00Z' });
  const { cursor } = await page();
  await server.clock.advance(MINUTE);
  await send({ headline: 'Normal' }, { headline: 'Archive', published: '2020-01-01' });
  assert.deepEqual(await list(`since=${cursor}`), ['Normal', 'Archive']);
  assert.deepEqual(await list('market=&sourceType=&since='), ['Normal', 'Future', 'Archive']);
});

test('an edited headline under a new id updates its story (case 36)', async (t) => {
  const { server, send, page } = await setUp(t);
  await send({ headline: 'First', body: BODY });
  await send({ headline: 'Second', body: BODY }, { headline: 'First', body: BODY });
  const { stories } = await page();
  assert.deepEqual(headlines(stories), ['Second']);
  assert.equal(stories[0].updated, true);
  assert.equal((await server.news.after(0, 10)).length, 1);
});

test('copies make one row, found under each source, and outlive a withdrawal', async (t) => {
  const { send, page, list } = await setUp(t);
  await send({ headline: 'A', body: BODY });
  await send({ headline: 'B', body: BODY, source: 'Daily', sourceType: 'press' });
  const { stories, cursor } = await page();
  assert.deepEqual(headlines(stories), ['A']);
  assert.equal(stories[0].alsoFrom[0].source, 'Daily');
  assert.deepEqual(await list('sourceType=press'), ['B']);
  await send({ id: 'A', withdrawn: true }, { headline: 'A', body: BODY });
  assert.deepEqual(await list(), ['B']);
  assert.deepEqual(await list(`since=${cursor}`), ['B', '']);
});

test('similar headlines and shared boilerplate stay apart', async (t) => {
  const { send, list } = await setUp(t);
  await send(
    { headline: 'Index closes +1.2% after a quiet day', body: BODY },
    { headline: 'Index closes -1.2% after a quiet day', body: BODY, source: 'Daily' },
    { headline: 'Another', body: BODY },
  );
  assert.equal((await list()).length, 3);
});

test('paging either way through a burst loses nothing, and filters combine', async (t) => {
  const { send, page, list } = await setUp(t);
  const names = ['Oil up', 'b', 'Gold up in Asia', 'd', 'Asia shut'];
  await send(...names.map((headline) => ({ headline })));
  const first = await page('since=0&limit=3');
  assert.equal(first.hasMore, true);
  const expected = names.toReversed();
  assert.deepEqual(
    [...(await list(`since=${first.cursor}`)), ...headlines(first.stories)],
    expected,
  );
  const { stories } = await page('limit=2');
  assert.deepEqual([...headlines(stories), ...(await list(`before=${stories[1].seq}`))], expected);
  assert.deepEqual(await list('topic=commodities&market=asia'), ['Gold up in Asia']);
});

test('a premium body is withheld without the entitlement, from search too', async (t) => {
  const { server, session, send } = await setUp(t);
  const basic = await server.signIn('basic', { entitlements: [] });
  await send({ headline: 'Société wins', body: 'Secret terms', premium: true });
  const [story] = await server.news.search(basic.user, 'SOCIETE win', 5);
  assert.deepEqual([story.locked, story.body], [true, null]);
  assert.equal((await basic.get(`/news/${story.id}`)).body.body, null);
  assert.deepEqual(await server.news.search(basic.user, 'secret', 5), []);
  assert.equal((await server.news.search(session.user, 'secret', 5))[0].body, 'Secret terms');
});

test('markup becomes text, and a bad story is rejected alone', async (t) => {
  const { send, page } = await setUp(t);
  const body = '<p>One &amp; two</p><script>run()</script><p>Three</p>';
  const good = { headline: 'Acme <ACM.N> up', body, url: 'javascript:run()', published: 'soon' };
  assert.deepEqual(await send({ id: 'x' }, good), {
    accepted: 1,
    rejected: [{ index: 0, reason: 'A story needs a headline.' }],
  });
  const [story] = (await page()).stories;
  assert.deepEqual(
    [story.headline, story.body, story.url, story.published],
    [good.headline, 'One & two\n\nThree', null, story.received],
  );
});

test('any value in any field, and any search text, gets an answer', async (t) => {
  const { server, session, send } = await setUp(t);
  const field = fc.constantFrom('id', 'headline', 'body', 'url', 'published', 'rics', 'premium');
  const property = fc.asyncProperty(
    field,
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    async (name, value, text) => {
      const { accepted, rejected } = await send({ headline: text, [name]: value });
      assert.equal(accepted + rejected.length, 1);
      assert.ok(Array.isArray(await server.news.search(session.user, text, 5)));
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 60 });
});
