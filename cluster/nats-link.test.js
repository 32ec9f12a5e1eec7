import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../server/platform/log.js';
import { openNatsLink } from '../server/platform/nats-link.js';
import { eventually } from './pair.js';
import { startNats } from './services.js';

async function openLinks(t) {
  const nats = await startNats();
  t.after(() => nats.stop());
  const errors = [];
  const log = createLog('error', { write: (line) => errors.push(JSON.parse(line).msg) });

  async function join({ subject = 'fmd.test', ...options } = {}) {
    const link = await openNatsLink(nats.url, subject, log, options);
    const heard = [];
    link.receive((message) => heard.push(message));
    t.after(link.close);
    const hears = (expected) => eventually(() => assert.deepEqual(heard, expected));
    return { ...link, heard, hears };
  }
  return { nats, join, errors };
}

test('messages of any size arrive once and in order, across a restart of NATS', async (t) => {
  const { nats, join, errors } = await openLinks(t);
  const [sender, receiver] = [await join(), await join()];
  const stranger = await join({ subject: 'fmd.staging' });
  const messages = ['before', '円'.repeat(1_000_000), 'during', 'after'];
  sender.send(messages[0]);
  await receiver.hears(['before']);
  await nats.stop('SIGKILL');
  messages.slice(1, 3).forEach(sender.send);
  await nats.start();
  sender.send(messages[3]);

  await receiver.hears(messages);
  assert.deepEqual([sender.heard, stranger.heard, errors], [[], [], []]);
});

test('a server that starts gets what was sent while it read the database', async (t) => {
  const { join } = await openLinks(t);
  const sender = await join();
  const sending = setInterval(sender.send, 100, 'later');
  t.after(() => clearInterval(sending));
  sender.send('first');
  const receiver = await join();
  await eventually(() => assert.deepEqual(receiver.heard.slice(0, 2), ['first', 'later']));
});

test('an outage longer than the backlog is reported, and the rest arrives', async (t) => {
  const { nats, join, errors } = await openLinks(t);
  const [sender, receiver] = [await join({ keptBytes: 1000 }), await join()];
  sender.send('before');
  await receiver.hears(['before']);
  await nats.stop('SIGKILL');
  ['x'.repeat(2000), 'kept'].forEach(sender.send);
  await nats.start();

  await receiver.hears(['before', 'kept']);
  assert.match(errors.join(), /were missed/);
});

test('a wrong NATS address gets a message without its password', async () => {
  const open = (url) => openNatsLink(url, 'fmd.test', createLog('silent'));
  await assert.rejects(open('bus:4222'), /NATS_URL must be/);
  const nats = await startNats();
  await nats.stop();
  const error = await open(nats.url.replace('//', '//fmd:secret@')).catch((failure) => failure);
  assert.match(error.message, /^NATS at 127.0.0.1:\d+ cannot be used/);
  assert.doesNotMatch(error.message, /secret/);
});
