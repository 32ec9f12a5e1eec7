import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';

const nextPrice = ({ market }) => new Promise((resolve) => market.live.onPrice(resolve));

test('the example feed streams prices, also after the server restarts', async (t) => {
  const server = await startServer(t, { clock: null, durable: true });
  const user = await server.signIn();
  const url = await server.listen();
  const feed = fork(new URL('../../examples/feed.js', import.meta.url), [url], {
    env: { FMD_FEED_KEY: (await server.feed()).key },
    silent: true,
  });
  t.after(() => feed.kill());
  const ended = new Promise((resolve) => feed.once('exit', resolve));
  const priced = () => Promise.race([nextPrice(server), ended]);
  const quote = async () => (await user.get('/quotes?rics=EXAMPLE')).body.quotes[0];

  await priced();
  const first = await quote();
  assert.match(first.last, /^100\.\d\d$/);

  await server.restart();
  const restored = await quote();
  await server.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  await priced();
  assert.ok((await quote()).asOf > restored.asOf);
});
