import { randomUUID } from 'node:crypto';
import { SECOND } from '@fmd/core/time.js';
import { createBacklog } from './backlog.js';
import { connectNats } from './nats.js';

// Half of what NATS queues for one subscriber by default, so that a resend fits.
const KEPT_BYTES = 32 * 2 ** 20;
// NATS takes at most 1 MB at a time by default.
const PART_BYTES = 512 * 1024;
const RESEND_WAIT_MS = 2 * SECOND;
// What came before a server's start it reads from the database, which is a few seconds behind.
const START_OVERLAP_MS = 10 * SECOND;

const pack = (header, ...body) =>
  Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), ...body]);

function unpack(bytes) {
  const end = bytes.indexOf('\n');
  return { header: JSON.parse(bytes.subarray(0, end)), part: bytes.subarray(end + 1) };
}

/**
 * Joins the buses of several servers. NATS drops what is sent while it is down, and a lost tick
 * would leave a wrong price on a quiet symbol. So packets are numbered, and a server that sees a
 * gap, or has just started, asks their sender for them again.
 *
 * A packet is a line of JSON and a part of a message. One with no part is a beat.
 */
export async function openNatsLink(urls, subject, log, { keptBytes = KEPT_BYTES } = {}) {
  const origin = randomUUID();
  const openedAt = performance.now();
  const backlog = createBacklog(keptBytes);
  const peers = new Map();
  const nats = await connectNats(urls, log);
  let subscriptions = [];

  // The beat reveals a gap at the end, which no later packet would.
  const beat = () => nats.post(subject, pack({ origin, seq: backlog.next }));
  const beating = setInterval(beat, SECOND);

  nats.listen(`${subject}.resend.${origin}`, (bytes) => {
    const { to, from, withinMs } = JSON.parse(bytes);
    const packets = backlog.since(from, withinMs);
    const seq = backlog.next - packets.length;
    for (const packet of [pack({ origin, seq, resumes: true }), ...packets]) {
      nats.post(`${subject}.${to}`, packet);
    }
  });

  function askAgain(sender, peer) {
    const now = performance.now();
    if (now < peer.askAt) return;
    peer.askAt = now + RESEND_WAIT_MS;
    const withinMs = peer.next === 1 ? now - openedAt + START_OVERLAP_MS : undefined;
    const request = { to: origin, from: peer.next, withinMs };
    nats.post(`${subject}.resend.${sender}`, JSON.stringify(request));
  }

  function take({ header, part }, handler) {
    const { origin: sender, seq, resumes, first, last } = header;
    if (!peers.has(sender)) peers.set(sender, { next: 1, askAt: 0, parts: null });
    const peer = peers.get(sender);
    if (resumes && seq > peer.next) {
      if (peer.next > 1) log.error('Ticks from another server were missed. Resend the quotes.');
      Object.assign(peer, { next: seq, parts: null });
    }
    if (seq > peer.next) askAgain(sender, peer);
    if (seq !== peer.next || part.length === 0) return;
    peer.next += 1;
    if (first) peer.parts = [];
    peer.parts?.push(part);
    if (last && peer.parts) handler(JSON.parse(Buffer.concat(peer.parts.splice(0))));
  }

  return {
    isConnected: nats.isConnected,
    flush: nats.flush,
    send(message) {
      const bytes = Buffer.from(JSON.stringify(message));
      for (let start = 0; start < bytes.length; start += PART_BYTES) {
        const end = start + PART_BYTES;
        const header = { origin, seq: backlog.next, first: start === 0, last: end >= bytes.length };
        const packet = pack(header, bytes.subarray(start, end));
        backlog.add(packet);
        nats.post(subject, packet);
      }
    },
    receive(handler) {
      subscriptions = [subject, `${subject}.${origin}`].map((name) =>
        nats.listen(name, (bytes) => take(unpack(bytes), handler)),
      );
    },
    stopReceiving() {
      for (const subscription of subscriptions.splice(0)) subscription.unsubscribe();
    },
    close() {
      clearInterval(beating);
      return nats.close();
    },
  };
}
