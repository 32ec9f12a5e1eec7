const state = (key, label, doubtful = false) => ({ key, label, doubtful });
const byKey = (...states) => Object.fromEntries(states.map((one) => [one.key, one]));

const ABSENT = byKey(
  state('loading', 'Loading', true),
  state('none', 'No price', true),
  state('unknown', 'Not found', true),
  state('unavailable', 'Unavailable', true),
);
const OLD = state('old', 'Not updating', true);
// The server's flags on a quote, the gravest first.
const FLAGGED = [
  state('suspect', 'Suspect', true),
  state('dated', 'Last valued'),
  state('stale', 'Stale', true),
  state('feedDown', 'Feed down', true),
];
const DELAYED = state('delayed', 'Delayed');
const DELAYED_OUT_OF_HOURS = {
  closed: state('delayed', 'Delayed · Closed'),
  pre: state('delayed', 'Delayed · Pre'),
  post: state('delayed', 'Delayed · Post'),
};
const OUT_OF_HOURS = byKey(
  state('closed', 'Closed'),
  state('pre', 'Pre-market'),
  state('post', 'After hours'),
);
const POLLED = state('polled', 'Snapshot');
const LIVE = state('live', 'Live');

/**
 * The `{ key, label, doubtful }` that goes beside a price. `freshness` is how this device holds
 * the quote: 'streamed', 'polled' or 'old'. `absence` says why there is none. Staleness is the
 * server's verdict, by its own clock.
 */
export function quoteState({ quote, freshness, absence }) {
  if (quote?.last == null) return ABSENT[absence] ?? ABSENT.none;
  if (freshness === 'old') return OLD;
  const flagged = FLAGGED.find(({ key }) => quote[key]);
  if (flagged) return flagged;
  if (quote.delayed) return DELAYED_OUT_OF_HOURS[quote.marketState] ?? DELAYED;
  if (quote.marketState === 'open' && freshness === 'streamed') return LIVE;
  return OUT_OF_HOURS[quote.marketState] ?? POLLED;
}
