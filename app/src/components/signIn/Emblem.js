import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const BARS = [34, 52, 42, 70, 88];

export function Emblem() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 240 150">
      <Rect x={20} y={5} width={200} height={140} rx={24} fill={colors.chrome} />
      {BARS.map((height, index) => (
        <Rect
          key={height}
          x={44 + index * 32}
          y={128 - height}
          width={22}
          height={height}
          rx={6}
          fill={colors.card}
        />
      ))}
      <Path
        d="M55 84l32-20 32 12 32-30 32-18"
        fill="none"
        stroke={colors.action}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={183} cy={28} r={7} fill={colors.up} />
    </Svg>
  );
}
