import { render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import { LinePlot } from './LinePlot';
import { compareInPercent, followQuote } from './points';

function draw(values) {
  render(<LinePlot lines={[{ values, color: '#137136' }]} formatPlace={String} label="Chart" />);
  const paths = screen.UNSAFE_queryAllByType(Path).map(({ props }) => props);
  expect(paths.map(({ d }) => d).join()).not.toMatch(/NaN|Infinity/);
  return paths.find(({ stroke }) => stroke === '#137136')?.d;
}

test('one price is a dot, equal prices a flat line, a missing one a gap (case 21)', () => {
  draw(['7']);
  expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(1);
  const [, firstY, , secondY] = draw(['7', '7']).match(/[\d.]+/g);
  expect(firstY).toBe(secondY);
  expect(draw(['7', null, '8']) ?? '').not.toMatch(/L/);
});

test('the last point follows a newer quote, but not a trade after hours', () => {
  const bars = [{ time: '2027-01-06', close: '1' }];
  const history = { bars, intraday: false, asOf: '2027-01-06T15:00:00Z' };
  const quote = { last: '2', asOf: '2027-01-06T15:00:01Z', marketState: 'open' };
  expect(followQuote(history, quote)).toEqual([{ time: '2027-01-06', close: '2' }]);
  expect(followQuote(history, { ...quote, marketState: 'post' })).toBe(bars);
});

test('a comparison covers only the days that both instruments have', () => {
  const days = (first, ...closes) =>
    closes.map((close, day) => ({ time: `2027-01-0${first + day}`, close }));
  const points = compareInPercent(days(1, '5', '10', '11', '12'), days(2, '200', '100'));
  expect(points.map(({ own, other }) => `${own} ${other}`)).toEqual(['0.00 0.00', '10.00 -50.00']);
});
