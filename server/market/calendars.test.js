import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { TZDate } from '@date-fns/tz';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { needsSamples, sample, temporaryFolder } from '../testing/files.js';
import { loadCalendars, warnOfEndingCalendars } from './calendars.js';

const shipped = loadCalendars(null);
const session = (exchange, instant, calendars = shipped) =>
  calendars.session(exchange, Date.parse(instant));

test('New York opens by its own clock change (case 17)', () => {
  assert.equal(session('XNYS', '2027-03-09T13:45:00Z'), 'pre');
  assert.equal(session('XNYS', '2027-03-16T13:45:00Z'), 'open');
});

test('Tokyo breaks for lunch, FX rests at the weekend and crypto never does', () => {
  assert.equal(session('XTKS', '2027-01-06T03:00:00Z'), 'closed');
  assert.equal(session('FX', '2027-01-08T22:00:00Z'), 'closed');
  assert.equal(session('FX', '2027-01-10T22:00:00Z'), 'open');
  assert.equal(shipped.tradingDay('FX', Date.parse('2027-01-10T22:00:00Z')), '2027-01-11');
  assert.equal(session('CRYPTO', '2027-01-09T00:00:00Z'), 'open');
});

test('an operator adds a venue and a holiday, and is told of a mistake', () => {
  const folder = temporaryFolder();
  const write = (venues) => writeFileSync(join(folder, 'calendars.json'), JSON.stringify(venues));
  write([
    { exchanges: ['XNYS'], holidays: ['2029-01-15'] },
    { exchanges: ['XPAR'], timeZone: 'Europe/Paris', hours: [['09:00', '17:30']] },
  ]);
  const own = loadCalendars(folder);
  assert.equal(session('XNYS', '2029-01-15T16:00:00Z', own), 'closed');
  assert.equal(session('XNYS', '2027-01-18T16:00:00Z', own), 'closed');
  assert.equal(session('XPAR', '2027-01-06T16:30:00Z', own), 'closed');
  write([{ exchanges: ['XPAR'], timeZone: 'Paris', hours: [['09:00', '17:30']] }]);
  assert.throws(() => loadCalendars(folder), /calendars\.json: .*timeZone/);
});

test('the operator is told which calendars in use are about to end', () => {
  const instruments = { all: () => ['XLON', 'FX', 'XXXX'].map((exchange) => ({ exchange })) };
  const told = [];
  const log = { warn: ({ exchanges }) => told.push(exchanges) };
  for (const day of ['2028-10-01', '2028-11-15']) {
    const clock = { now: () => Date.parse(day) };
    warnOfEndingCalendars({ clock, log, instruments, calendars: shipped });
  }
  assert.deepEqual(told, [['XLON']]);
});

for (const name of ['XNYS', 'XLON', 'XETR', 'XHKG', 'XJPX-for-XTKS']) {
  const exchange = name.slice(-4);
  test(`${exchange} matches the reference on each day of 2026 and 2027`, needsSamples, () => {
    const listed = JSON.parse(readFileSync(sample(`calendars/${name}-2026-2027.json`), 'utf8'));
    for (let ms = Date.UTC(2026, 0, 1); ms < Date.UTC(2028, 0, 1); ms += DAY) {
      const date = new Date(ms);
      const label = listed[toUtcDay(ms)];
      const half = /close at|Half-Day/.test(label);
      const trades = date.getUTCDay() % 6 !== 0 && (!label || half);
      const openAt = (hour) => {
        const local = new TZDate(
          date.getUTCFullYear(),
          date.getUTCMonth(),
          date.getUTCDate(),
          hour,
          shipped.timeZone(exchange),
        );
        return shipped.session(exchange, local.getTime()) === 'open';
      };
      assert.deepEqual([openAt(10), openAt(14)], [trades, trades && !half], toUtcDay(ms));
    }
  });
}
