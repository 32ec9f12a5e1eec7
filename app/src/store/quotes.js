import { compareDecimals } from '@fmd/core/decimal.js';
import { isNewer } from '@fmd/core/quotes/order.js';
import { SECOND } from '@fmd/core/time.js';

// Longer than the slowest poll, so that only a missed one ages a quote.
const POLL_LIFE = 40 * SECOND;
const FLASH_MS = 300;
// Long enough for the next frame to end a flash, which saves drawing once more for it alone.
const FLASH_SLACK_MS = 150;
const NOTHING = { quote: null, freshness: 'old', absence: 'loading', heardAt: 0, flash: 0 };

// Kept outside React, so that a tick redraws only the cells that show its symbol.
const held = new Map();
const listeners = new Map();
const flashEnds = new Map();
let flashTimer;
const surveyors = new Set();
let surveyTimer = null;
let surveyedAt = 0;

/**
 * `{ quote, freshness, absence }` as `quoteState` reads them, and `flash`, which is 1 or -1 for a
 * moment after the price rises or falls.
 */
export const heldQuote = (ric) => held.get(ric) ?? NOTHING;

export function onQuote(ric, listener) {
  if (!listeners.has(ric)) listeners.set(ric, new Set());
  listeners.get(ric).add(listener);
  return () => {
    listeners.get(ric).delete(listener);
    if (!listeners.get(ric).size) listeners.delete(ric);
  };
}

/** Tells of changes once a second, and of first prices at once: for work that reads a whole list. */
export function onAnyQuote(listener) {
  surveyors.add(listener);
  return () => surveyors.delete(listener);
}

function survey() {
  clearTimeout(surveyTimer);
  surveyTimer = null;
  surveyedAt = performance.now();
  surveyors.forEach((listener) => listener());
}

function hold(ric, entry) {
  held.set(ric, entry);
  listeners.get(ric)?.forEach((listener) => listener());
  if (!surveyors.size) return;
  surveyTimer ??= setTimeout(survey, Math.max(0, surveyedAt + SECOND - performance.now()));
}

function endFlashes() {
  const now = performance.now();
  clearTimeout(flashTimer);
  for (const [ric, end] of flashEnds) {
    if (end > now) continue;
    flashEnds.delete(ric);
    hold(ric, { ...heldQuote(ric), flash: 0 });
  }
  if (flashEnds.size) flashTimer = setTimeout(endFlashes, FLASH_SLACK_MS);
}

function flashOf(before, quote) {
  if (before.freshness === 'old' || before.quote.last == null || quote.last == null) return 0;
  const direction = compareDecimals(quote.last, before.quote.last);
  if (direction) flashEnds.set(quote.ric, performance.now() + FLASH_MS);
  return direction || before.flash;
}

/** The copy to keep, when `quote` arrives from `source` and `before` is held. */
function laterOf(before, quote, source) {
  // Nothing vouches for an old copy, and the server may have restarted its sequence since.
  if (before.freshness === 'old') return quote;
  // The two books cannot be ordered. A change of entitlement reaches the stream first.
  if (before.quote.delayed !== quote.delayed) {
    return before.freshness === 'streamed' && source === 'polled' ? before.quote : quote;
  }
  return isNewer(quote, before.quote) ? quote : before.quote;
}

/** The newer copy wins, whether its `source` is 'streamed' or 'polled'. */
export function receiveQuotes(quotes, source, heardAt = Date.now()) {
  let anyFirst = false;
  for (const offered of quotes) {
    const before = heldQuote(offered.ric);
    anyFirst ||= before.freshness === 'old';
    const quote = laterOf(before, offered, source);
    const streaming = before.freshness === 'streamed';
    if (streaming && quote === before.quote) continue;
    const freshness = streaming ? 'streamed' : source;
    hold(quote.ric, { quote, freshness, heardAt, flash: flashOf(before, quote) });
  }
  endFlashes();
  if (anyFirst) survey();
}

const isUnanswered = ({ absence }) => absence === 'loading' || absence === 'unavailable';

/** Shows saved copies, as old, until the server says anything of their symbols. */
export function restoreQuotes(quotes) {
  for (const quote of quotes) {
    if (isUnanswered(heldQuote(quote.ric))) hold(quote.ric, { ...NOTHING, quote, absence: null });
  }
}

/** The server has no price for these. One that it sent after `askedAt` stands. */
export function withdrawQuotes(errors, askedAt) {
  for (const { ric, reason } of errors) {
    const absence = reason === 'unknown' ? 'unknown' : 'none';
    const before = heldQuote(ric);
    if (before.absence !== absence && before.heardAt <= askedAt) hold(ric, { ...NOTHING, absence });
  }
}

export function markUnavailable(rics) {
  for (const ric of rics) {
    if (heldQuote(ric).absence === 'loading') hold(ric, { ...NOTHING, absence: 'unavailable' });
  }
}

export function ageQuotes(applies = () => true) {
  for (const [ric, entry] of held) {
    if (entry.freshness !== 'old' && applies(entry)) hold(ric, { ...entry, freshness: 'old' });
  }
}

export const agePolledQuotes = (life = POLL_LIFE) =>
  ageQuotes((entry) => entry.freshness === 'polled' && Date.now() - entry.heardAt >= life);

/** Any other symbol has left the stream, and is from now on as good as a poll. */
export function keepStreamed(rics) {
  for (const [ric, entry] of held) {
    if (entry.freshness !== 'streamed' || rics.has(ric)) continue;
    hold(ric, { ...entry, freshness: 'polled', heardAt: Date.now() });
  }
}

export function forgetQuotes() {
  for (const ric of held.keys()) hold(ric, NOTHING);
  held.clear();
  flashEnds.clear();
  clearTimeout(flashTimer);
}
