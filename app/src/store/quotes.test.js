import { HOUR } from '@fmd/core/time.js';
import {
  ageAllQuotes,
  agePolledQuotes,
  forgetQuotes,
  heldQuote,
  keepStreamed,
  receiveQuotes,
} from './quotes';

const quote = (seq) => ({ ric: 'A', last: String(seq), asOf: '2027-01-05T10:00:00Z', seq });
const held = () => [heldQuote('A').quote.last, heldQuote('A').freshness];

beforeEach(forgetQuotes);

test('a late poll or a saved copy never replaces a newer streamed price', () => {
  receiveQuotes([quote(2)], 'streamed');
  receiveQuotes([quote(1)], 'polled');
  receiveQuotes([quote(1)], 'old');
  expect(held()).toEqual(['2', 'streamed']);
});

test('a row that leaves the stream stops being live', () => {
  receiveQuotes([quote(1)], 'streamed');
  keepStreamed(new Set(['B']));
  expect(held()).toEqual(['1', 'polled']);
});

test('prices from before two hours in the background are old (case 29)', () => {
  receiveQuotes([quote(1)], 'streamed');
  ageAllQuotes();
  expect(held()).toEqual(['1', 'old']);
  receiveQuotes([quote(2)], 'polled', Date.now() - 2 * HOUR);
  agePolledQuotes();
  expect(held()).toEqual(['2', 'old']);
});
