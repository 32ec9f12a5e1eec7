import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test } from 'node:test';
import WebSocket, { WebSocketServer } from 'ws';
import { Outlet, toBytes } from './outlet.js';

test('a client reads frames of each header size, in any script', async (t) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const received = on(client, 'message');
  const [ws, { socket }] = await once(server, 'connection');
  t.after(() => {
    client.terminate();
    server.close();
  });
  const outlet = new Outlet(ws, socket, () => {});
  const next = async () => JSON.parse((await received.next()).value[0]);

  const rows = [['Nestlé'], null, ['トヨタ📈', 1]];
  outlet.sendRows(rows.map((row) => ({ row: row && toBytes(row) })));
  assert.deepEqual(await next(), rows.filter(Boolean));
  for (const bytes of [125, 126, 65_535, 65_536, 300_000]) {
    const text = 'é'.padEnd(bytes - '""'.length - 1, 'x');
    outlet.send(toBytes(text));
    assert.equal(await next(), text);
  }
});
