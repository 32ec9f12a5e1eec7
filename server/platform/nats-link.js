import { randomUUID } from 'node:crypto';
import { SECOND } from '@fmd/core/time.js';
import { connect } from '@nats-io/transport-node';

const KEPT_CHARACTERS = 32 * 2 ** 20;
const PART_CHARACTERS = 100_000;
const RESEND_WAIT_MS = 2 * SECOND;

/** The newest packets that a server has sent, numbered from 1. */
function createBacklog() {
  const packets = new Map();
  let size = 0;
  const backlog = {
    oldest: 1,
    newest: 0,
    get: (seq) => packets.get(seq),
    add(text) {
      packets.set(++backlog.newest, text);
      for (size += text.length; size > KEPT_CHARACTERS; packets.delete(backlog.oldest++)) {
        size -= packets.get(backlog.oldest).length;
      }
    },
  };
  return backlog;
}

/**
 * Joins the buses of several servers. NATS drops what is sent while it is down, and a lost tick
 * would leave a wrong price on a quiet symbol. So packets are numbered, and a server that sees a
 * gap, or has just started, asks their sender for them again.
 */
export async function openNatsLink(url, SUBJECT, log) {
  const origin = randomUUID();
  const backlog = createBacklog();
  const peers = new Map();
  const { host, username, password } = new URL(url);
  const credentials = password
    ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
    : username && { token: decodeURIComponent(username) };
  const nats = await connect({
    servers: host,
    ...credentials,
    noEcho: true,
    maxReconnectAttempts: -1,
    reconnectTimeWait: 250,
    pingInterval: 5 * SECOND,
  });
  let connected = true;
  (async () => {
    for await (const { type } of nats.status()) {
      if (type !== 'disconnect' && type !== 'reconnect') continue;
      connected = type === 'reconnect';
      log.warn({ connected }, 'The link to NATS changed');
    }
  })();

  function post(subject, text) {
    if (connected && !nats.isClosed()) nats.publish(subject, text);
  }
  const listen = (subject, handle) =>
    nats.subscribe(subject, {
      callback(error, message) {
        try {
          if (error) throw error;
          handle(message.json());
        } catch (failure) {
          log.error({ err: failure }, 'A message from another server was lost');
        }
      },
    });

  // The beat reveals a gap at the end, which no later packet would.
  const beat = () => JSON.stringify({ origin, seq: backlog.newest + 1, oldest: backlog.oldest });
  const beating = setInterval(() => post(SUBJECT, beat()), SECOND);

  listen(`${SUBJECT}.resend.${origin}`, ({ from, to }) => {
    post(`${SUBJECT}.${to}`, beat());
    for (let seq = Math.max(from, backlog.oldest); seq <= backlog.newest; seq += 1) {
      post(`${SUBJECT}.${to}`, backlog.get(seq));
    }
  });

  function take(packet, handler) {
    if (!peers.has(packet.origin)) peers.set(packet.origin, { next: 1, askAt: 0, text: null });
    const peer = peers.get(packet.origin);
    if (packet.oldest > peer.next) {
      if (peer.next > 1) log.error('Ticks from another server were missed. Resend the quotes.');
      Object.assign(peer, { next: packet.oldest, text: null });
    }
    if (packet.seq > peer.next && performance.now() >= peer.askAt) {
      peer.askAt = performance.now() + RESEND_WAIT_MS;
      post(`${SUBJECT}.resend.${packet.origin}`, JSON.stringify({ from: peer.next, to: origin }));
    }
    if (packet.seq !== peer.next || !packet.part) return;
    peer.next += 1;
    if (packet.first) peer.text = '';
    if (peer.text === null) return;
    peer.text += packet.part;
    if (packet.last) handler(...JSON.parse(peer.text));
  }

  return {
    isConnected: () => connected && !nats.isClosed(),
    /** A large message goes in parts, as NATS takes at most 1 MB at a time. */
    send(topic, message) {
      const text = JSON.stringify([topic, message]);
      for (let start = 0; start < text.length; start += PART_CHARACTERS) {
        const end = start + PART_CHARACTERS;
        const place = { seq: backlog.newest + 1, first: start === 0, last: end >= text.length };
        const packet = JSON.stringify({ origin, ...place, part: text.slice(start, end) });
        backlog.add(packet);
        post(SUBJECT, packet);
      }
    },
    receive(handler) {
      for (const subject of [SUBJECT, `${SUBJECT}.${origin}`]) {
        listen(subject, (packet) => take(packet, handler));
      }
    },
    close() {
      clearInterval(beating);
      return nats.close();
    },
  };
}
