import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@fmd/core/time.js';
import { startMailServer } from '../testing/mail.js';
import { startServer } from '../testing/server.js';

async function send(server, fields) {
  const mail = { to: 'analyst@example.com', subject: 'Hello', text: 'Body', ...fields };
  await server.store.write((trx, announce) => server.mail.queue(trx, announce, mail));
  await server.mail.flush();
}
const outbox = (server) => server.store.db.selectFrom('outbox').selectAll().executeTakeFirst();

test('a refused mail is retried across a restart and arrives once', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url, durable: true });
  smtp.refuse(451, 451);
  await send(server);
  assert.equal((await outbox(server)).status, 'retrying');
  await server.restart();
  await server.clock.advance(MINUTE);
  assert.equal(smtp.received.length, 1);
  const { status, attempts, content } = await outbox(server);
  assert.deepEqual({ status, attempts, content }, { status: 'sent', attempts: 3, content: null });
});

test('a mail to an unknown recipient is given up', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  smtp.refuse(550);
  await send(server);
  assert.equal((await outbox(server)).status, 'failed');
});

test('a refused login or relay is retried, also when it is told at the recipient', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  smtp.refuse([530, 'Authentication required'], [554, '5.7.1 Relay access denied']);
  await send(server);
  await server.clock.advance(MINUTE);
  assert.deepEqual([smtp.received.length, (await outbox(server)).status], [1, 'sent']);
});

test('a line break in a subject adds no header', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  await send(server, { subject: 'Up\r\nX-Added: yes' });
  assert.equal((await smtp.next()).headers.has('x-added'), false);
});

test('with no mail server, a mail is refused rather than dropped', async (t) => {
  await assert.rejects(send(await startServer(t)), { reason: 'mail_unavailable' });
});

test('a sent mail is not sent again while its outcome cannot be stored', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url, logLevel: 'silent' });
  const rename = (from, to) =>
    server.store.write((trx) => trx.schema.alterTable(from).renameTo(to).execute());
  smtp.beforeAccepting(() => rename('outbox', 'away'));
  await send(server);
  await server.clock.advance(2 * MINUTE);
  await rename('away', 'outbox');
  await server.clock.advance(MINUTE);
  assert.deepEqual([smtp.received.length, (await outbox(server)).status], [1, 'sent']);
});

test('a sign-in code goes ahead of waiting alerts', async (t) => {
  const smtp = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: smtp.url });
  await server.store.write(async (trx, announce) => {
    const queue = (fields) =>
      server.mail.queue(trx, announce, { to: 'analyst@example.com', text: 'Body', ...fields });
    for (let count = 0; count < 12; count++) await queue({ subject: 'Alert' });
    await queue({ subject: 'Code', expiresAt: server.clock.now() + MINUTE });
  });
  await server.mail.flush();
  assert.equal(smtp.received.length, 13);
  assert.ok(smtp.received.slice(0, 5).some(({ subject }) => subject === 'Code'));
});
