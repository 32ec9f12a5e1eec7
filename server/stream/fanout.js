import { encodeDelta } from '@fmd/core/stream/wire.js';
import { toBytes } from './outlet.js';

export const WINDOW_MS = 90;

/**
 * Sends one quote book's changes to its watchers, conflated to a frame per window. Every watcher
 * of a symbol holds the same `sent` quote, so its delta `row` is encoded once for all of them.
 */
export function createFanout(book) {
  const channels = new Map();
  const channelsOf = new Map();
  const changed = new Set();
  let timer = null;
  let flushedAt = -Infinity;

  function flush() {
    timer = null;
    flushedAt = performance.now();
    for (const channel of changed) {
      const quote = book.quote(channel.ric);
      const row = quote && encodeDelta(channel.sent, quote);
      channel.sent = quote;
      channel.row = row && toBytes(row);
    }
    // Each client picking its rows costs less than each row being handed to its clients.
    channelsOf.forEach((watched, outlet) => outlet.sendRows(watched));
    for (const channel of changed) channel.row = null;
    changed.clear();
  }

  // The window paces the network, so it follows the system's time. A change after a lull goes at once.
  book.onChange((ric) => {
    const channel = channels.get(ric);
    if (!channel) return;
    changed.add(channel);
    timer ??= setTimeout(flush, Math.max(0, flushedAt + WINDOW_MS - performance.now()));
  });

  function join(ric) {
    if (!channels.has(ric))
      channels.set(ric, { ric, row: null, sent: book.quote(ric), watchers: 0 });
    const channel = channels.get(ric);
    channel.watchers += 1;
    return channel;
  }

  function leave(channel) {
    channel.watchers -= 1;
    if (channel.watchers > 0) return;
    channels.delete(channel.ric);
    changed.delete(channel);
  }

  return {
    ricsOf: (outlet) => channelsOf.get(outlet)?.map(({ ric }) => ric) ?? [],

    /** Replaces the symbols that `outlet` is sent. */
    watch(outlet, rics) {
      const next = rics.map(join);
      channelsOf.get(outlet)?.forEach(leave);
      if (next.length > 0) channelsOf.set(outlet, next);
      else channelsOf.delete(outlet);
    },

    /** The quotes that the next deltas of these watched symbols build on. */
    snapshot: (rics) => rics.map((ric) => channels.get(ric).sent).filter(Boolean),
    stop: () => clearTimeout(timer),
  };
}
