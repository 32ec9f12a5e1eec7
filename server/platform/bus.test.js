import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';
import { createBus } from './bus.js';

const announce = ({ store }, ...numbers) =>
  store.write(async (_trx, record) => {
    for (const number of numbers) await record('counted', { number });
  });

function hear(bus, topic = 'counted', heard = []) {
  bus.subscribe(topic, ({ number }) => void heard.push(number));
  return heard;
}

test('committed events arrive once and in order, and others never', async (t) => {
  const server = await startServer(t);
  const heard = hear(server.bus);
  const numbers = Array.from({ length: 600 }, (_, n) => n);
  const failing = server.store.write(async (_trx, record) => {
    await record('counted', { number: -1 });
    throw new Error('Rolled back');
  });
  await assert.rejects(failing);
  await announce(server, ...numbers);
  await server.bus.settle();
  assert.deepEqual(heard, numbers);
});

test('a handler that fails gets the event again, and a broken one holds up nobody', async (t) => {
  const server = await startServer(t, { logLevel: 'silent' });
  const steady = hear(server.bus);
  const shaky = [];
  let failures = 1;
  server.bus.subscribe('counted', async ({ number }) => {
    if (failures-- > 0) throw new Error('Connection terminated');
    shaky.push(number);
  });
  server.bus.subscribe('counted', () => Promise.reject(new Error('Broken')));
  await announce(server, 1, 2);
  await server.bus.settle();
  assert.deepEqual({ steady, shaky }, { steady: [1, 2], shaky: [1, 2] });
});

/** Another server's bus on the same store, which reads events only when its link makes it. */
async function distantBus(t, { store, log }) {
  const link = { receive: (handler) => (link.arrive = handler), stopReceiving() {} };
  const unaware = { ...store, onAnnounced: () => () => {} };
  const bus = await createBus({ store: unaware, log, link, clock: { every: () => () => {} } });
  bus.start();
  t.after(bus.stop);
  return { bus, link };
}

test('a tick from another server waits for the event that it follows', async (t) => {
  const server = await startServer(t);
  const { bus, link } = await distantBus(t, server);
  const heard = hear(bus, 'ticks', hear(bus));
  await announce(server, 1);
  const { seq } = await server.store.db
    .selectFrom('events')
    .select('seq')
    .where('topic', '=', 'counted')
    .executeTakeFirst();
  await Promise.all([
    link.arrive({ topic: 'ticks', message: { number: 2 }, after: seq }),
    link.arrive({ topic: 'ticks', message: { number: 3 }, after: 0 }),
  ]);
  assert.deepEqual(heard, [1, 2, 3]);
});

test('a server learns that it was away for longer than events are kept', async (t) => {
  const server = await startServer(t);
  const { bus } = await distantBus(t, server);
  await announce(server, 1, 2);
  await server.bus.settle();
  for (const time of ['15:31', '16:02']) await server.clock.jumpTo(`2027-01-06T${time}Z`);
  await announce(server, 3);
  await Promise.all([bus.settle(), server.bus.settle()]);

  const isOutrun = ({ outrun }) =>
    Promise.race([outrun.then(() => true), Promise.resolve().then(() => false)]);
  assert.deepEqual([await isOutrun(bus), await isOutrun(server.bus)], [true, false]);
});
