import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { MESSAGES, Refusal } from '@fmd/core/errors.js';
import { createSyncEngine } from '@fmd/core/sync/engine.js';
import { USER_SETTINGS, WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { openShelf } from '@fmd/core/sync/shelf.js';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { api } from '../api/client';
import { exclusively, storage } from '../services/storage';
import { closePreferences, openPreferences } from './preferences';
import { keepQueries } from './queryCache';
import { onSessionEnd } from './session';
import { showToast } from './toasts';

const KINDS = [WATCHLISTS, USER_SETTINGS, ALERT_RULES];

const WIPED = {
  signed_out: ['edits', 'records', 'queries', 'preferences'],
  no_access: ['records', 'queries'],
  expired: ['queries'],
};

const CLOSED = { records: {}, unsent: 0, dropped: [], loaded: false, error: null };

export const useSync = create(() => CLOSED);

let current = null;

function transport({ method, url, body, key }) {
  const options = key && { headers: { 'Idempotency-Key': key } };
  return body ? api[method](url, body, options) : api[method](url, options);
}

/** Keeps each kind's array while its records are the same, so that screens redraw only on change. */
function show(state) {
  const shown = useSync.getState().records;
  const steady = ([kind, records]) => {
    const same =
      shown[kind]?.length === records.length &&
      records.every((record, index) => record === shown[kind][index]);
    return [kind, same ? shown[kind] : records];
  };
  useSync.setState({
    ...state,
    records: Object.fromEntries(Object.entries(state.records).map(steady)),
  });
}

export async function closeSync() {
  const closing = current;
  current = null;
  closing?.queries.stop();
  closePreferences();
  useSync.setState(CLOSED);
  await closing?.engine.close();
}

/** Shows what the device holds for `owner`, then catches up with the server. */
export async function openSync(owner) {
  closeSync();
  const engine = createSyncEngine({
    kinds: KINDS,
    owner,
    storage,
    transport,
    now: Date.now,
    newId: randomUUID,
    exclusive: (work) => exclusively(`fmd/${owner}/sending`, work),
    onChange: show,
    onConflict: () => showToast(MESSAGES.conflict),
  });
  const queries = keepQueries(owner);
  current = { engine, queries };
  await Promise.allSettled([openPreferences(owner), queries.restored]);
  await engine.open().catch(() => {});
  await engine.sync();
}

export async function edit(kind, id, draft) {
  if (!current) throw new Refusal(401, 'signed_out', 'Sign in to make changes.');
  return current.engine.edit(kind, id, draft);
}

export const syncNow = async () => current?.engine.sync();
export const receiveRecord = ({ kind, record }) => current?.engine.receive(kind, record);
export const dismissDropped = (key) => current?.engine.dismiss(key);

onSessionEnd(async ({ reason, user }) => {
  await closeSync();
  for (const sort of WIPED[reason]) await openShelf(storage, user.id, sort).clear();
});
