import { marksThatFit, timeAxis, valueAxis } from './axes';
import { compareInPercent, extremesOf, liveClose } from './points';

test('the last point follows a newer quote, but not one after hours or of another day', () => {
  const history = { intraday: false, asOf: '2027-01-06T15:00:00Z' };
  const quote = { last: '2', asOf: '2027-01-06T15:00:01Z', marketState: 'open' };
  expect(liveClose(history, quote)).toBe('2');
  expect(liveClose(history, { ...quote, marketState: 'post' })).toBeNull();
  expect(liveClose(history, { ...quote, asOf: '2027-01-07T15:00:00Z' })).toBeNull();
  expect(liveClose(history, null)).toBeNull();
});

test('a comparison covers only the days that both instruments have', () => {
  const days = (first, ...closes) =>
    closes.map((close, day) => ({ time: `2027-01-0${first + day}`, close }));
  const points = compareInPercent(days(1, '5', '10', '11', '12'), days(2, '200', '100'));
  expect(points.map(({ own, other }) => `${own} ${other}`)).toEqual(['0.00 0.00', '10.00 -50.00']);
  expect(compareInPercent(days(5, '1', '2'), days(1, '1', '2'))).toEqual([]);
});

test('a weekend takes no more room than a night', () => {
  const { shares } = timeAxis(['2027-01-07', '2027-01-08', '2027-01-11'], { range: '1M' });
  expect(shares).toEqual([0, 0.5, 1]);
});

test('the hour that the clocks repeat is drawn twice, in order (case 18)', () => {
  const times = ['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'];
  expect(timeAxis(times, { range: '1D', intraday: true }).shares).toEqual([0, 1]);
});

test('the scale has round values, for tiny and for negative prices too', () => {
  expect(valueAxis(['121', '286']).ticks).toEqual(['150', '200', '250', '300']);
  expect(valueAxis(['0.00000071', '0.00000074']).ticks[0]).toBe('0.00000071');
  expect(valueAxis(['-0.26', '-0.24']).ticks).toContain('-0.250');
});

test('a scale has three values or more, so that two are left beside the price tag', () => {
  for (let cents = 1; cents < 1000; cents += 1) {
    const { ticks } = valueAxis(['30.62', (30.62 + cents / 100).toFixed(2)]);
    expect(ticks.length).toBeGreaterThanOrEqual(3);
    expect(ticks.length).toBeLessThanOrEqual(8);
  }
});

test('time labels stand evenly when the edge crowds the first one', () => {
  const days = Array.from(
    { length: 31 },
    (_, day) => `2027-01-${String(day + 1).padStart(2, '0')}`,
  );
  const labels = marksThatFit(timeAxis(days, { range: '1M' }), 290, 52).map(({ text }) => text);
  expect(labels).toEqual(['7 Jan', '13 Jan', '19 Jan', '25 Jan', '31 Jan']);
});

test('a scale in 32nds steps by whole fractions', () => {
  const { ticks } = valueAxis(['100', '100.72'], { fractional: true });
  expect(ticks).toEqual(['100.00', '100.25', '100.50', '100.75']);
});

test("a range's high and low include those between its closes", () => {
  const points = [{ high: '12', low: '9.5', close: '10' }, { close: '11' }];
  expect(extremesOf(points)).toEqual({ high: '12', low: '9.5' });
});
