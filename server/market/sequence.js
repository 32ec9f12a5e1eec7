/** The first sequence number of an instant. */
export const seqAt = (ms) => ms * 1000;
export const timeOfSeq = (seq) => Math.floor(seq / 1000);

/** Counts up from the time in microseconds, so that it rises across restarts and servers. */
export function createSequence(clock) {
  let seq = 0;
  return {
    next: () => (seq = Math.max(seq + 1, seqAt(clock.now()))),
    /** Keeps later numbers above one that another server or an earlier run gave out. */
    pass(other) {
      seq = Math.max(seq, other);
    },
  };
}
