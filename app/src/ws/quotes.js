import { createQuoteDecoder, MAX_WATCHED } from '@fmd/core/stream/wire.js';
import { stream } from './stream';

// A fast scroll changes the rows in view at every frame, and the server limits its messages.
const WATCH_GAP_MS = 100;

const claims = new Set();
let watched = new Set();
let queued = false;
let announcedAt = -Infinity;
const watchers = new Set();

const sendWatch = () => stream.send({ type: 'watch', rics: [...watched] });

function announce() {
  queued = false;
  announcedAt = performance.now();
  watched = new Set([...new Set([...claims].flat())].slice(0, MAX_WATCHED));
  watchers.forEach((watcher) => watcher(watched));
  sendWatch();
}

// One screen's release and its next claim go out as a single message.
function announceSoon() {
  if (queued) return;
  queued = true;
  const wait = announcedAt + WATCH_GAP_MS - performance.now();
  if (wait > 0) setTimeout(announce, wait);
  else Promise.resolve().then(announce);
}

/** Streams `rics` until the returned function is called. */
export function claimQuotes(rics) {
  const claim = [...rics];
  claims.add(claim);
  announceSoon();
  return () => {
    claims.delete(claim);
    announceSoon();
  };
}

/** Asks for whole quotes again: the server sends them only for symbols new to the socket. */
export function renewSnapshot() {
  stream.send({ type: 'watch', rics: [] });
  sendWatch();
}

/** Reports the quotes of claimed symbols, and each new set of claims. Gives a stop function. */
export function followQuotes({ onQuotes, onWatched }) {
  const decoder = createQuoteDecoder();
  const read = (message) => onQuotes(decoder.read(message).filter(({ ric }) => watched.has(ric)));
  const stops = [
    stream.on('ready', sendWatch),
    stream.on('quotes', read),
    stream.on('frame', read),
  ];
  watchers.add(onWatched);
  return () => {
    watchers.delete(onWatched);
    stops.forEach((stop) => stop());
  };
}
