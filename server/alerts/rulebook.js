import { isCooling } from '@fmd/core/alerts/conditions.js';
import { matchesStory } from '@fmd/core/alerts/stories.js';
import { latestPrice } from './past-prices.js';
import { createPriceIndex, WIDE_AWAKE } from './price-index.js';
import { stepPrice } from './price-steps.js';
import { createStoryIndex } from './story-index.js';

const DIGEST_LINES = 10;
const STORIES_KEPT = 100;

/**
 * Whether a rule may have reported a story or a copy of it, given the last `[groupId, revision]`
 * that it did. A story from before all those may be one that it has forgotten.
 */
const mayHaveReported = (reported, { groupId, seq }) =>
  reported.some(([id]) => id === groupId) ||
  (reported.length === STORIES_KEPT && seq < reported[0][1]);

/**
 * The part of a past price that a rule has not seen, given when its state was last settled. Of a
 * second that straddles that moment only the closing price is known to be later.
 */
function unseenPart(price, since, delay) {
  if (price.from > since) return price;
  if (price.at <= since || price.asOf + delay <= since) return null;
  return { ...price, tickLow: price.last, tickHigh: price.last };
}

/**
 * The rules in force, in memory and with no I/O. An entry is
 * `{ key, user, rule, state, rics, listName, book, fires }`. `onChange(entry)` is called when its
 * state has changed or it has new `fires`.
 */
export function createRulebook({ now, books, onChange }) {
  const indexes = new Map(books.map((book) => [book, createPriceIndex(step)]));
  const stories = createStoryIndex();
  const cooling = new Set();

  function changed(entry, at) {
    entry.state.since = Math.max(entry.state.since, at);
    onChange(entry);
  }

  function fireGathered(entry, at) {
    const { state } = entry;
    if (!state.gathered || isCooling(state.lastFiredAt, at)) return;
    entry.fires.push({ firedAt: at, count: state.gathered.count, items: state.gathered.items });
    state.lastFiredAt = at;
    state.gathered = null;
    state.fresh = false;
    cooling.add(entry);
    changed(entry, at);
  }

  function report(entry, item, at) {
    const gathered = (entry.state.gathered ??= { count: 0, items: [] });
    if (gathered.count++ < DIGEST_LINES) gathered.items.push(item);
    changed(entry, at);
    fireGathered(entry, at);
  }

  function step(entry, price, at = now()) {
    // For a user who has just lost `realtime`, the delayed book repeats what was judged live.
    if (price.asOf <= entry.state.judgedLiveTo) return WIDE_AWAKE;
    const outcome = stepPrice(entry.rule, entry.state, price, at);
    for (const { value, direction } of outcome.hits) {
      const { ric, previousClose } = price;
      report(entry, { ric, value, direction, previousClose, delayed: entry.book.delay > 0 }, at);
    }
    if (outcome.changed) changed(entry, at);
    return outcome;
  }

  return {
    /** The listener for a book's prices. */
    judgeOf: (book) => indexes.get(book).apply,

    /**
     * Gives a listener that judges entries, not yet added, on past prices. Each has the times `from`
     * and `at` when its book took it, and counts as it would have then.
     */
    judgeOfPast(entries) {
      const settled = new Map(entries.map((entry) => [entry, entry.state.since]));
      const index = createPriceIndex((entry, price) => {
        const unseen = unseenPart(price, settled.get(entry), entry.book.delay);
        return unseen ? step(entry, unseen, price.at) : WIDE_AWAKE;
      });
      for (const entry of entries) for (const ric of entry.rics) index.add(ric, entry);
      return index.apply;
    },

    add(entry) {
      const { state } = entry;
      if (state.gathered || isCooling(state.lastFiredAt, state.since)) cooling.add(entry);
      if (entry.rule.kind === 'news') stories.add(entry);
      else for (const ric of entry.rics) indexes.get(entry.book).add(ric, entry);
    },

    remove(entry) {
      cooling.delete(entry);
      if (entry.rule.kind === 'news') stories.remove(entry);
      else for (const ric of entry.rics) indexes.get(entry.book).remove(ric, entry);
    },

    onStory(story, { whole, nameOf, readableBy }) {
      for (const entry of stories.candidates(whole)) {
        const { state } = entry;
        const reported = state.stories ?? [];
        // Stories are read again after a change or a crash, and late after an outage.
        if (Date.parse(story.received) < entry.createdAt) continue;
        if (mayHaveReported(reported, story)) continue;
        if (!matchesStory(entry.rule, readableBy(entry.user), entry.rics)) continue;
        state.stories = [...reported, [story.groupId, story.revision]].slice(-STORIES_KEPT);
        const { id: storyId, headline, source } = story;
        const companyName = nameOf(entry.rule.companyId);
        report(entry, { storyId, headline, source, companyName }, now());
      }
    },

    /** Brings the digests that are still waiting in line with a correction or a withdrawal. */
    reviseDigests({ id, groupId, headline, withdrawn }) {
      for (const entry of cooling) {
        const { state } = entry;
        const item = state.gathered?.items.find(({ storyId }) => storyId === id);
        if (!item || item.headline === headline) continue;
        if (withdrawn) {
          const items = state.gathered.items.filter((other) => other !== item);
          state.gathered = items.length > 0 ? { count: state.gathered.count - 1, items } : null;
          // Another source's copy may now be reported in its place.
          state.stories = state.stories.map(([group, at]) => [
            group === groupId ? null : group,
            at,
          ]);
        } else item.headline = headline;
        changed(entry, now());
      }
    },

    /** Sends the digests that are due, and fires the rules that waited and still hold. */
    endCooldowns() {
      const at = now();
      for (const entry of cooling) {
        const { rule, state, book } = entry;
        if (isCooling(state.lastFiredAt, at)) continue;
        cooling.delete(entry);
        fireGathered(entry, at);
        const mayHaveWaited = rule.ric && (state.fresh || rule.condition === 'pct_move');
        const price = mayHaveWaited && latestPrice(book, rule.ric);
        if (!price) continue;
        step(entry, price, at);
        indexes.get(book).add(rule.ric, entry);
      }
    },
  };
}
