// Walks every registered route. testing/coverage.js is where a new one may need a line.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { addInstruments, sendTicks } from '../testing/market.js';
import { connectStream, openStream } from '../testing/stream.js';
import { ID, OPEN_ROUTES, RIC } from './testing/coverage.js';
import { handshake } from './testing/handshake.js';
import { startWithRoutes } from './testing/routes.js';

const PRIVATE = /Confidential|987\.65/;
const LIVE_PRICE = /4321\.98/;
const OLD_PRICE = /4000\.25/;

/** An owner with a list, a rule and a fire, and a price that only realtime users may see yet. */
async function openDesk(t) {
  const { server, routes } = await startWithRoutes(t, { metricsToken: 'scraper' });
  const feed = await server.feed();
  await feed.post('/ingest/companies', { companies: [{ id: ID, name: 'Probe Holdings' }] });
  await addInstruments(server, { ric: RIC, companyId: ID });
  sendTicks(server, { ric: RIC, last: '4000.25' });
  await server.clock.jumpTo(server.clock.now() + 16 * MINUTE);
  const owner = await server.signIn('owner');

  async function saveRecords() {
    const items = [{ ric: RIC, position: 0 }];
    await owner.put(`/watchlists/${ID}`, { version: 0, name: 'Confidential', items });
    const rule = { kind: 'price', ric: RIC, condition: 'above', threshold: '987.65' };
    await owner.put(`/alerts/rules/${ID}`, { version: 0, ...rule });
    await server.alerts.settle();
    sendTicks(server, { ric: RIC, last: '4321.98' });
    await server.alerts.settle();
    await server.market.save();
  }
  return { server, routes, feed, owner, saveRecords };
}

/** Calls the routes of subscribers, and gives each one's answer as text. */
async function walk(routes, client) {
  const answers = [];
  for (const { name, access, call } of routes) {
    if (access !== 'subscriber' && access !== 'session') continue;
    const { status, body } = await call(client);
    const text = JSON.stringify(body);
    assert.ok(status !== 400 && status < 500, `${name} needs an example in coverage.js: ${text}`);
    answers.push({ name, text });
  }
  return answers;
}
const showing = (answers, pattern) =>
  answers.filter(({ text }) => pattern.test(text)).map(({ name }) => name);
const reads = (routes) => routes.filter(({ name }) => name.startsWith('GET'));

test('every route that needs no token is known, and every other is described', async (t) => {
  const { server, routes } = await startWithRoutes(t, { metricsToken: 'scraper' });
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  for (const { name, access } of routes) {
    const [method, path] = name.replaceAll(/:(\w+)/g, '{$1}').split(' ');
    const { summary, security } = paths[path]?.[method.toLowerCase()] ?? {};
    if (access === 'open') assert.ok(OPEN_ROUTES[name], `${name} is open, but not in coverage.js`);
    else assert.ok(summary && security[0][access], `${name} is not described`);
  }
});

test('every route refuses those it is not for', async (t) => {
  const { server, routes, feed } = await openDesk(t);
  const callers = {
    nobody: server.anonymous,
    forger: server.client('e30.forged'),
    scraper: server.client('scraper'),
    plain: await server.signIn('plain', { entitlements: [] }),
    lapsed: await server.signIn('lapsed', { subscriptionStatus: 'none' }),
    suspended: await server.signIn('suspended', { subscriptionStatus: 'suspended' }),
    feed,
  };
  const strangers = { nobody: 401, forger: 401, scraper: 401 };
  const refusals = {
    open: {},
    session: { ...strangers, feed: 401 },
    subscriber: { ...strangers, feed: 401, lapsed: 403, suspended: 403 },
    feed: { ...strangers, plain: 401, lapsed: 401 },
  };
  for (const { name, access, feature, call } of routes) {
    assert.ok(refusals[access], `${name} has an unknown kind of access`);
    const expected = { ...refusals[access], ...(feature && { plain: 403 }) };
    for (const [caller, status] of Object.entries(expected)) {
      assert.equal((await call(callers[caller])).status, status, `${name} as ${caller}`);
    }
  }
});

test("no route or stream shows or changes another user's records", async (t) => {
  const { server, routes, owner, saveRecords } = await openDesk(t);
  const other = await server.signIn('other');
  const streams = [await openStream(server, owner), await openStream(server, other)];
  await saveRecords();
  const ownersView = async () => {
    const answers = await walk(reads(routes), owner);
    return answers.filter(({ text }) => PRIVATE.test(text));
  };
  const before = await ownersView();
  for (const name of ['GET /watchlists', 'GET /alerts/rules', 'GET /alerts/fires']) {
    assert.ok(showing(before, PRIVATE).includes(name), name);
  }

  // Twice, as the first walk registers the device that some routes ask for.
  for (const round of [1, 2]) {
    assert.deepEqual(showing(await walk(routes, other), PRIVATE), [], `round ${round}`);
  }
  await server.alerts.settle();
  assert.deepEqual(await ownersView(), before);
  for (const stream of streams) await stream.watch([RIC]);
  const heard = streams.map(({ messages }) => PRIVATE.test(JSON.stringify(messages)));
  assert.deepEqual(heard, [true, false]);

  streams[1].send({ type: 'auth', token: await owner.token() });
  assert.equal(await streams[1].closed, 4401);
});

test('no route or stream shows a live price to a delayed user', async (t) => {
  const { server, routes, owner, saveRecords } = await openDesk(t);
  const delayed = await server.signIn('delayed', { entitlements: ['research'] });
  const stream = await openStream(server, delayed);
  await stream.watch([RIC]);
  const rule = { version: 0, kind: 'price', ric: RIC, condition: 'above', threshold: '4100' };
  await delayed.put('/alerts/rules/rise', rule);
  await saveRecords();
  await server.clock.advance(2000);

  const live = showing(await walk(reads(routes), owner), LIVE_PRICE);
  for (const name of ['GET /quotes', 'GET /history']) assert.ok(live.includes(name), name);
  const answers = await walk(routes, delayed);
  assert.deepEqual(showing(answers, LIVE_PRICE), []);
  assert.ok(showing(answers, OLD_PRICE).includes('GET /quotes'));
  await stream.auth(await delayed.token());
  assert.doesNotMatch(JSON.stringify(stream.messages), LIVE_PRICE);
  assert.match(JSON.stringify(stream.messages), OLD_PRICE);
});

test('the streams give nothing to those they are not for', async (t) => {
  const { server, feed, owner } = await openDesk(t);
  const lapsed = await server.signIn('lapsed', { subscriptionStatus: 'none' });
  const watch = { type: 'watch', rics: [RIC] };
  const auth = (token) => ({ type: 'auth', token });
  const attempts = [
    [4401, watch],
    [4401, auth(), watch],
    [4401, auth('e30.forged'), watch],
    [4401, auth(feed.key), watch],
    [4403, auth(await lapsed.token()), watch],
    [4400, { ticks: [{ ric: RIC, last: '1' }] }],
  ];
  for (const [code, ...messages] of attempts) {
    const stream = await connectStream(server);
    messages.forEach(stream.send);
    assert.deepEqual([await stream.closed, stream.messages], [code, []]);
  }

  const url = `http://127.0.0.1:${server.app.server.address().port}/ingest/stream`;
  const status = async (token) =>
    (await handshake(url, { authorization: `Bearer ${token}` })).status;
  assert.equal(await status(await owner.token()), 401);
  assert.equal((await handshake(`${url}?token=${feed.key}`)).status, 401);
  assert.equal(await status(feed.key), 101);
});
