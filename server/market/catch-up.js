import { SECOND } from '@fmd/core/time.js';
import { higher, isAhead, isValued, lower } from './quote-state.js';
import { seqAt } from './sequence.js';

// The ticks of a batch this young may still be on the bus.
const IN_FLIGHT = 2 * SECOND;

/** Takes from `saved` the part of the day's range that `state` lacks. Says whether there was any. */
function widenRange(state, saved) {
  const sameShares = saved.day === state.day && saved.splitDay === state.splitDay;
  if (!sameShares || saved.high === null || state.high === null) return false;
  const { high, low } = state;
  state.high = higher(high, saved.high);
  state.low = lower(low, saved.low);
  return state.high !== high || state.low !== low;
}

/**
 * Brings the live book and the bars level with the journal: after a start, and after ticks that
 * another server took and the bus lost. `position()` is the last batch that has been looked at.
 */
export function createCatchUp(parts) {
  const { clock, sequence, instruments, calendars, journal, sampler, delayLine, live, bars } =
    parts;
  let position = 0;

  function adopt(entry, sample, instrument) {
    const { state, first, low, high } = sample;
    sampler.finish(entry);
    sequence.pass(state.entered);
    live.takeSample(entry, sample);
    if (first === null) return;
    const seq = sequence.next();
    for (const price of [first, low, high, state.last]) bars.recordMinute(entry, price, seq);
    if (state.close === null) return;
    const span = calendars.venue(instrument.exchange).at(state.asOf);
    bars.recordDay(entry, span.state === 'open' && !isValued(instrument) ? span.until : 0, seq);
  }

  /** Says whether any of the samples was new. */
  function absorb(samples) {
    let missed = false;
    for (const sample of samples) {
      const instrument = instruments.get(sample.ric);
      if (!instrument) continue;
      const entry = live.open(sample.ric);
      if (isAhead(sample.state, entry.state)) {
        adopt(entry, sample, instrument);
        missed = true;
      } else if (widenRange(entry.state, sample.state)) live.commit(entry);
    }
    return missed;
  }

  return {
    position: () => position,

    /** Starts from a checkpoint that had reached the batch `id`. */
    async resume(id) {
      const batches = await journal.select().orderBy('id').execute();
      position = Math.max(id, batches.at(-1)?.id ?? 0);
      sequence.pass(position);
      batches.forEach(delayLine.enqueue);
      const later = batches.filter((batch) => batch.id > id);
      await journal.read(later, (_batch, samples) => absorb(samples));
    },

    async run() {
      const batches = await journal
        .select()
        .where('id', '>', position)
        .where('id', '<', seqAt(clock.now() - IN_FLIGHT))
        .orderBy('id')
        .execute();
      const others = batches.filter(({ server, fed }) => fed && server !== journal.server);
      await journal.read(others, (batch, samples) => absorb(samples) && delayLine.enqueue(batch));
      position = batches.at(-1)?.id ?? position;
    },
  };
}
