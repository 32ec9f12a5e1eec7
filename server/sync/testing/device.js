import { randomUUID } from 'node:crypto';
import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import {
  createRecordActions,
  createSetSetting,
  createWatchlistActions,
} from '@fmd/core/sync/actions.js';
import { createSyncEngine } from '@fmd/core/sync/engine.js';
import { USER_SETTINGS, WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { memoryStorage } from '@fmd/core/sync/testing/storage.js';

export const KINDS = [WATCHLISTS, USER_SETTINGS, ALERT_RULES];

/** Makes an engine's request with a test client, and fails as the app's HTTP client does. */
export async function callServer(client, { method, url, body, key }) {
  const reply = await client[method](url, body, key && { 'idempotency-key': key });
  if (reply.status < 300) return reply.body;
  throw Object.assign(new Error(reply.body.message), {
    status: reply.status,
    reason: reply.body.reason,
    details: reply.body,
  });
}

/** The app's own engine and actions, on storage in memory. */
export async function openDevice(transport, options = {}) {
  const { storage = memoryStorage(), newId = randomUUID, now = Date.now, ...rest } = options;
  const engine = createSyncEngine({
    kinds: KINDS,
    owner: 'user',
    storage,
    transport,
    now,
    newId,
    ...rest,
  });
  await engine.load();
  return {
    ...engine,
    ...createWatchlistActions(engine.edit, newId),
    rules: createRecordActions(engine.edit, newId, ALERT_RULES),
    setSetting: createSetSetting(engine.edit),
    storage,
    lists: () => engine.state().records.watchlists.filter((list) => !list.deletedAt),
    reports: () => engine.state().dropped.map(({ message }) => message),
  };
}
