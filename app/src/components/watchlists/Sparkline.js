import { memo } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '../../theme';

const [WIDTH, HEIGHT] = [60, 22];

export const Sparkline = memo(function Sparkline({ prices, tone }) {
  const { colors } = useTheme();
  if (!(prices?.length > 1)) return null;
  const values = prices.map(Number);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, index) => {
    const share = high > low ? (high - value) / (high - low) : 0.5;
    return `${(WIDTH * index) / (values.length - 1)},${1 + share * (HEIGHT - 2)}`;
  });
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline points={points.join(' ')} fill="none" stroke={colors[tone]} strokeWidth={1.25} />
    </Svg>
  );
});
