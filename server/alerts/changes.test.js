import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { changeUser } from '../accounts/users.js';
import { startAlertDesk } from '../testing/alerts.js';
import { addInstruments } from '../testing/market.js';

const FOUR_FOR_ONE = { type: 'split', sharesBefore: '1', sharesAfter: '4' };
const LIST_MOVE = { ric: null, watchlistId: 'w', condition: 'pct_move', threshold: '5' };

async function startDesk(t, options) {
  const desk = await startAlertDesk(t, options);
  const { server, user } = desk;
  const feed = await server.feed();
  let listVersion = 0;
  return {
    ...desk,
    async act(action) {
      const { body } = await feed.post('/ingest/actions', { actions: [{ ric: 'AAA', ...action }] });
      assert.deepEqual(body.rejected, []);
      await server.alerts.settle();
    },
    async setUser(changes) {
      await changeUser(server.store, 'analyst', changes);
      await server.alerts.settle();
    },
    async setList(...rics) {
      const items = rics.map((ric, position) => ({ ric, position }));
      await user.put('/watchlists/w', { version: listVersion++, name: 'Banks', items });
      await server.alerts.settle();
    },
  };
}

test('a suspension stops alerts, and nothing from it is sent once it ends', async (t) => {
  const { save, setUser, tick, wait, fires } = await startDesk(t);
  await save({});
  await setUser({ subscriptionStatus: 'suspended' });
  await wait(SECOND);
  tick('106', '104');
  await wait(SECOND);
  await setUser({ subscriptionStatus: 'active' });
  assert.deepEqual(await fires(), []);
  tick('106');
  assert.equal((await fires()).length, 1);
});

test('losing realtime does not repeat a spike 15 minutes later', async (t) => {
  const { save, setUser, tick, wait, fires } = await startDesk(t);
  await save({});
  await wait(SECOND);
  tick('106', '104');
  await wait(MINUTE);
  await setUser({ entitlements: [] });
  await wait(15 * MINUTE);
  assert.equal((await fires()).length, 1);
  tick('107');
  assert.equal((await fires()).length, 1);
  await wait(16 * MINUTE);
  assert.match((await fires())[1].payload.body, /107\.00 \(delayed\)/);
});

test('gaining realtime does not skip the 15 minutes not yet shown', async (t) => {
  const { save, setUser, tick, wait, fires } = await startDesk(t, { user: { entitlements: [] } });
  await save({});
  await wait(2 * SECOND);
  tick('106', '104');
  await wait(5 * MINUTE);
  await setUser({ entitlements: ['realtime'] });
  assert.equal((await fires()).length, 1);
  await wait(15 * MINUTE);
  assert.equal((await fires()).length, 1);
});

test('a watchlist rule follows its members, and gathers one digest', async (t) => {
  const { save, setList, tick, wait, fires, titles } = await startDesk(t);
  await setList('AAA');
  await save(LIST_MOVE);
  tick('106', { ric: 'BBB', last: '110' });
  await setList('AAA', 'BBB');
  tick({ ric: 'BBB', last: '94' }, '93');
  assert.equal((await titles()).length, 1);
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['AAA +6.00% on the day', '2 moves in Banks']);
  assert.deepEqual(
    (await fires())[1].payload.items.map(({ title }) => title),
    ['BBB −6.00% on the day', 'AAA −7.00% on the day'],
  );

  await setList('AAA');
  await wait(15 * MINUTE);
  tick({ ric: 'BBB', last: '110' });
  assert.equal((await titles()).length, 2);
});

test('a watchlist rule pauses while its list is deleted, and goes on when it is restored', async (t) => {
  const { server, user, save, setList, tick, fires } = await startDesk(t);
  await setList('AAA');
  await save(LIST_MOVE);
  await user.delete('/watchlists/w?version=1');
  await server.alerts.settle();
  tick('106');
  assert.deepEqual(await fires(), []);
  await user.post('/watchlists/w/restore', { version: 2 });
  await server.alerts.settle();
  tick('106');
  assert.equal((await fires()).length, 1);
});

test('a split fires neither "below 700" nor a 5% move, and says what the level now is (case 10)', async (t) => {
  const { user, save, act, tick, wait, fires, titles } = await startDesk(t);
  await save({ condition: 'below', threshold: '700' });
  await save({ condition: 'pct_move', threshold: '5' });
  await act({ ...FOUR_FOR_ONE, day: '2027-01-07' });
  tick({ last: '800', previousClose: '800' });
  await wait(DAY);
  await fires();
  tick({ last: '202', previousClose: undefined });
  assert.deepEqual(await titles(), ['AAA split 4 for 1']);
  assert.match((await fires())[0].payload.body, /below 700\.00” now uses 175\.00/);
  const { rules } = (await user.get('/alerts/rules')).body;
  assert.deepEqual(rules.map(({ threshold }) => threshold).sort(), ['175', '5']);
  tick({ last: '199', previousClose: undefined }, { last: '174', previousClose: undefined });
  assert.ok((await titles()).includes('AAA below 175.00'));
});

for (const [who, entitlements] of [
  ['live', ['realtime']],
  ['delayed', []],
]) {
  test(`a split told after the open fires nothing on ${who} prices in the old shares`, async (t) => {
    const { save, act, tick, wait, titles } = await startDesk(t, { user: { entitlements } });
    await save({});
    await save({ condition: 'below', threshold: '90' });
    await save({ condition: 'pct_move', threshold: '5' });
    tick('100');
    await wait(MINUTE);
    tick('101');
    await act({ ...FOUR_FOR_ONE, day: '2027-01-06' });
    await wait(MINUTE);
    tick({ last: '25.5', previousClose: '25' });
    await wait(16 * MINUTE);
    assert.deepEqual(await titles(), ['AAA split 4 for 1', 'AAA split 4 for 1']);
  });
}

test('a rule follows a new symbol, and a move is not reported again under it (case 15)', async (t) => {
  const { user, save, setList, act, tick, wait, titles } = await startDesk(t);
  await setList('AAA');
  await save(LIST_MOVE);
  await save({ condition: 'pct_move', threshold: '5' });
  const { id } = await save({ threshold: '110' });
  tick('106');
  await wait(20 * MINUTE);
  await act({ type: 'symbol_change', newRic: 'CCC' });
  const { rules } = (await user.get('/alerts/rules')).body;
  assert.equal(rules.find((rule) => rule.id === id).ric, 'CCC');
  tick({ ric: 'CCC', last: '111' });
  assert.deepEqual((await titles()).slice(2), ['CCC above 110.00']);
});

test('a split from the past rescales only the levels saved before its day', async (t) => {
  const { user, save, act, wait } = await startDesk(t);
  await save({ condition: 'below', threshold: '400' });
  await wait(2 * DAY);
  await save({ condition: 'below', threshold: '90' });
  await act({ ...FOUR_FOR_ONE, day: '2020-08-31' });
  await act({ ...FOUR_FOR_ONE, day: '2027-01-07' });
  const { rules } = (await user.get('/alerts/rules')).body;
  assert.deepEqual(
    rules.map(({ threshold }) => threshold),
    ['100', '90'],
  );
});

const levelsOf = async (user) =>
  (await user.get('/alerts/rules')).body.rules.map(({ threshold }) => threshold).sort();

test('two past splits both rescale a level, which switching the rule does not renew', async (t) => {
  const { user, save, act, wait } = await startDesk(t);
  const rule = await save({ condition: 'below', threshold: '800' });
  await wait(3 * DAY);
  await save({ ...(await save({ ...rule, enabled: false })), enabled: true });
  await act({ ...FOUR_FOR_ONE, day: '2027-01-08' });
  await act({ ...FOUR_FOR_ONE, sharesAfter: '2', day: '2027-01-07' });
  assert.deepEqual(await levelsOf(user), ['100']);
});

test("levels saved on a split's day, before it is told, are rescaled only if in the old shares", async (t) => {
  const { user, save, act, tick, wait, titles } = await startDesk(t);
  const trade = (last) => tick({ last, previousClose: undefined });
  trade('800');
  await wait(DAY);
  await save({ threshold: '840' });
  trade('202');
  await wait(MINUTE);
  await save({ threshold: '220' });
  await save({ threshold: '500' });
  await save({ condition: 'below', threshold: '190' });
  await act({ ...FOUR_FOR_ONE, day: '2027-01-07' });
  assert.deepEqual(await levelsOf(user), ['190', '210', '220', '500']);
  trade('203');
  assert.deepEqual(await titles(), ['AAA split 4 for 1']);
});

test('a small split told late rescales the levels saved before the open', async (t) => {
  const { server, user, save, act, tick } = await startDesk(t);
  await addInstruments(server, { ric: 'AAA', exchange: 'XNYS' });
  tick('105');
  await server.clock.jumpTo('2027-01-07T13:00:00Z');
  await save({ threshold: '126' });
  await server.clock.jumpTo('2027-01-07T15:00:00Z');
  tick('100');
  await save({ threshold: '110' });
  await act({ type: 'split', sharesBefore: '20', sharesAfter: '21', day: '2027-01-07' });
  assert.deepEqual(await levelsOf(user), ['110', '120']);
});

for (const when of ['before', 'during']) {
  test(`a restart sends nothing from a suspension that ended ${when} it`, async (t) => {
    const { server, save, setUser, tick, wait, fires } = await startDesk(t, { durable: true });
    await save({});
    await setUser({ subscriptionStatus: 'suspended' });
    await wait(MINUTE);
    tick('106');
    await server.clock.advance(MINUTE);
    if (when === 'before') await setUser({ subscriptionStatus: 'active' });
    else {
      await server.duties.stop();
      await setUser({ subscriptionStatus: 'active' });
    }
    await wait(MINUTE);
    await server.restart();
    assert.deepEqual(await fires(), []);
    tick('106');
    assert.equal((await fires()).length, 1);
  });
}

test('a restart reports no move from before its instrument joined the watchlist', async (t) => {
  const { server, save, setList, tick, wait, fires } = await startDesk(t, { durable: true });
  await setList('BBB');
  await save(LIST_MOVE);
  await wait(MINUTE);
  tick('110');
  await wait(2 * DAY);
  await setList('BBB', 'AAA');
  await wait(MINUTE);
  tick({ bid: '109' });
  await server.restart();
  assert.deepEqual(await fires(), []);
});

test('past fires and a waiting digest open an instrument by its new symbol', async (t) => {
  const { server, user, save, setList, act, tick, wait, fires } = await startDesk(t);
  const opened = ({ payload }) => [payload, ...(payload.items ?? [])].map(({ ric }) => ric);
  await user.post('/devices', { platform: 'web', name: 'Desk' });
  await addInstruments(server, 'CCC');
  await setList('AAA', 'BBB', 'CCC');
  await save(LIST_MOVE);
  tick('106', { ric: 'BBB', last: '106' }, { ric: 'CCC', last: '106' });
  await wait(MINUTE);
  await act({ type: 'symbol_change', newRic: 'AAA2' });
  await act({ type: 'symbol_change', ric: 'BBB', newRic: 'BBB2' });
  await addInstruments(server, 'BBB');
  assert.deepEqual((await user.get('/devices/current/fires')).body.fires.map(opened), [['AAA2']]);
  await wait(15 * MINUTE);
  await wait(MINUTE);
  await act({ type: 'symbol_change', ric: 'CCC', newRic: 'CCC2' });
  assert.deepEqual((await fires()).map(opened), [['AAA2'], ['BBB2', 'BBB2', 'CCC2']]);
});
