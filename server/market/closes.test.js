import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { startWithInstrument } from '../history/testing/instrument.js';

/** It is 10 March 2027. `shown(book)` gives the last price and the previous close. */
async function setUp(t) {
  const desk = await startWithInstrument(t);
  const { market } = desk.server;
  return {
    ...desk,
    split: (sharesAfter, sharesBefore = '1') =>
      market.ingestActions([
        { type: 'split', ric: 'ACME', day: '2027-03-10', sharesBefore, sharesAfter },
      ]),
    shown(book = 'live') {
      const { last, previousClose } = market[book].quote('ACME');
      return [last, previousClose];
    },
  };
}

const ORDERS = [
  ...['file split tick', 'split file tick', 'file tick split'],
  ...['tick file split', 'tick split file', 'split tick file'],
];
for (const [kind, close, adjusted, shares, last, previousClose] of [
  ['as traded', '800', undefined, ['4'], '202', '200'],
  ['adjusted', '200', undefined, ['4'], '202', '200'],
  ['as traded, for a small split,', '105', undefined, ['21', '20'], '101', '100'],
  ['said to be adjusted, for a small split,', '100', 'yes', ['21', '20'], '101', '100'],
]) {
  for (const order of ORDERS) {
    test(`a close that is ${kind} allows for its split once: ${order}`, async (t) => {
      const { loadCloses, split, tick, skip, shown } = await setUp(t);
      const steps = {
        file: () => loadCloses({ '2027-03-08': close, '2027-03-09': close }, { adjusted }),
        split: () => split(...shares),
        tick: () => tick(last),
      };
      for (const step of order.split(' ')) await steps[step]();
      assert.deepEqual(shown(), [last, previousClose]);
      tick(last);
      await skip(16 * MINUTE);
      assert.deepEqual(shown(), [last, previousClose]);
      assert.deepEqual(shown('delayed'), [last, previousClose]);
    });
  }
}

test('a fall on the day of a small split is not taken for it in an adjusted file', async (t) => {
  const { loadCloses, split, shown } = await setUp(t);
  await loadCloses({ '2027-03-09': '105', '2027-03-10': '100' }, { adjusted: 'yes' });
  await split('21', '20');
  assert.deepEqual(shown(), ['100', '105']);
});

test('history imported after a feed began gives both books their previous close', async (t) => {
  const { loadCloses, tick, skip, shown } = await setUp(t);
  tick('11');
  await skip(10 * MINUTE);
  tick('12');
  await skip(6 * MINUTE);
  await loadCloses({ '2027-02-01': '7' });
  assert.deepEqual(shown(), ['12', null]);
  await loadCloses({ '2027-03-08': '9' });
  await loadCloses({ '2027-03-09': '10' });
  assert.deepEqual(shown(), ['12', '10']);
  assert.deepEqual(shown('delayed'), ['11', '10']);
  await skip(9 * MINUTE + SECOND);
  assert.deepEqual(shown('delayed'), ['12', '10']);
});

test("a feed's own previous close outranks a file's", async (t) => {
  const { loadCloses, tick, shown } = await setUp(t);
  tick('11', { previousClose: '10.5' });
  await loadCloses({ '2027-03-09': '10' });
  assert.deepEqual(shown(), ['11', '10.5']);
});

test('a file that fills the days a feed missed gives the next previous close', async (t) => {
  const { loadCloses, tick, skip, shown } = await setUp(t);
  tick('10');
  await skip(3 * DAY);
  await loadCloses({ '2027-03-11': '11', '2027-03-12': '12' });
  assert.deepEqual(shown(), ['12', '11']);
  tick('13');
  assert.deepEqual(shown(), ['13', '12']);
});
