import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { MESSAGES, Refusal } from '@fmd/core/errors.js';
import { createSyncEngine } from '@fmd/core/sync/engine.js';
import { USER_SETTINGS, WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { api } from '../api/client';
import { announce } from '../services/screenReader';
import { tabs } from '../services/tabs';
import { engineStorage, wipeAllCaches, wipeCaches, wipeEverything } from './deviceData';
import { closePreferences, openPreferences } from './preferences';
import { keepQueries } from './queryCache';
import { onSessionEnd, useSession } from './session';
import { showToast } from './toasts';

const KINDS = [WATCHLISTS, USER_SETTINGS, ALERT_RULES];

const CLOSED = { records: {}, unsent: 0, dropped: [], loaded: false, error: null };

export const useSync = create(() => CLOSED);

let current = null;

function transport({ method, url, body, key }) {
  const options = key && { headers: { 'Idempotency-Key': key } };
  return body ? api[method](url, body, options) : api[method](url, options);
}

/** Keeps each part of the state that is unchanged, so that screens redraw only on change. */
function show(state) {
  const shown = useSync.getState();
  const reported = new Set(shown.dropped.map(({ key }) => key));
  for (const { key, message } of state.dropped) if (!reported.has(key)) announce(message);
  useSync.setState(replaceEqualDeep(shown, state));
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
  // The first rows wait for the chosen list and its prices, and so are drawn only once.
  let ready = false;
  const engine = createSyncEngine({
    kinds: KINDS,
    owner,
    storage: engineStorage(owner),
    transport,
    now: Date.now,
    newId: randomUUID,
    exclusive: (work) => tabs.exclusively(`fmd/${owner}/sending`, work),
    onChange: (state) => ready && show(state),
    onConflict: () => showToast(MESSAGES.conflict),
  });
  const queries = keepQueries(owner);
  current = { engine, queries };
  tabs.tell({ type: 'signed_in', owner });
  await Promise.allSettled([openPreferences(owner), queries.restored, engine.load()]);
  if (current?.engine !== engine) return;
  ready = true;
  show(engine.state());
  await engine.sync();
}

export async function edit(kind, id, draft) {
  if (!current) throw new Refusal(401, 'signed_out', 'Sign in to make changes.');
  return current.engine.edit(kind, id, draft);
}

export const syncNow = async () => current?.engine.sync();
export const receiveRecord = ({ kind, record }) => current?.engine.receive(kind, record);
export const dismissDropped = (reports) =>
  Promise.allSettled(reports.map(({ key }) => current?.engine.dismiss(key)));

onSessionEnd(async ({ reason, user }) => {
  if (reason === 'signed_out') tabs.tell({ type: 'signed_out', owner: user.id });
  await closeSync();
  await (reason === 'signed_out' ? wipeEverything : wipeCaches)(user.id);
});

// A start without access finishes a wipe that a kill, or another tab's last write, left incomplete.
useSession.subscribe(({ status }, before) => {
  const shutOut = status === 'signed_out' || status === 'no_access';
  if (before.status === 'restoring' && shutOut) wipeAllCaches().catch(() => {});
});

// Tabs share one session. One whose user is no longer the browser's starts again from storage.
tabs.listen(async ({ type, owner }) => {
  const shown = useSession.getState().user?.id;
  if (type === 'edits' && owner === shown) await current?.engine.load();
  const left = type === 'signed_out' && owner === shown;
  const replaced = type === 'signed_in' && shown && owner !== shown;
  if (!left && !replaced) return;
  await closeSync();
  tabs.reload();
});
