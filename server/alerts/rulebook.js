import { isCooling } from '@fmd/core/alerts/conditions.js';
import { matchesStory } from '@fmd/core/alerts/stories.js';
import { DIGEST_LINES, digestPayload, pricePayload, storyPayload } from './payloads.js';
import { createPriceIndex } from './price-index.js';
import { stepPrice } from './price-steps.js';
import { createStoryIndex } from './story-index.js';

// Copies of a story from other sources are told apart from news by the last few reported.
const STORIES_KEPT = 50;

/**
 * The rules in force, in memory and with no I/O. An entry is
 * `{ key, user, rule, state, rics, listName, delayed, fires }`. `onChange(entry)` is called when
 * its state has changed or it has new `fires`; `priceOf(ric, delayed)` gives the latest price.
 */
export function createRulebook({ now, instrumentOf, priceOf, onChange }) {
  const live = createPriceIndex(step);
  const delayed = createPriceIndex(step);
  const stories = createStoryIndex();
  const cooling = new Set();
  const indexOf = (entry) => (entry.delayed ? delayed : live);

  function fireGathered(entry) {
    const { state } = entry;
    if (!state.gathered || isCooling(state.lastFiredAt, now())) return;
    const firedAt = now();
    entry.fires.push({ firedAt, payload: digestPayload(entry, state.gathered) });
    Object.assign(state, { lastFiredAt: firedAt, gathered: null, fresh: false });
    cooling.add(entry);
    onChange(entry);
  }

  function report(entry, payload) {
    const gathered = (entry.state.gathered ??= { count: 0, items: [] });
    if (gathered.count++ < DIGEST_LINES) gathered.items.push(payload);
    onChange(entry);
    fireGathered(entry);
  }

  function step(entry, price) {
    const outcome = stepPrice(entry.rule, entry.state, price, now());
    for (const hit of outcome.hits) {
      const context = { instrument: instrumentOf(price.ric), delayed: entry.delayed };
      report(entry, pricePayload(entry.rule, hit, price, context));
    }
    if (outcome.changed) onChange(entry);
    return outcome;
  }

  return {
    onLivePrice: live.apply,
    onDelayedPrice: delayed.apply,

    add(entry) {
      if (entry.state.gathered || isCooling(entry.state.lastFiredAt, now())) cooling.add(entry);
      if (entry.rule.kind === 'news') stories.add(entry);
      else for (const ric of entry.rics) indexOf(entry).add(ric, entry);
    },

    remove(entry) {
      cooling.delete(entry);
      if (entry.rule.kind === 'news') stories.remove(entry);
      else for (const ric of entry.rics) indexOf(entry).remove(ric, entry);
    },

    onStory(story, { whole, readableBy }) {
      for (const entry of stories.candidates(whole)) {
        const readable = readableBy(entry.user);
        const reported = entry.state.stories ?? [];
        if (reported.includes(story.groupId)) continue;
        if (!matchesStory(entry.rule, readable, entry.rics)) continue;
        entry.state.stories = [...reported, story.groupId].slice(-STORIES_KEPT);
        report(entry, storyPayload(story));
      }
    },

    /** Sends the digests that are due, and fires the rules that waited and still hold. */
    endCooldowns() {
      const ended = [...cooling].filter(({ state }) => !isCooling(state.lastFiredAt, now()));
      for (const entry of ended) {
        cooling.delete(entry);
        fireGathered(entry);
        const { ric } = entry.rule;
        const price = ric && priceOf(ric, entry.delayed);
        if (!price) continue;
        step(entry, price);
        indexOf(entry).add(ric, entry);
      }
    },
  };
}
