/** The newest packets that a server has sent, numbered from 1, up to `maxBytes` of them. */
export function createBacklog(maxBytes) {
  const packets = new Map();
  let size = 0;
  const backlog = {
    oldest: 1,
    next: 1,
    add(bytes) {
      packets.set(backlog.next++, { bytes, sentAt: performance.now() });
      for (size += bytes.length; size > maxBytes; packets.delete(backlog.oldest++)) {
        size -= packets.get(backlog.oldest).bytes.length;
      }
    },
    /** The kept packets from number `from` on that are at most `withinMs` old. */
    since(from, withinMs = Infinity) {
      const earliest = performance.now() - withinMs;
      const found = [];
      for (let seq = Math.max(from, backlog.oldest); seq < backlog.next; seq += 1) {
        const { bytes, sentAt } = packets.get(seq);
        if (sentAt >= earliest) found.push(bytes);
      }
      return found;
    },
  };
  return backlog;
}
