import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@fmd/core/time.js';
import { inChunks } from '../market/batch.js';
import { startAlertDesk } from '../testing/alerts.js';
import { createRecorder } from './fires.js';
import { KEPT_PER_USER } from './history.js';

async function addFires({ server, user: { user } }, count) {
  const record = createRecorder(server, server);
  const fires = Array.from({ length: count }, (_, index) => ({
    user,
    ruleId: null,
    channels: [],
    firedAt: server.clock.now(),
    payload: { title: `${index + 1}` },
  }));
  for (const some of inChunks(fires)) {
    await server.store.write((trx, announce) => record(trx, announce, some));
  }
}

test('history comes in pages, newest first', async (t) => {
  const desk = await startAlertDesk(t);
  await addFires(desk, 60);
  const first = (await desk.user.get('/alerts/fires')).body;
  const second = (await desk.user.get(`/alerts/fires?before=${first.fires.at(-1).seq}`)).body;
  const titles = [...first.fires, ...second.fires].map(({ payload }) => Number(payload.title));
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
  assert.deepEqual(
    titles,
    Array.from({ length: 60 }, (_, index) => 60 - index),
  );
});

test("history keeps a user's newest fires, for 90 days", async (t) => {
  const desk = await startAlertDesk(t);
  const unread = async () => (await desk.user.get('/alerts/status')).body.unread;
  await addFires(desk, KEPT_PER_USER + 10);
  await desk.wait(HOUR);
  assert.equal(await unread(), KEPT_PER_USER);
  assert.equal((await desk.titles()).at(-1), `${KEPT_PER_USER + 10}`);
  await desk.wait(90 * DAY);
  assert.equal(await unread(), 0);
});
