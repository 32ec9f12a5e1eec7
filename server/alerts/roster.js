import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { SECOND } from '@fmd/core/time.js';
import { joinFrom } from './past-prices.js';
import { readEntries } from './states.js';

/** Keeps the rulebook in step with the stored rules, their watchlists and their owners. */
export function createRoster({ store, clock }, { market, sync, rulebook }) {
  const byOwner = new Map();
  const { live, delayed } = market;

  /** Swaps an owner's entries. Gives those that have prices to catch up on before they are added. */
  function replace(owner, entries, { resumed }) {
    const held = new Map(byOwner.get(owner)?.map((entry) => [entry.key, entry]));
    held.forEach(rulebook.remove);
    const behind = [];
    const current = entries.map((stored) => {
      const old = held.get(stored.key);
      const same = old?.rule.version === stored.rule.version;
      const inStep = same && old.book === stored.book && !old.behind;
      // An unchanged rule keeps its state in memory, which may be ahead of the stored one.
      const entry = same
        ? Object.assign(old, { ...stored, state: old.state, fires: old.fires })
        : stored;
      if (resumed && !old) entry.state.since = Math.max(entry.state.since, clock.now());
      entry.behind = !inStep && entry.rule.kind === 'price';
      if (entry.behind) behind.push(entry);
      else rulebook.add(entry);
      return entry;
    });
    if (current.length > 0) byOwner.set(owner, current);
    else byOwner.delete(owner);
    return behind;
  }

  /** When an entry's unseen prices begin. A change of book repeats or skips the delay's worth. */
  function resumePoint({ state, book }, judgedAt) {
    const gainedRealtime = book === live && state.delayed === true;
    if (book === delayed && state.delayed === false) state.judgedLiveTo = state.since + SECOND;
    state.delayed = book === delayed;
    return Math.max(state.since, gainedRealtime ? judgedAt - delayed.delay : judgedAt);
  }

  return {
    has: (owner) => byOwner.has(owner),
    isEmpty: () => byOwner.size === 0,

    /**
     * Reads again the rules of `owners`, a list of `[owner, { resumed }]`. Prices up to `judgedAt`
     * need no second look, nor do those from before an owner's subscription `resumed`.
     */
    async reload(owners, judgedAt) {
      const behind = [];
      for (const [place, [owner, cause]] of owners.entries()) {
        if (place > 0) await yieldToLoop();
        behind.push(...replace(owner, await readEntries(store.db, { market, sync }, owner), cause));
      }
      for (const book of [live, delayed]) {
        const entries = behind.filter((entry) => entry.book === book);
        if (entries.length === 0) continue;
        const earliest = (since, entry) => Math.min(since, resumePoint(entry, judgedAt));
        await joinFrom(entries.reduce(earliest, Infinity), entries, { clock, market, rulebook });
        for (const entry of entries) entry.behind = false;
      }
    },

    /** Moves the day's reported and gathered moves to a new symbol. Gives the entries that had any. */
    renameMoves(ric, newRic) {
      const entries = [...byOwner.values()].flat().filter(({ state }) => state.moves?.[ric]);
      for (const { state } of entries) {
        state.moves[newRic] = state.moves[ric];
        for (const item of state.gathered?.items ?? []) if (item.ric === ric) item.ric = newRic;
      }
      return entries;
    },
  };
}
