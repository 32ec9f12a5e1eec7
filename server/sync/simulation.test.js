import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCounts, BATCH, simulateBatch } from './testing/simulation/index.js';

const SEEDS = 200;

test(`through faults and kills no edit or fire is lost or doubled, over ${SEEDS} seeds`, async (t) => {
  const totals = {};
  for (let batch = 0; batch < SEEDS / BATCH; batch++) addCounts(totals, await simulateBatch(batch));
  t.diagnostic(JSON.stringify(totals));
  for (const [outcome, count] of Object.entries(totals)) assert.ok(count > 0, `No ${outcome}`);
});

test('the simulation fails without the idempotency key', async () => {
  const tamper = (request, send) => send({ ...request, key: undefined });
  await assert.rejects(simulateBatch(0, tamper), /applied twice|reported as dropped/);
});

test('the simulation fails without the replay after a conflict', async () => {
  const giveUp = { status: 400, details: { reason: 'invalid' } };
  const tamper = (request, send) =>
    send(request).catch((error) => {
      throw error.status === 409 ? Object.assign(error, giveUp) : error;
    });
  await assert.rejects(simulateBatch(0, tamper), /clashed with nothing/);
});
