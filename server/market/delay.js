import { SECOND } from '@fmd/core/time.js';
import { takeFileClose } from './closes.js';
import { isAhead } from './quote-state.js';

const HELD_UP_AFTER = 30 * SECOND;

/** Feeds the `delayed` book from the journal's batches, each once its newest tick is old enough. */
export function createDelayLine({ clock, journal, live, delayed }) {
  const waiting = [];
  let releasedAt = clock.now();
  const isDue = (batch) => batch?.newest <= clock.now() - delayed.delay;

  function take(batch, samples) {
    const place = waiting.indexOf(batch);
    if (place < 0) return;
    waiting.splice(place, 1);
    for (const sample of samples) {
      const entry = delayed.open(sample.ric);
      takeFileClose(sample.state, live.entries.get(sample.ric)?.fileClose);
      const outdated = isAhead(entry.state, sample.state) || sample.state.day < entry.state.day;
      if (!outdated) delayed.takeSample(entry, sample);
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

    async release() {
      await journal.read(waiting.filter(isDue), take);
      releasedAt = clock.now();
    },

    /** Whether prices are overdue, as while the database is out of reach. */
    isHeldUp: () => isDue(waiting[0]) && clock.now() - releasedAt >= HELD_UP_AFTER,
  };
}
