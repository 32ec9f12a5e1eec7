import { MINUTE } from '@fmd/core/time.js';
import { format } from 'date-fns';
import { api } from '../api/client';
import { loadTokens } from '../api/tokens';
import { onSessionEnd, useSession } from '../store/session';
import { notifier } from './notifier';
import { storage } from './storage';
import { tabs } from './tabs';

const SHOWN_APART = 5;
const IDS_KEPT = 100;

let messageHandler = null;
let openHandler = null;
let waitingTap = null;

/** Gives `run(work)`, whose runs take turns with each other and with those of other tabs. */
function takingTurns(name) {
  let last = Promise.resolve();
  return (work) => {
    const run = () => tabs.exclusively(name, work);
    last = last.then(run, run);
    return last;
  };
}

/** The latest ids of something done on this device. Storage that fails must not stop an alert. */
function recentIds(key) {
  const read = () =>
    storage
      .read([key])
      .then(([text]) => JSON.parse(text ?? '[]'))
      .catch(() => []);
  return {
    has: async (id) => (await read()).includes(id),
    add: async (id) =>
      storage.write(key, JSON.stringify([...(await read()), id].slice(-IDS_KEPT))).catch(() => {}),
  };
}

const collecting = takingTurns('fmd/collecting-alerts');
const tapping = takingTurns('fmd/opening-alerts');
const shownIds = recentIds('fmd/shown-alerts');
const openedIds = recentIds('fmd/opened-alerts');

/** After a long absence the older fires become one notification, which opens History. */
function condense(fires) {
  if (fires.length <= SHOWN_APART) return fires;
  const older = fires.slice(0, 1 - SHOWN_APART);
  const { id, firedAt } = older.at(-1);
  const body = older.map(({ payload }) => payload.title).join('\n');
  const summary = { id, firedAt, payload: { title: `${older.length} earlier alerts`, body } };
  return [summary, ...fires.slice(older.length)];
}

/** Gives whether the system showed it. */
async function notify({ id, seq, firedAt, payload }, owner) {
  if ((await notifier.permission()) !== 'granted') return false;
  const { title, ric, storyId, items } = payload;
  const at = Date.parse(firedAt);
  const late = Date.now() - at > MINUTE;
  const body = late ? `Fired ${format(at, 'd MMM HH:mm')}. ${payload.body}` : payload.body;
  // A digest opens History, where each of its lines can be followed.
  const target = JSON.stringify({ id, seq, owner, payload: items ? {} : { ric, storyId } });
  return notifier.show({ id, title, body, at, target }).then(
    () => true,
    () => false,
  );
}

/** A fire is remembered before it is confirmed, so that a lost confirmation shows nothing twice. */
async function showOnce(fire, owner) {
  if (await shownIds.has(fire.id)) return true;
  const shown = await notify(fire, owner);
  if (shown) await shownIds.add(fire.id);
  messageHandler?.(fire, shown);
  return shown;
}

async function showWaiting() {
  for (let more = true; more;) {
    const { fires, owner, hasMore } = await api.get('/devices/current/fires');
    for (const fire of condense(fires)) {
      const { seq } = fires.find(({ id }) => id === fire.id);
      await api.post('/devices/current/delivered', { seq, shown: await showOnce(fire, owner) });
    }
    more = hasMore;
  }
}

function offerTap() {
  const tap = waitingTap;
  if (!tap || !openHandler) return;
  waitingTap = null;
  if (tap.owner === useSession.getState().user?.id) openHandler(tap);
}

/** The system may report one tap twice, or again at the next launch, so opened ids are stored. */
async function acceptTap(target) {
  const tap = JSON.parse(target);
  if (await openedIds.has(tap.id)) return;
  await openedIds.add(tap.id);
  waitingTap = tap;
  offerTap();
}

/** Delivers alerts from the app's own server as system notifications. */
export const PushGateway = {
  async register(device) {
    await api.post('/devices', device);
    // The system can forbid background work; alerts then arrive when the app opens.
    await notifier.startChecks().catch(() => {});
  },

  /** Shows the fires that this device has not had. */
  collect: () => collecting(showWaiting),

  /** `handler(fire, shown)`, where `shown` says whether it became a notification. */
  onMessage(handler) {
    messageHandler = handler;
    return () => void (messageHandler = null);
  },

  /** A tap from a cold start, or from before sign-in, waits for this. */
  onOpen(handler) {
    openHandler = handler;
    offerTap();
    return () => void (openHandler = null);
  },
};

notifier.listen({
  onTap: (target) => tapping(() => acceptTap(target)),
  async onCheck() {
    if (useSession.getState().status === 'restoring') await loadTokens();
    await PushGateway.collect();
  },
});

onSessionEnd(() => notifier.stopChecks());
