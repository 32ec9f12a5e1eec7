import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { SECOND } from '@fmd/core/time.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';
import { commitEntries } from './commit.js';
import { createRulebook } from './rulebook.js';
import { readEntries } from './states.js';
import { factsOf } from './story-facts.js';

const BATCH = 100;
const NEWS_CURSOR = 'alertsNewsSeq';

function latestPrice(market, ric, delayed) {
  const quote = (delayed ? market.delayed : market.live).quote(ric);
  if (quote?.last == null || quote.suspect || quote.dated) return null;
  const { last, previousClose, asOf } = quote;
  const { exchange } = market.instruments.get(ric);
  const tradingDay = market.calendars.tradingDay(exchange, Date.parse(asOf));
  return { ric, last, tickLow: last, tickHigh: last, previousClose, tradingDay };
}

/**
 * Judges every price at once, in memory. All that needs the database is noted as owed and done by
 * one pass at a time; a pass that fails leaves it owed, and is tried again each second.
 */
export async function startEngine({ store, bus, clock, log }, { market, news, sync, record }) {
  const byOwner = new Map();
  const outdated = new Set();
  const unsaved = new Set();
  let savedCursor = await readMeta(store.db, NEWS_CURSOR);
  let cursor = savedCursor ?? (await news.latestSeq());
  let storiesOwed = true;
  let passes = Promise.resolve();
  let queued = false;

  const rulebook = createRulebook({
    now: clock.now,
    instrumentOf: (ric) => market.instruments.get(ric),
    priceOf: (ric, delayed) => latestPrice(market, ric, delayed),
    onChange(entry) {
      unsaved.add(entry);
      settle();
    },
  });

  async function reload(owner) {
    const read = await readEntries(store.db, { market, sync }, owner);
    const held = new Map(byOwner.get(owner)?.map((entry) => [entry.key, entry]));
    for (const entry of held.values()) rulebook.remove(entry);
    // An unchanged rule keeps its state in memory, which may be ahead of the stored one.
    const entries = read.map((entry) => {
      const old = held.get(entry.key);
      if (old?.rule.version !== entry.rule.version) return entry;
      return Object.assign(old, { ...entry, state: old.state, fires: old.fires });
    });
    for (const entry of entries) rulebook.add(entry);
    if (entries.length > 0) byOwner.set(owner, entries);
    else byOwner.delete(owner);
  }

  async function readStories() {
    let stories;
    do {
      stories = await news.after(cursor, BATCH);
      for (const story of stories) {
        if (!story.archive) rulebook.onStory(story, factsOf(market, story));
        cursor = story.seq;
      }
      if (stories.length === BATCH) await yieldToLoop();
    } while (stories.length === BATCH);
  }

  /** Hands what is owed to `work` in batches, and puts back a batch that fails. */
  async function work(owed, size, handle) {
    const all = [...owed];
    for (let from = 0; from < all.length; from += size) {
      if (from > 0) await yieldToLoop();
      const batch = all.slice(from, from + size);
      for (const item of batch) owed.delete(item);
      await handle(batch).catch((error) => {
        for (const item of batch) owed.add(item);
        throw error;
      });
    }
  }

  async function pass() {
    queued = false;
    await work(outdated, 1, ([owner]) => reload(owner));
    if (storiesOwed) {
      storiesOwed = false;
      await readStories();
    }
    await work(unsaved, BATCH, (entries) => commitEntries(store, record, entries));
    if (cursor === savedCursor) return;
    await store.write((trx) => writeMeta(trx, NEWS_CURSOR, cursor));
    savedCursor = cursor;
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

  function refresh(owner) {
    outdated.add(owner);
    return settle();
  }

  async function reportMail({ id }) {
    const query = store.db.selectFrom('fires').select('owner').where('mailId', '=', id);
    const fire = await query.executeTakeFirst();
    if (fire) bus.publish('stream.user', { owner: fire.owner, message: { type: 'alerts' } });
  }

  const stops = [
    market.live.onPrice(rulebook.onLivePrice),
    market.delayed.onPrice(rulebook.onDelayedPrice),
    bus.subscribe('record.changed', ({ owner, kind }) => {
      if (kind === 'rules' || (kind === 'watchlists' && byOwner.has(owner))) return refresh(owner);
    }),
    bus.subscribe('user.changed', ({ user }) => refresh(user.id)),
    bus.subscribe('mail.changed', reportMail),
    bus.subscribe('news.stored', () => {
      storiesOwed = true;
      settle();
    }),
    clock.every(SECOND, () => {
      rulebook.endCooldowns();
      return settle();
    }),
  ];

  const owners = await store.db.selectFrom('alertStates').select('owner').distinct().execute();
  for (const { owner } of owners) outdated.add(owner);
  await settle();

  return {
    settle,
    stop() {
      for (const stop of stops) stop();
      return settle();
    },
  };
}
