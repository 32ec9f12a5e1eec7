import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND, toInstant } from '@fmd/core/time.js';
import { startAlertDesk } from '../testing/alerts.js';
import { startEngine } from './engine.js';
import { createRecorder } from './fires.js';

/** `unattended(work)` runs while the server takes ticks but no engine does, then restarts it. */
async function startDesk(t, options) {
  const desk = await startAlertDesk(t, { durable: true, ...options });
  const { server } = desk;
  async function play(...seconds) {
    for (const prices of seconds) {
      await server.clock.advance(2 * SECOND);
      desk.tick(...[prices].flat());
    }
    await server.clock.advance(2 * SECOND);
  }
  async function unattended(work) {
    await server.duties.stop();
    await work();
    await server.restart();
  }
  return { ...desk, play, unattended };
}

async function whileFiresCannotBeStored({ store }, work) {
  const rename = (from, to) =>
    store.write((trx) => trx.schema.alterTable(from).renameTo(to).execute());
  await rename('fires', 'away');
  await work();
  await rename('away', 'fires');
}

test('a one-tick spike while no server runs the engine fires once, dated when it happened', async (t) => {
  const { server, save, play, unattended, wait, fires } = await startDesk(t);
  await save({});
  let spikedBy;
  await unattended(async () => {
    await play('104', ['106', '103']);
    spikedBy = server.clock.now();
    await wait(5 * MINUTE);
  });
  const [fire, ...others] = await fires();
  assert.match(fire.payload.body, /106/);
  assert.ok(fire.firedAt <= toInstant(spikedBy));
  await server.restart();
  assert.deepEqual([others, await fires()], [[], [fire]]);
});

test('a level crossed before a long outage fires on the restart, with no further tick', async (t) => {
  const { save, play, unattended, wait, titles } = await startDesk(t);
  await save({});
  await unattended(async () => {
    await play('106');
    await wait(2 * HOUR);
  });
  assert.deepEqual(await titles(), ['AAA above 105.00']);
});

test('a delayed price that fell due while the server was down still fires', async (t) => {
  const { server, save, play, wait, fires } = await startDesk(t, { user: { entitlements: [] } });
  await save({});
  await play(['106', '103'], '102');
  await server.stop();
  await wait(HOUR);
  await server.start();
  assert.match((await fires())[0].payload.body, /106\.00 \(delayed\)/);
});

test('a price from within a cooldown stays within it, however late its second was saved', async (t) => {
  const { server, save, tick, play, fires } = await startDesk(t);
  const rule = await save({});
  await play('106', '104');
  await save({ ...rule, threshold: '107' });
  await server.clock.advance(1);
  tick('108', '104');
  await server.clock.jumpTo(server.clock.now() + 20 * MINUTE);
  await server.restart();
  assert.equal((await fires()).length, 1);
});

test('catching up never judges a price twice', async (t) => {
  const { server, save, play, wait, fires } = await startDesk(t);
  await save({});
  await play('106');
  await wait(20 * MINUTE);
  await play('107', ['108', '104']);
  await server.restart();
  assert.equal((await fires()).length, 1);
});

test('catching up leaves out prices from before the rule', async (t) => {
  const { save, play, unattended, fires } = await startDesk(t);
  await unattended(async () => {
    await play('106', '104');
    await save({});
    await play('103');
  });
  assert.deepEqual(await fires(), []);
});

test('a crossing during the cooldown stays silent when it is caught up after it', async (t) => {
  const { save, play, unattended, wait, fires } = await startDesk(t);
  await save({});
  await play('106', '104');
  await wait(14 * MINUTE);
  await unattended(async () => {
    await play('106');
    await wait(2 * MINUTE);
  });
  await play('107');
  assert.equal((await fires()).length, 1);
});

test('an edited rule whose cooldown ended during an outage fires if it still holds', async (t) => {
  const { save, play, unattended, wait, fires } = await startDesk(t);
  const rule = await save({});
  await play('107');
  await save({ ...rule, threshold: '106' });
  await unattended(() => wait(HOUR));
  await wait(SECOND);
  assert.equal((await fires()).length, 2);
});

test('a fire whose commit fails is committed once when the database is back', async (t) => {
  const { server, save, play, wait, fires } = await startDesk(t, { logLevel: 'silent' });
  const lags = [];
  server.alerts.onFired((lag) => lags.push(lag));
  await save({});
  await whileFiresCannotBeStored(server, async () => {
    await play(['106', '104']);
    assert.equal(server.alerts.backlog(), 1);
  });
  await wait(SECOND);
  assert.equal((await fires()).length, 1);
  assert.deepEqual([lags, server.alerts.backlog()], [[3 * SECOND], 0]);
});

test('a fire that was never committed is found again after a restart', async (t) => {
  const { server, save, play, fires } = await startDesk(t, { logLevel: 'silent' });
  await save({});
  await whileFiresCannotBeStored(server, async () => {
    await play(['106', '104'], '103');
    await server.clock.advance(MINUTE);
    await server.duties.stop();
  });
  await server.restart();
  assert.equal((await fires()).length, 1);
});

test('a crossing just before an edit is not lost to it', async (t) => {
  const { server, save, play, wait, titles } = await startDesk(t, { logLevel: 'silent' });
  const rule = await save({});
  await whileFiresCannotBeStored(server, async () => {
    await play(['106', '104']);
    await save({ ...rule, threshold: '110' });
  });
  await wait(SECOND);
  assert.deepEqual(await titles(), ['AAA above 105.00']);
});

test('two engines that overlap in a takeover fire a rule once', async (t) => {
  const { server, save, tick, fires } = await startDesk(t);
  await save({});
  const deps = { ...server, record: createRecorder(server, server), reportLag() {} };
  const second = await startEngine(server, deps);
  tick('106');
  await second.stop();
  assert.equal((await fires()).length, 1);
});

test('a story that arrives while no server runs the engine fires once', async (t) => {
  const { server, save, publish, unattended, wait, titles } = await startDesk(t);
  await save({ kind: 'news', keywords: ['oil'] });
  await unattended(() => publish('Oil climbs'));
  await server.restart();
  await wait(15 * MINUTE);
  assert.deepEqual(await titles(), ['Oil climbs']);
});
