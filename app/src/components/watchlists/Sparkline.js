import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useTheme } from '../../theme';

const [WIDTH, HEIGHT] = [60, 26];

// Drawn in the current colour, so that a price that hovers at its close redraws no shape.
const Shapes = memo(function Shapes({ prices, base }) {
  const { colors } = useTheme();
  const values = prices.map(Number);
  const level = Number(base ?? values[0]);
  const [low, high] = [Math.min(level, ...values), Math.max(level, ...values)];
  const yOf = (value) => 1 + (high > low ? (high - value) / (high - low) : 0.5) * (HEIGHT - 2);
  const line = values
    .map((value, index) => `${(WIDTH * index) / (values.length - 1)},${yOf(value)}`)
    .join(' ');
  const y = yOf(level);
  return (
    <>
      <Polygon points={`0,${y} ${line} ${WIDTH},${y}`} fill="currentColor" fillOpacity={0.12} />
      {base != null && (
        <Line x1={0} x2={WIDTH} y1={y} y2={y} stroke={colors.outline} strokeDasharray="1 3" />
      )}
      <Polyline
        points={line}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </>
  );
});

/** The day's prices, against a dotted line at `base`, the previous close. */
export const Sparkline = memo(function Sparkline({ prices, base, tone }) {
  const { colors } = useTheme();
  if (!(prices?.length > 1)) return null;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} color={colors[tone]}>
        <Shapes prices={prices} base={base} />
      </Svg>
    </View>
  );
});
