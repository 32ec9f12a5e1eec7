import { quoteState } from '@fmd/core/prices/state.js';
import { HOUR, SECOND } from '@fmd/core/time.js';
import {
  agePolledQuotes,
  ageQuotes,
  forgetQuotes,
  heldQuote,
  keepStreamed,
  markUnavailable,
  onAnyQuote,
  receiveQuotes,
  restoreQuotes,
  withdrawQuotes,
} from './quotes';

const quote = (seq, fields) => ({
  ric: 'A',
  last: String(seq),
  asOf: '2027-01-05T10:00:00Z',
  marketState: 'open',
  delayed: false,
  seq,
  ...fields,
});
const shown = () => [heldQuote('A').quote?.last, quoteState(heldQuote('A')).label];
const NO_PRICE = [{ ric: 'A', reason: 'no_price' }];

beforeAll(() => jest.useFakeTimers());
beforeEach(forgetQuotes);

test('a late poll or a saved copy never replaces a newer streamed price', () => {
  receiveQuotes([quote(2)], 'streamed');
  receiveQuotes([quote(1)], 'polled');
  restoreQuotes([quote(1)]);
  expect(shown()).toEqual(['2', 'Live']);
});

test('a row that leaves the stream stops being live, and is old if no poll follows', () => {
  receiveQuotes([quote(1)], 'streamed');
  keepStreamed(new Set(['B']));
  expect(shown()).toEqual(['1', 'Snapshot']);
  jest.advanceTimersByTime(41 * SECOND);
  agePolledQuotes();
  expect(shown()).toEqual(['1', 'Not updating']);
});

test('prices from before two hours in the background are old (case 29)', () => {
  receiveQuotes([quote(1)], 'streamed');
  ageQuotes();
  expect(shown()).toEqual(['1', 'Not updating']);
  receiveQuotes([quote(2)], 'polled', Date.now() - 2 * HOUR);
  agePolledQuotes();
  expect(shown()).toEqual(['2', 'Not updating']);
});

test('a row is loading, then unavailable, and then shows a saved copy as old', () => {
  expect(shown()).toEqual([undefined, 'Loading']);
  markUnavailable(['A']);
  expect(shown()).toEqual([undefined, 'Unavailable']);
  restoreQuotes([quote(1)]);
  expect(shown()).toEqual(['1', 'Not updating']);
});

test('a price that the server withdraws goes, and no saved copy brings it back', () => {
  receiveQuotes([quote(1)], 'streamed');
  withdrawQuotes(NO_PRICE, Date.now() + 1);
  restoreQuotes([quote(1)]);
  expect(shown()).toEqual([undefined, 'No price']);
});

test('a first tick outlives the slower poll that found no price', () => {
  receiveQuotes([quote(1)], 'streamed');
  withdrawQuotes(NO_PRICE, Date.now() - 1);
  expect(shown()).toEqual(['1', 'Live']);
});

test('a poll from before real-time was lost does not bring Live back', () => {
  receiveQuotes([quote(1, { delayed: true })], 'streamed');
  receiveQuotes([quote(2)], 'polled');
  expect(shown()).toEqual(['1', 'Delayed']);
});

test('a change flashes briefly, and a first price does not', () => {
  receiveQuotes([quote(5)], 'streamed');
  expect(heldQuote('A').flash).toBe(0);
  receiveQuotes([quote(6, { last: '4' })], 'streamed');
  expect(heldQuote('A').flash).toBe(-1);
  jest.advanceTimersByTime(SECOND / 2);
  expect(heldQuote('A').flash).toBe(0);
});

test('work on a whole list hears of a burst once a second', () => {
  const listener = jest.fn();
  const stop = onAnyQuote(listener);
  for (let seq = 0; seq < 25; seq += 1) {
    receiveQuotes([quote(seq)], 'streamed');
    jest.advanceTimersByTime(100);
  }
  stop();
  expect(listener).toHaveBeenCalledTimes(3);
});

test("a list's count hears of first prices at once", () => {
  const listener = jest.fn();
  const stop = onAnyQuote(listener);
  receiveQuotes([quote(1)], 'streamed');
  receiveQuotes([quote(1, { ric: 'B' })], 'polled');
  stop();
  expect(listener).toHaveBeenCalledTimes(2);
});
