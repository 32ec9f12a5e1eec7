import { isAhead } from './quote-state.js';

/** Feeds the `delayed` book from the journal's batches, each once its newest tick is old enough. */
export function createDelayLine({ clock, journal, delayed }) {
  const waiting = [];
  const isDue = (batch) => batch?.newest <= clock.now() - delayed.delay;

  function take(batch, samples) {
    const place = waiting.indexOf(batch);
    if (place < 0) return;
    waiting.splice(place, 1);
    for (const sample of samples) {
      const entry = delayed.open(sample.ric);
      if (!isAhead(entry.state, sample.state)) delayed.takeSample(entry, sample);
    }
  }

  return {
    enqueue(batch) {
      waiting.splice(waiting.findLastIndex(({ newest }) => newest <= batch.newest) + 1, 0, batch);
    },

    /** Releases, without a wait, the due batches that are still in memory. */
    releaseUnsaved() {
      while (isDue(waiting[0]) && waiting[0].samples)
        take(waiting[0], journal.samplesOf(waiting[0]));
    },

    release: () => journal.read(waiting.filter(isDue), take),
  };
}
