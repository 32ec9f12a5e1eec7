import { MINUTE } from '@fmd/core/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'date-fns';
import { api } from '../api/client';
import { loadTokens } from '../api/tokens';
import { onSessionEnd, useSession } from '../store/session';
import { notifier } from './notifier';

const OPENED = 'fmd/opened-alerts';
const OPENED_KEPT = 20;

let messageHandler = null;
let openHandler = null;
let waitingTap = null;
let collecting = Promise.resolve();
let tapping = Promise.resolve();

/** Gives whether the system showed it. */
async function notify({ id, seq, firedAt, payload }, owner) {
  if ((await notifier.permission()) !== 'granted') return false;
  const { title, ric, storyId } = payload;
  const at = Date.parse(firedAt);
  const late = Date.now() - at > MINUTE;
  const body = late ? `Fired ${format(at, 'd MMM HH:mm')}. ${payload.body}` : payload.body;
  const data = { id, seq, owner, payload: { ric, storyId } };
  return notifier.show({ id, title, body, at, data }).then(
    () => true,
    () => false,
  );
}

async function showWaiting() {
  let page;
  do {
    page = await api.get('/devices/current/fires');
    for (const fire of page.fires) {
      const shown = await notify(fire, page.owner);
      messageHandler?.(fire, shown);
      await api.post('/devices/current/delivered', { seq: fire.seq, shown });
    }
  } while (page.hasMore);
}

function offerTap() {
  const tap = waitingTap;
  if (!tap || !openHandler) return;
  waitingTap = null;
  if (tap.owner === useSession.getState().user?.id) openHandler(tap);
}

/** The system may report one tap twice, or again at the next launch, so opened ids are stored. */
async function acceptTap(tap) {
  const opened = JSON.parse(await AsyncStorage.getItem(OPENED)) ?? [];
  if (opened.includes(tap.id)) return;
  waitingTap = tap;
  offerTap();
  await AsyncStorage.setItem(OPENED, JSON.stringify([...opened, tap.id].slice(-OPENED_KEPT)));
}

/** Delivers alerts from the app's own server as system notifications. */
export const PushGateway = {
  async register(device) {
    await api.post('/devices', device);
    // The system can forbid background work; alerts then arrive when the app opens.
    await notifier.startChecks().catch(() => {});
  },

  /** Shows the fires that this device has not had. Runs never overlap, so each shows once. */
  collect() {
    collecting = collecting.then(showWaiting, showWaiting);
    return collecting;
  },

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
  onTap(tap) {
    const accept = () => acceptTap(tap);
    tapping = tapping.then(accept, accept);
    return tapping;
  },
  async onCheck() {
    if (useSession.getState().status === 'restoring') await loadTokens();
    await PushGateway.collect();
  },
});

onSessionEnd(() => notifier.stopChecks());
