import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@fmd/core/time.js';
import { buildServer } from '../build.js';
import { openPlatform } from '../platform/index.js';
import { startAlertDesk } from '../testing/alerts.js';
import { addInstruments } from '../testing/market.js';

async function startNewsDesk(t, rule, options) {
  const desk = await startAlertDesk(t, options);
  await desk.save({ kind: 'news', ...rule });
  return desk;
}

test('keywords match whole phrases without case or accents, along with the other fields', async (t) => {
  const rule = { keywords: ['societe generale', 'oil'], topics: ['deals'] };
  const { publish, titles } = await startNewsDesk(t, rule);
  await publish('Turmoil in bonds', { topics: ['deals'] });
  await publish('Oil climbs', { topics: ['economy'] });
  await publish('SOCIÉTÉ Générale sells a unit', { topics: ['deals'] });
  assert.deepEqual(await titles(), ['SOCIÉTÉ Générale sells a unit']);
});

test('matches during the cooldown arrive as one digest, also across a restart', async (t) => {
  const desk = await startNewsDesk(t, { keywords: ['oil'] }, { durable: true });
  for (const headline of ['Oil climbs', 'Oil output is cut', 'Tankers queue for oil']) {
    await desk.publish(headline);
  }
  await desk.server.restart();
  await desk.wait(15 * MINUTE);
  assert.deepEqual(await desk.titles(), ['Oil climbs', '2 stories']);
});

test('an edited headline alerts once (case 36)', async (t) => {
  const { publish, wait, titles } = await startNewsDesk(t, { keywords: ['oil'] });
  const body = 'Crude rose for a third day as producers agreed to extend their cuts. '.repeat(8);
  await publish('Oil climbs', { body });
  await publish('Oil climbs for a third day', { body });
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['Oil climbs']);
});

test('text that the user may not read is not matched', async (t) => {
  const options = { user: { entitlements: [] } };
  const { publish, titles } = await startNewsDesk(t, { keywords: ['merger'] }, options);
  await publish('Talks go on', { body: 'A merger is near.', premium: true });
  assert.deepEqual(await titles(), []);
});

test('the preview lists the recent stories that would have matched', async (t) => {
  const { publish, user } = await startNewsDesk(t, { keywords: ['gold'] });
  await publish('Oil climbs');
  await publish('Turmoil in bonds');
  const { body } = await user.post('/alerts/preview', { keywords: ['oil'] });
  assert.deepEqual([body.matched, body.searched, body.stories[0].headline], [1, 2, 'Oil climbs']);
});

test('a long digest lists ten stories and counts the rest', async (t) => {
  const { publish, wait, fires } = await startNewsDesk(t, { keywords: ['oil'] });
  for (let index = 0; index <= 12; index++) await publish(`Oil story ${index}`);
  await wait(15 * MINUTE);
  const { title, items, more, because } = (await fires())[1].payload;
  assert.deepEqual([title, items.length, more, because], ['12 stories', 10, 2, 'News on “oil”']);
});

test('a rule on a watchlist hears of its current members only', async (t) => {
  const { server, user, save, publish, titles } = await startAlertDesk(t);
  const putList = (version, ric) =>
    user.put('/watchlists/w', { version, name: 'Banks', items: [{ ric, position: 0 }] });
  await putList(0, 'AAA');
  await save({ kind: 'news', watchlistId: 'w' });
  await putList(1, 'BBB');
  await server.alerts.settle();
  await publish('First falls', { rics: ['AAA'] });
  await publish('Second rises', { rics: ['BBB'] });
  assert.deepEqual(await titles(), ['Second rises']);
});

test('a story from the archive fires nothing', async (t) => {
  const { publish, titles } = await startNewsDesk(t, { keywords: ['oil'] });
  await publish('Oil climbs', { published: '2026-12-01T00:00:00Z' });
  assert.deepEqual(await titles(), []);
});

test('switching a rule off drops the digest that it was gathering (case 32)', async (t) => {
  const { save, publish, wait, titles } = await startAlertDesk(t);
  const rule = await save({ kind: 'news', keywords: ['oil'] });
  await publish('Oil climbs');
  await publish('Oil output is cut');
  await save({ ...(await save({ ...rule, enabled: false })), enabled: true });
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['Oil climbs']);
});

test('a rule on a company hears of any of its shares, and the fire names the company', async (t) => {
  const { server, save, publish, fires } = await startAlertDesk(t);
  await addInstruments(server, { ric: 'CCC.L', name: 'Corvid plc', companyId: 'corvid' });
  await save({ kind: 'news', companyId: 'corvid' });
  await publish('Another falls', { rics: ['AAA'] });
  await publish('Dividend is raised', { rics: ['CCC.L'] });
  const told = (await fires()).map(({ payload }) => [payload.title, payload.because]);
  assert.deepEqual(told, [['Dividend is raised', 'News on Corvid plc']]);
});

test('a story right behind the save of its rule is not missed while the engine is busy', async (t) => {
  const { user, save, publish, titles } = await startAlertDesk(t);
  const earlier = Array.from({ length: 10 }, (_, index) => publish(`Bonds story ${index}`));
  const busy = Promise.all([...earlier, save({})]);
  await user.put('/alerts/rules/oil', { version: 0, kind: 'news', keywords: ['oil'] });
  await Promise.all([publish('Oil climbs'), busy]);
  assert.deepEqual(await titles(), ['Oil climbs']);
});

test('a flash alerts each rule once, when an update first makes it match', async (t) => {
  const desk = await startNewsDesk(t, { keywords: ['merger'] }, { durable: true });
  const { server, save, publish, wait, fires } = desk;
  await addInstruments(server, { ric: 'CCC.L', name: 'Corvid plc', companyId: 'corvid' });
  await save({ kind: 'news', companyId: 'corvid' });
  await save({ kind: 'news', keywords: ['talks'] });
  const flash = { id: 'flash' };
  for (const update of [{}, { body: 'A merger is near.' }, { rics: ['CCC.L'] }, { url: 'x' }]) {
    await publish('Talks go on', Object.assign(flash, update));
    await wait(MINUTE);
  }
  await server.restart();
  await publish('Talks end', flash);
  await wait(15 * MINUTE);
  assert.deepEqual(
    (await fires()).map(({ payload }) => payload.because),
    ['News on “talks”', 'News on “merger”', 'News on Corvid plc'],
  );
});

test('an update repeats no alert, after many other stories or a switch off and on', async (t) => {
  const { server, save, publish, wait, titles } = await startAlertDesk(t);
  const rule = await save({ kind: 'news', keywords: ['oil'] });
  const story = (id) => ({ id: `${id}`, source: 'Wire', headline: `Oil story ${id}` });
  await server.news.ingest(Array.from({ length: 151 }, (_, id) => story(id)));
  await server.alerts.settle();
  await wait(15 * MINUTE);
  await save({ ...(await save({ ...rule, enabled: false })), enabled: true });
  for (const id of ['0', '150']) await publish(`Oil story ${id}`, { id, body: 'More.' });
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['Oil story 0', '150 stories']);
});

test('a change to a story of days ago alerts no one', async (t) => {
  const { publish, wait, titles } = await startNewsDesk(t, { keywords: ['oil'] });
  await publish('Prices climb', { id: '1' });
  await wait(2 * DAY);
  await publish('Oil prices climb', { id: '1' });
  assert.deepEqual(await titles(), []);
});

test('a digest leaves out a withdrawn story, and gives a corrected headline', async (t) => {
  const { server, publish, wait, fires } = await startNewsDesk(
    t,
    { keywords: ['oil'] },
    { durable: true },
  );
  await publish('Oil climbs');
  await publish('Oil major is bankrupt', { id: 'false' });
  await publish('Oil field sold for $5bn', { id: 'typo' });
  await publish('', { id: 'false', withdrawn: true });
  await publish('Oil field sold for $5m', { id: 'typo' });
  await server.restart();
  await wait(15 * MINUTE);
  const [, { payload }] = await fires();
  assert.equal(payload.title, 'Oil field sold for $5m');
});

test("a withdrawn story gives way in a digest to another source's copy, or to nothing", async (t) => {
  const { publish, wait, fires } = await startNewsDesk(t, { keywords: ['oil'] });
  const headline = 'Oil output is cut for a third month';
  await publish('Oil climbs');
  await publish(headline, { id: 'cut' });
  await publish(headline, { source: 'Ledger' });
  await publish('', { id: 'cut', withdrawn: true });
  await wait(15 * MINUTE);
  await publish('Oil major is bankrupt', { id: 'false' });
  await publish('', { id: 'false', withdrawn: true });
  await wait(15 * MINUTE);
  assert.deepEqual(
    (await fires()).map(({ payload }) => payload.body),
    ['Wire', 'Ledger'],
  );
});

const rename = (ric, newRic) => ({ type: 'symbol_change', ric, newRic });

test('a symbol change alerts no one to a story that came while the rule was off', async (t) => {
  const { server, save, publish, titles } = await startAlertDesk(t, { durable: true });
  const rule = await save({ kind: 'news', keywords: ['oil'], enabled: false });
  await publish('Oil climbs', { id: '1', rics: ['AAA'] });
  await save({ ...rule, enabled: true });
  const actions = [rename('AAA', 'CCC'), rename('CCC', 'DDD')];
  await (await server.feed()).post('/ingest/actions', { actions });
  await server.restart();
  assert.deepEqual(await titles(), []);
  await publish('Oil climbs again', { id: '1', rics: ['AAA'] });
  assert.deepEqual(await titles(), ['Oil climbs again']);
});

test('a story that is renamed before any engine has judged it still alerts', async (t) => {
  const { server, titles } = await startNewsDesk(t, { keywords: ['oil'] }, { durable: true });
  await server.stop();
  const idle = await buildServer(await openPlatform(server.config, { clock: server.clock }));
  await idle.news.ingest([{ id: '1', source: 'Wire', headline: 'Oil climbs', rics: ['AAA'] }]);
  await idle.market.ingestActions([rename('AAA', 'CCC')]);
  await idle.stop();
  await server.start();
  assert.deepEqual(await titles(), ['Oil climbs']);
});
