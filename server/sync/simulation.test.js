import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './testing/simulation.js';

const seeds = Number(process.env.FMD_SYNC_SEEDS ?? 200);
const first = Number(process.env.FMD_SYNC_FIRST_SEED ?? 0);

test(`three devices on a bad network lose no edit, over ${seeds} seeds`, async (t) => {
  const totals = await simulate(t, { first, seeds });
  t.diagnostic(JSON.stringify(totals));
  assert.ok(totals.applied > 0);
});

test('the simulation fails without the idempotency key', async (t) => {
  const tamper = (request, send) => send({ ...request, key: undefined });
  await assert.rejects(simulate(t, { seeds: 200, tamper }), /applied twice|reported as dropped/);
});

test('the simulation fails without the replay after a conflict', async (t) => {
  const tamper = (request, send) =>
    send(request).catch((error) => {
      throw error.status === 409 ? Object.assign(error, { status: 400 }) : error;
    });
  await assert.rejects(simulate(t, { seeds: 200, tamper }), /clashed with nothing/);
});
