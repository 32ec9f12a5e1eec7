const LABELS = {
  unknown: 'Not found',
  none: 'No price',
  old: 'Not updating',
  suspect: 'Suspect',
  dated: 'Last valued',
  stale: 'Stale',
  feedDown: 'Feed down',
  delayed: 'Delayed',
  closed: 'Closed',
  pre: 'Pre-market',
  post: 'After hours',
  polled: 'Snapshot',
  live: 'Live',
};
const DOUBTFUL = new Set(['unknown', 'none', 'old', 'suspect', 'stale', 'feedDown']);

function stateKey({ quote, freshness, unknown }) {
  if (unknown) return 'unknown';
  if (quote?.last == null) return 'none';
  if (freshness === 'old') return 'old';
  const flag = ['suspect', 'dated', 'stale', 'feedDown', 'delayed'].find((name) => quote[name]);
  if (flag) return flag;
  if (quote.marketState !== 'open') return LABELS[quote.marketState] ? quote.marketState : 'polled';
  return freshness === 'streamed' ? 'live' : 'polled';
}

/**
 * The one word that goes beside a price, the gravest first. `freshness` is how this device holds
 * the quote: 'streamed', 'polled' or 'old'. Staleness is the server's verdict, by its own clock.
 */
export function quoteState(held) {
  const key = stateKey(held);

  return { key, label: LABELS[key], doubtful: DOUBTFUL.has(key) };
}
