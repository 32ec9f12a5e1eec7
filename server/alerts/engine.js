import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { DAY, SECOND } from '@fmd/core/time.js';
import { inChunks } from '../market/batch.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';
import { commitEntries } from './commit.js';
import { readRenamed } from './renamed-stories.js';
import { createRoster } from './roster.js';
import { createRulebook } from './rulebook.js';
import { factsOf } from './story-facts.js';

// Small enough that quotes keep flowing between commits.
const BATCH = 100;
const PLACE = 'alertsPlace';
const PLACE_SAVED_EVERY = 10 * SECOND;
// Covers a tick on its way between servers, and their clocks' differences.
const IN_FLIGHT = 5 * SECOND;

/** The news revision up to which every judgement is committed. */
export const storiesJudgedTo = async (db) => (await readMeta(db, PLACE))?.revision ?? 0;

/** A story is judged as it arrives, and at each change in its first day: a flash gains its text late. */
const isNews = ({ archive, withdrawn, seq, revision, received }, now) =>
  !archive && !withdrawn && (revision === seq || now - Date.parse(received) < DAY);

/**
 * Judges every price at once, in memory. All that needs the database is noted as owed and done by
 * one pass at a time; a pass that fails leaves it owed, and is tried again each second.
 *
 * The stored place, `{ revision, judgedAt }`, says how far everything is committed. The next
 * engine, after a restart or on another server, goes on from there.
 */
export async function startEngine(platform, deps) {
  const { store, bus, clock, log } = platform;
  const { market, news, sync } = deps;
  const books = [market.live, market.delayed];
  const outdated = new Map();
  const unsaved = new Set();
  let place = await readMeta(store.db, PLACE);
  let revision = place?.revision ?? (await news.latestRevision());
  let ownersOwed = true;
  let storiesOwed = true;
  let passes = Promise.resolve();
  let queued = false;
  let stoppedAt = Infinity;

  function save(entry) {
    unsaved.add(entry);
    settle();
  }
  const rulebook = createRulebook({ now: clock.now, books, onChange: save });
  const roster = createRoster(platform, { market, sync, rulebook });

  async function commit() {
    for (const batch of inChunks([...unsaved], BATCH)) {
      for (const entry of batch) unsaved.delete(entry);
      await commitEntries(platform, deps, batch).catch((error) => {
        for (const entry of batch) unsaved.add(entry);
        throw error;
      });
      if (batch.length === BATCH) await yieldToLoop();
    }
  }

  async function outdateAll() {
    const owners = store.db.selectFrom('alertStates').select('owner').distinct();
    for (const { owner } of await owners.execute()) outdate(owner);
    ownersOwed = false;
  }

  async function reload() {
    const owners = [...outdated];
    outdated.clear();
    try {
      // What a rule did before its edit must be stored before its state is read back.
      await commit();
      await roster.reload(owners, place?.judgedAt ?? 0);
    } catch (error) {
      for (const [owner, cause] of owners) outdate(owner, cause);
      throw error;
    }
  }

  async function readStories() {
    storiesOwed = false;
    for (;;) {
      const stories = await news.changedAfter(revision, BATCH);
      const revised = stories.some((story) => story.revision > story.seq);
      const renamed = revised ? await readRenamed(store.db) : new Set();
      // A rule saved just before one of these stories must be in force for it.
      if (stories.length > 0) await bus.settle();
      if (outdated.size > 0) await reload();
      for (const story of stories) {
        if (story.revision > story.seq) rulebook.reviseDigests(story);
        if (isNews(story, clock.now()) && !renamed.has(story.revision)) {
          rulebook.onStory(story, factsOf(market, story));
        }
        revision = story.revision;
      }
      if (stories.length < BATCH) return;
      await yieldToLoop();
    }
  }

  async function pass() {
    queued = false;
    const judgedAt = Math.min(clock.now(), stoppedAt) - IN_FLIGHT;
    if (ownersOwed) await outdateAll();
    if (outdated.size > 0) await reload();
    if (storiesOwed) await readStories();
    await commit();
    // A rule of a suspended user may be back in force for the next engine.
    const needed = !roster.isEmpty() || stoppedAt < Infinity;
    const aged = needed && judgedAt - place?.judgedAt >= PLACE_SAVED_EVERY;
    if (!aged && revision === place?.revision) return;
    await store.write((trx) => writeMeta(trx, PLACE, { revision, judgedAt }));
    place = { revision, judgedAt };
  }

  function settle() {
    if (!queued) {
      queued = true;
      passes = passes.then(pass).catch((error) => {
        storiesOwed = true;
        log.error({ err: error }, 'Alerts could not be saved, and will be tried again');
      });
    }
    return passes;
  }

  function outdate(owner, cause) {
    outdated.set(owner, { ...outdated.get(owner), ...cause });
  }

  // Not awaited by the bus: a long pass must not hold up every other event.
  function refresh(owner, cause) {
    outdate(owner, cause);
    settle();
  }

  const stops = [
    ...books.map((book) => book.onPrice(rulebook.judgeOf(book))),
    bus.subscribe('record.changed', ({ owner, kind }) => {
      if (kind === 'rules' || (kind === 'watchlists' && roster.has(owner))) refresh(owner);
    }),
    bus.subscribe('user.changed', ({ user }) => refresh(user.id, { resumed: true })),
    bus.subscribe('market.action', ({ type, ric, newRic }) => {
      if (type === 'symbol_change') roster.renameMoves(ric, newRic).forEach(save);
    }),
    bus.subscribe('news.stored', () => {
      storiesOwed = true;
      settle();
    }),
    clock.every(SECOND, () => {
      rulebook.endCooldowns();
      return settle();
    }),
  ];
  await settle();

  return {
    settle,
    backlog: () => unsaved.size,
    stop() {
      for (const stop of stops) stop();
      stoppedAt = clock.now();
      return settle();
    },
  };
}
