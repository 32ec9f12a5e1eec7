import { toPrice } from '../market/book.js';
import { timeOfSeq } from '../market/sequence.js';

/** A book's latest price as `onPrice` gave it, or null where it has none to judge. */
export function latestPrice(book, ric) {
  const entry = book.entries.get(ric);
  const { last = null, suspect, imported } = entry?.state ?? {};
  return last === null || suspect || imported ? null : toPrice(entry, last, last);
}

/** About when a book took its latest price. `entered` may be that of a later bid or ask. */
function takenAt(book, ric) {
  const { asOf, tickAt, entered } = book.entries.get(ric).state;
  return Math.max(timeOfSeq(entered) - (tickAt - asOf), asOf + book.delay);
}

/**
 * Judges entries of one book on what its prices did from `since` until now, then adds them to the
 * rulebook, so that no price falls between the two.
 */
export async function joinFrom(since, entries, { clock, market, rulebook }) {
  const [{ book }] = entries;
  const rics = new Set(entries.flatMap((entry) => entry.rics));
  const dated = (price, at) => ({ ...price, from: at, at });
  const meanwhile = [];
  const stop = book.onPrice((price) => {
    if (rics.has(price.ric)) meanwhile.push(dated(price, clock.now()));
  });
  try {
    await market.replayPrices(book, since, rulebook.judgeOfPast(entries));
  } finally {
    stop();
  }
  meanwhile.forEach(rulebook.judgeOfPast(entries));

  // A gap may be longer than the journal, and a quiet instrument may not tick again soon.
  const judge = rulebook.judgeOfPast(entries);
  for (const ric of rics) {
    const price = latestPrice(book, ric);
    if (!price || takenAt(book, ric) < since) continue;
    judge(dated(price, Math.min(price.asOf + book.delay, clock.now())));
  }
  entries.forEach(rulebook.add);
}
