import { createQuoteDecoder, MAX_WATCHED } from '@fmd/core/stream/wire.js';
import { stream } from './stream';

const claims = new Set();
let watched = new Set();
let queued = false;
const watchers = new Set();

const sendWatch = () => stream.send({ type: 'watch', rics: [...watched] });

// One screen's release and its next claim go out as a single message.
function announceSoon() {
  if (queued) return;
  queued = true;
  Promise.resolve().then(() => {
    queued = false;
    watched = new Set([...new Set([...claims].flat())].slice(0, MAX_WATCHED));
    watchers.forEach((watcher) => watcher(watched));
    sendWatch();
  });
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
