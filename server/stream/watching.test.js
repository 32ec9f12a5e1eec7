import assert from 'node:assert/strict';
import { Writable } from 'node:stream';
import { test } from 'node:test';
import { createFanout } from './fanout.js';
import { createWatching } from './watching.js';

test('a slow client costs no more memory, and catches up on the latest values', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const rics = Array.from({ length: 500 }, (_, n) => `S${n}`);
  let last = 0;
  let notify;
  const book = {
    quote: (ric) => ({ ric, last: String(last) }),
    onChange: (listener) => (notify = listener),
  };
  const written = [];
  const socket = new Writable({
    write(chunk, _encoding, done) {
      written.push(chunk.toString());
      done();
    },
  });
  const watching = createWatching({ readyState: 1, OPEN: 1 }, socket);
  watching.moveTo(createFanout(book));
  watching.watch(rics);

  socket.cork();
  for (let window = 0; window < 300; window += 1) {
    last += 1;
    for (const ric of rics) notify(ric);
    t.mock.timers.tick(100);
  }
  assert.ok(socket.writableLength < 80 * 1024);

  socket.uncork();
  await new Promise(setImmediate);
  const snapshot = JSON.parse(written.at(-1).slice(written.at(-1).indexOf('{"type"')));
  assert.deepEqual(snapshot.quotes, rics.map(book.quote));
});
