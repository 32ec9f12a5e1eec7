import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { timeAxis } from './axes';
import { LinePlot } from './LinePlot';
import { INSET } from './Lines';

const COLOR = '#137136';

function draw(values, { sessionStarts, ...props } = {}) {
  const times = values.map((_, place) => `2027-01-06T15:0${place}:00.000Z`);
  const time = timeAxis(times, {
    range: '1W',
    intraday: true,
    sessionStarts: sessionStarts?.map((place) => times[place]),
  });
  render(
    <LinePlot
      lines={[{ values, color: COLOR }]}
      time={time}
      formatValue={String}
      label="Chart"
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Chart'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  const paths = screen.UNSAFE_queryAllByType(Path).map((path) => path.props);
  expect(paths.map(({ d }) => d).join()).not.toMatch(/NaN|Infinity/);
  return paths
    .filter(({ stroke }) => stroke === COLOR)
    .map(({ d }) => d)
    .join(' ');
}

const numbers = (path) => path.match(/[\d.]+/g).map(Number);
const dot = () => StyleSheet.flatten(screen.getByTestId('point').props.style);

test('one price is a dot, equal prices a flat line, a missing one a gap (case 21)', () => {
  expect(draw(['7'])).not.toMatch(/L/);
  expect(dot().top).toBeGreaterThan(0);
  const [, firstY, , secondY] = numbers(draw(['7', '7']));
  expect(firstY).toBe(secondY);
  expect(draw(['7', null, '8'])).not.toMatch(/L/);
});

test('no line joins one session to the next', () => {
  expect(
    draw(['7', '8', '9', '8'], { sessionStarts: [2] })
      .match(/[ML]/g)
      .join(''),
  ).toBe('MLML');
});

test('the dot sits on the line, at its end or under the crosshair', () => {
  for (const place of [undefined, 1]) {
    const [x, y] = numbers(draw(['7', '12', '9'], { place })).slice(2 * (place ?? 2));
    expect(dot().left).toBeCloseTo(x - INSET.left, 1);
    expect(dot().top).toBeCloseTo(y - INSET.top, 1);
    expect(screen.queryByTestId('crosshair') !== null).toBe(place === 1);
  }
});

test('a drag picks the nearest point, and lifting the finger lets go', async () => {
  const onScrub = jest.fn();
  draw(['7', '12', '9'], { onScrub });
  // The detector takes up the measured plot's gesture a moment after its render.
  await act(() => new Promise(setImmediate));
  fireGestureHandler(getByGestureTestId('scrub'), [{ x: 10 }, { x: 10 }, { x: 170 }, { x: 999 }]);
  expect([...new Set(onScrub.mock.calls.flat())]).toEqual([0, 1, 2, null]);
});
