import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@fmd/core/time.js';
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
  const { save, tick, wait, fires } = await startAlertDesk(t, { user: { entitlements: [] } });
  await save({});
  tick('106');
  await wait(14 * MINUTE);
  assert.deepEqual(await fires(), []);
  await wait(2 * MINUTE);
  assert.match((await fires())[0].payload.body, /delayed/);
});

test('a move the other way waits out the cooldown, and fires only if it still holds', async (t) => {
  const { user, save, tick, wait, titles } = await startAlertDesk(t);
  const { id } = await save({ condition: 'pct_move', threshold: '5' });
  tick('105', '94', '99');
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['AAA +5.00% on the day']);
  assert.deepEqual((await user.get('/alerts/status')).body.states[id].movesToday, ['up']);
  tick('95');
  assert.equal((await titles())[1], 'AAA −5.00% on the day');
});

test('switching a rule off and on arms it, but does not cut its cooldown short', async (t) => {
  const { save, tick, wait, fires } = await startAlertDesk(t);
  const rule = await save({});
  tick('106');
  await fires();
  await save({ ...(await save({ ...rule, enabled: false })), enabled: true });
  await wait(14 * MINUTE);
  tick('107');
  assert.equal((await fires()).length, 1);
  await wait(MINUTE);
  assert.equal((await fires()).length, 2);
});

test('a fire shows every digit of the price that passed the level', async (t) => {
  const { save, tick, fires } = await startAlertDesk(t);
  await save({});
  tick('105.001');
  assert.equal((await fires())[0].payload.body, 'AAA Holdings at 105.001');
});

test('the 101st rule is refused', async (t) => {
  const { user, save } = await startAlertDesk(t);
  let rule;
  for (let count = 0; count < 100; count++) rule = await save({});
  const { status, body } = await user.put('/alerts/rules/more', { ...rule, version: 0 });
  assert.deepEqual([status, body.reason], [400, 'limit']);
});

test('on delayed prices, a dip and a new crossing within one second fire again', async (t) => {
  const { save, tick, wait, fires } = await startAlertDesk(t, { user: { entitlements: [] } });
  await save({});
  tick('106');
  await wait(16 * MINUTE);
  tick('104', '107');
  await wait(16 * MINUTE);
  assert.equal((await fires()).length, 2);
});

test('on delayed prices, a fall back within one second only re-arms', async (t) => {
  const { save, tick, wait, fires } = await startAlertDesk(t, { user: { entitlements: [] } });
  await save({});
  tick('106');
  await wait(16 * MINUTE);
  tick('107', '104');
  await wait(16 * MINUTE);
  assert.equal((await fires()).length, 1);
});
