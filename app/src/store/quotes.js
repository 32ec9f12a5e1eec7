import { isNewer } from '@fmd/core/quotes/order.js';
import { SECOND } from '@fmd/core/time.js';

// Longer than the slowest poll, so that only a missed one ages a quote.
const POLL_LIFE = 40 * SECOND;
const NOTHING = { quote: null, freshness: 'old', unknown: false };

// Kept outside React, so that a tick redraws only the cells that show its symbol.
const held = new Map();
const listeners = new Map();

/** `{ quote, freshness: 'streamed' | 'polled' | 'old', unknown }` */
export const heldQuote = (ric) => held.get(ric) ?? NOTHING;

export function onQuote(ric, listener) {
  if (!listeners.has(ric)) listeners.set(ric, new Set());
  listeners.get(ric).add(listener);
  return () => {
    listeners.get(ric).delete(listener);
    if (!listeners.get(ric).size) listeners.delete(ric);
  };
}

function hold(ric, entry) {
  held.set(ric, entry);
  listeners.get(ric)?.forEach((listener) => listener());
}

/** The newer copy wins whichever way it came. A saved copy only fills a gap. */
export function receiveQuotes(quotes, source, heardAt = Date.now()) {
  for (const quote of quotes) {
    const before = heldQuote(quote.ric);
    if (source === 'old' && before.quote) continue;
    // Nothing vouches for an old copy, and the server may have restarted its sequence since.
    const keep = before.freshness !== 'old' && isNewer(before.quote, quote);
    const streaming = before.freshness === 'streamed';
    if (streaming && source === 'polled' && !isNewer(quote, before.quote)) continue;
    hold(quote.ric, {
      quote: keep && before.quote.delayed === quote.delayed ? before.quote : quote,
      freshness: streaming ? 'streamed' : source,
      unknown: false,
      heardAt,
    });
  }
}

export function markUnknown(rics) {
  for (const ric of rics) if (!heldQuote(ric).unknown) hold(ric, { ...NOTHING, unknown: true });
}

function demote(freshness, applies) {
  for (const [ric, entry] of held) {
    if (entry.freshness === 'old' || !applies(entry, ric)) continue;
    hold(ric, { ...entry, freshness, heardAt: Date.now() });
  }
}

export const ageAllQuotes = () => demote('old', () => true);

export const agePolledQuotes = (life = POLL_LIFE) =>
  demote('old', (entry) => entry.freshness === 'polled' && Date.now() - entry.heardAt >= life);

export const keepStreamed = (rics) =>
  demote('polled', (entry, ric) => entry.freshness === 'streamed' && !rics.has(ric));

export function forgetQuotes() {
  for (const ric of [...held.keys()]) hold(ric, NOTHING);
  held.clear();
}
