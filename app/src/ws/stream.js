import { CLOSE, HEARTBEAT_MS } from '@fmd/core/stream/wire.js';
import { SECOND } from '@fmd/core/time.js';
import { create } from 'zustand';
import { accessToken, refreshTokens } from '../api/tokens';
import { SERVER_URL } from '../services/server';

// Two missed heartbeats: a socket can die with no close event.
const SILENCE = 2 * HEARTBEAT_MS + SECOND;
const MAX_BACK_OFF = 15 * SECOND;

export const useConnection = create(() => ({ connected: false }));

const handlers = new Map();
let socket = null;
let wanted = false;
let failures = 0;
let heardAt = 0;
let quickestTrip = Infinity;
let timer;

function emit(type, message) {
  for (const handler of handlers.get(type) ?? []) handler(message);
}

function drop() {
  clearTimeout(timer);
  const old = socket;
  socket = null;
  old?.close();
  if (!useConnection.getState().connected) return;
  useConnection.setState({ connected: false });
  emit('closed');
}

function retry() {
  drop();
  if (!wanted) return;
  const wait = Math.min(MAX_BACK_OFF, 500 * 2 ** failures++);
  timer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
}

// By the wall clock, which unlike a timer runs on while the device sleeps.
const isSilent = () => Math.abs(Date.now() - heardAt) > SILENCE;

function watchSilence() {
  if (isSilent()) retry();
  else timer = setTimeout(watchSilence, SECOND);
}

/** On a choked link messages keep coming, ever later. The two clocks' own gap cancels out. */
function isBehind({ serverTime }) {
  if (!serverTime) return false;
  const trip = Date.now() - Date.parse(serverTime);
  quickestTrip = Math.min(quickestTrip, trip);
  return trip - quickestTrip > SILENCE;
}

function receive(message) {
  // What waited out a sleep or a queue is not live.
  if (isSilent() || isBehind(message)) return retry();
  heardAt = Date.now();
  if (message.type === 'ready') {
    failures = 0;
    useConnection.setState({ connected: true });
  }
  emit(Array.isArray(message) ? 'frame' : message.type, message);
}

function connect() {
  drop();
  const own = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/stream`);
  const whileCurrent = (handler) => (event) => socket === own && handler(event);
  socket = own;
  heardAt = Date.now();
  quickestTrip = Infinity;
  watchSilence();

  own.onopen = whileCurrent(() =>
    accessToken().then(
      whileCurrent((token) => own.send(JSON.stringify({ type: 'auth', token }))),
      whileCurrent(retry),
    ),
  );
  own.onmessage = whileCurrent((event) => receive(JSON.parse(event.data)));
  own.onclose = whileCurrent(({ code }) => {
    retry();
    if (code === CLOSE.subscription) emit('no_access');
    // A refusal ends the session through the token's own events; other failures are retried.
    if (code === CLOSE.token) refreshTokens().catch(() => {});
  });
}

/** The app's one socket. Besides the server's message types it emits 'frame' and 'closed'. */
export const stream = {
  /** Connects, unless a socket that has spoken lately is open. */
  open() {
    wanted = true;
    if (!socket || isSilent()) connect();
  },
  close() {
    wanted = false;
    drop();
  },
  /** Dropped while disconnected: send again on 'ready'. */
  send(message) {
    if (useConnection.getState().connected) socket.send(JSON.stringify(message));
  },
  on(type, handler) {
    if (!handlers.has(type)) handlers.set(type, new Set());
    handlers.get(type).add(handler);
    return () => void handlers.get(type).delete(handler);
  },
};
