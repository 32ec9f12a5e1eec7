import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@fmd/core/time.js';
import { changeUser } from '../accounts/users.js';
import { startAlertDesk } from '../testing/alerts.js';
import { addInstruments } from '../testing/market.js';

test('check 7: "above 0" and other bad thresholds are refused, and nothing is saved (case 16)', async (t) => {
  const { user, save } = await startAlertDesk(t);
  const rule = { version: 0, kind: 'price', ric: 'AAA', condition: 'above' };
  const bad = [
    ...['0', '-1', '', '1,2,3', 'NaN', 'Infinity', '0x10'].map((threshold) => ({ threshold })),
    { condition: 'pct_move', threshold: '0.09' },
    { condition: 'pct_move', threshold: '50.01' },
    { ric: 'NONE', threshold: '1' },
    { kind: 'news' },
    { kind: 'news', keywords: ['!!'] },
    { kind: 'news', keywords: 'x', topics: null },
  ];
  for (const fields of bad) {
    const { status } = await user.put('/alerts/rules/a', { ...rule, ...fields });
    assert.equal(status, 400, JSON.stringify(fields));
  }
  assert.deepEqual((await user.get('/alerts/rules')).body.rules, []);
  assert.equal((await save({ threshold: '0,75' })).threshold, '0.75');
});

test('check 8: a one-tick spike fires once; a second crossing within 15 minutes sends nothing, then or later', async (t) => {
  const { server, save, tick, wait, fires } = await startAlertDesk(t, { durable: true });
  await save({});
  tick('104', '105');
  assert.equal((await fires()).length, 0);
  tick('105.01', '104');
  assert.match((await fires())[0].payload.body, /105\.01/);
  await server.restart();
  await wait(14 * MINUTE);
  tick('106');
  await wait(2 * MINUTE);
  tick('107');
  assert.equal((await fires()).length, 1);
  tick('104', '106');
  assert.equal((await fires()).length, 2);
});

test('an edited rule waits out the cooldown and fires if it still holds', async (t) => {
  const { save, tick, wait, fires } = await startAlertDesk(t);
  const rule = await save({});
  tick('107');
  await fires();
  await save({ ...rule, threshold: '106' });
  tick('107');
  assert.equal((await fires()).length, 1);
  await wait(15 * MINUTE);
  assert.equal((await fires()).length, 2);
});

test('a lasting move fires once, and again next session (case 31)', async (t) => {
  const { save, tick, wait, titles } = await startAlertDesk(t);
  await save({ condition: 'pct_move', threshold: '5' });
  for (let hour = 0; hour < 3; hour++) {
    tick('106');
    await wait(HOUR);
  }
  assert.deepEqual(await titles(), ['AAA +6.00% on the day']);
  await wait(DAY);
  tick('105');
  assert.equal((await titles()).length, 2);
});

test('a deleted or disabled rule sends nothing, also after a restart (case 32)', async (t) => {
  const { server, user, save, tick, fires } = await startAlertDesk(t, { durable: true });
  await save({ ...(await save({})), enabled: false });
  await user.delete(`/alerts/rules/${(await save({})).id}?version=1`);
  tick('106', '100');
  await server.restart();
  tick('106');
  assert.deepEqual(await fires(), []);
});

test('a suspect or rejected tick fires nothing (cases 2 and 7)', async (t) => {
  const { server, save, tick, fires } = await startAlertDesk(t);
  await save({ condition: 'below', threshold: '90' });
  tick('100', '1.01');
  const asOf = new Date(server.clock.now()).toISOString();
  server.market.ingestTicks('test', [{ ric: 'AAA', last: '0', asOf }]);
  assert.deepEqual(await fires(), []);
});

test('a level on a pence instrument is in pence (case 1)', async (t) => {
  const { server, save, tick, titles } = await startAlertDesk(t);
  await addInstruments(server, { ric: 'P.L', currency: 'GBX' });
  await save({ ric: 'P.L', threshold: '515' });
  tick({ ric: 'P.L', last: '512.40' }, { ric: 'P.L', last: '515.20' });
  assert.match((await titles()).join(), /^P\.L above 515(\.00)?p$/);
});

test('a user without realtime is alerted 15 minutes later', async (t) => {
  const { server, save, tick, fires } = await startAlertDesk(t, { user: { entitlements: [] } });
  await save({});
  tick('106');
  await server.clock.advance(14 * MINUTE);
  assert.deepEqual(await fires(), []);
  await server.clock.advance(2 * MINUTE);
  assert.match((await fires())[0].payload.body, /delayed/);
});

test('a suspension stops alerts', async (t) => {
  const { server, save, tick, fires } = await startAlertDesk(t);
  await save({});
  await changeUser(server.store, 'analyst', { subscriptionStatus: 'suspended' });
  await server.alerts.settle();
  tick('106');
  await changeUser(server.store, 'analyst', { subscriptionStatus: 'active' });
  assert.deepEqual(await fires(), []);
});

test('a watchlist rule follows its members and gathers a digest', async (t) => {
  const { user, save, tick, wait, titles } = await startAlertDesk(t);
  const putList = (version, ...rics) =>
    user.put('/watchlists/w', {
      version,
      name: 'Banks',
      items: rics.map((ric, position) => ({ ric, position })),
    });
  await putList(0, 'AAA');
  await save({ ric: null, watchlistId: 'w', condition: 'pct_move', threshold: '5' });
  tick('106');
  await putList(1, 'AAA', 'BBB');
  tick({ ric: 'BBB', last: '94' }, '93');
  assert.equal((await titles()).length, 1);
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['AAA +6.00% on the day', '2 moves in Banks']);
});

test('a split rescales the level and says so; a new symbol is followed (cases 10 and 15)', async (t) => {
  const { server, user, save, tick, titles } = await startAlertDesk(t);
  const feed = await server.feed();
  const act = async (action) => {
    const { body } = await feed.post('/ingest/actions', { actions: [{ ric: 'AAA', ...action }] });
    assert.deepEqual(body.rejected, []);
    await server.alerts.settle();
  };
  await save({ condition: 'below', threshold: '90' });
  await act({ type: 'split', sharesBefore: '1', sharesAfter: '4', day: '2027-01-06' });
  tick({ last: '25', previousClose: '25' });
  assert.deepEqual(await titles(), ['AAA split 4 for 1']);
  await act({ type: 'symbol_change', newRic: 'CCC' });
  const [{ ric, threshold }] = (await user.get('/alerts/rules')).body.rules;
  assert.deepEqual([ric, threshold], ['CCC', '22.5']);
  tick({ ric: 'CCC', last: '22', previousClose: '25' });
  assert.equal((await titles()).length, 2);
});

test('prices from before the day of a split are not held against the rescaled level', async (t) => {
  const { server, save, tick, wait, titles } = await startAlertDesk(t);
  await save({});
  const split = { type: 'split', sharesBefore: '1', sharesAfter: '4', day: '2027-01-07' };
  await (await server.feed()).post('/ingest/actions', { actions: [{ ric: 'AAA', ...split }] });
  tick('100');
  assert.deepEqual(await titles(), []);
  await wait(DAY);
  tick({ last: '27', previousClose: '25' });
  assert.equal((await titles()).at(-1), 'AAA above 26.25');
});
