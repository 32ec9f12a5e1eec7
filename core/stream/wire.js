import { SECOND } from '../time.js';

export const HEARTBEAT_MS = 5 * SECOND;
export const MAX_WATCHED = 500;

export const CLOSE = {
  goingAway: 1001,
  failed: 1011,
  malformed: 4400,
  token: 4401,
  subscription: 4403,
  limit: 4429,
};

// A row is [ric, mask, ...values]: bit n of the mask says that FIELDS[n] follows. Any other field
// that changed comes last, in an object.
const FIELDS = [
  'seq',
  'asOf',
  'last',
  'change',
  'pctChange',
  'bid',
  'ask',
  'volume',
  'high',
  'low',
];
const OTHERS = 1 << FIELDS.length;
const WHOLE = OTHERS << 1;
const PLACED = new Set(['ric', ...FIELDS]);

/** The row that turns `before` (or nothing, if null) into `quote`. Null when they are the same. */
export function encodeDelta(before, quote) {
  const row = [quote.ric, 0];
  let mask = before ? 0 : WHOLE;
  for (let bit = 0; bit < FIELDS.length; bit += 1) {
    const value = quote[FIELDS[bit]];
    if (value === before?.[FIELDS[bit]]) continue;
    mask |= 1 << bit;
    row.push(value);
  }
  let others;
  for (const field in quote) {
    if (quote[field] === before?.[field] || PLACED.has(field)) continue;
    others ??= {};
    others[field] = quote[field];
  }
  if (others) {
    mask |= OTHERS;
    row.push(others);
  }
  row[1] = mask;
  return mask ? row : null;
}

function applyDelta(before, row) {
  const [ric, mask] = row;
  if (!before && !(mask & WHOLE)) return null;
  const quote = mask & WHOLE ? { ric } : { ...before };
  let next = 2;
  for (let bit = 0; bit < FIELDS.length; bit += 1) {
    if (mask & (1 << bit)) quote[FIELDS[bit]] = row[next++];
  }
  return mask & OTHERS ? Object.assign(quote, row[next]) : quote;
}

/** Give `read` every parsed message of a socket, in order. It answers with the whole quotes. */
export function createQuoteDecoder() {
  const latest = new Map();

  return {
    read(message) {
      let quotes = [];
      if (Array.isArray(message)) {
        quotes = message.map((row) => applyDelta(latest.get(row[0]), row)).filter(Boolean);
      } else if (message.type === 'quotes') {
        quotes = message.quotes;
      }
      for (const quote of quotes) latest.set(quote.ric, quote);
      return quotes;
    },
  };
}
