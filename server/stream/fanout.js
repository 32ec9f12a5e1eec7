import { encodeDelta } from '@fmd/core/stream/wire.js';
import { toBytes } from './outlet.js';

export const WINDOW_MS = 75;

/**
 * Sends one quote book's changes to its watchers, conflated to a frame per window. Every watcher
 * of a symbol holds the same `sent` quote, so its delta is encoded once for all of them.
 */
export function createFanout(book) {
  const channels = new Map();
  const changed = new Set();
  let timer = null;
  let flushedAt = -Infinity;

  function flush() {
    timer = null;
    flushedAt = performance.now();
    const due = [];
    for (const channel of changed) {
      const quote = book.quote(channel.ric);
      const row = quote && encodeDelta(channel.sent, quote);
      channel.sent = quote;
      if (!row) continue;
      const bytes = toBytes(row);
      for (const outlet of channel.outlets) if (outlet.addRow(bytes)) due.push(outlet);
    }
    changed.clear();
    for (const outlet of due) outlet.sendRows();
  }

  // The window paces the network, so it follows the system's time. A change after a lull goes at once.
  book.onChange((ric) => {
    const channel = channels.get(ric);
    if (!channel) return;
    changed.add(channel);
    timer ??= setTimeout(flush, Math.max(0, flushedAt + WINDOW_MS - performance.now()));
  });

  return {
    join(ric, outlet) {
      if (!channels.has(ric)) channels.set(ric, { ric, sent: book.quote(ric), outlets: new Set() });
      channels.get(ric).outlets.add(outlet);
    },
    leave(ric, outlet) {
      const channel = channels.get(ric);
      channel.outlets.delete(outlet);
      if (channel.outlets.size > 0) return;
      channels.delete(ric);
      changed.delete(channel);
    },
    /** The quotes that the next deltas of these joined symbols build on. */
    snapshot: (rics) => rics.map((ric) => channels.get(ric).sent).filter(Boolean),
    stop: () => clearTimeout(timer),
  };
}
