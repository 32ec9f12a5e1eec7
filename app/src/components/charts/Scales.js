import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, space, useTextScale, useTheme } from '../../theme';
import { Text } from '../primitives';
import { marksThatFit } from './axes';

export const DIGIT_WIDTH = 6.6;
const VOLUME_HEIGHT = 22;

export const TimeScale = memo(function TimeScale({ time, width }) {
  const styles = useStyles();
  const scale = useTextScale();
  const room =
    Math.max(0, ...time.marks.map(({ text }) => text.length)) * DIGIT_WIDTH * scale + space.md;
  return (
    <View aria-hidden style={{ height: 22 * scale }}>
      {marksThatFit(time, width, room).map(({ text, left }) => (
        <Text
          key={left}
          variant="caption"
          tone="muted"
          tabular
          numberOfLines={1}
          style={[styles.mark, { left, width: room }, left === 0 && styles.first]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

/** Pale rules with their values at the right. A value gives way to the tags at `taken`. */
export function ValueScale({ ticks, taken, width }) {
  const styles = useStyles();
  const line = 16 * useTextScale();
  return ticks.map(({ text, y }) => (
    <View key={y} aria-hidden style={[styles.tick, { top: y - line / 2, height: line }]}>
      <View style={[styles.rule, { width }]} />
      {taken.some((tag) => Math.abs(y - tag) < line) ? null : (
        <Text variant="caption" tone="muted" tabular numberOfLines={1}>
          {text}
        </Text>
      )}
    </View>
  ));
}

export const VolumeBars = memo(function VolumeBars({ volumes, time: { shares }, width }) {
  const { colors } = useTheme();
  const most = Math.max(...volumes);
  if (!(most > 0) || volumes.length < 2) return null;
  const bar = (volume, place) =>
    `M${(shares[place] * width).toFixed(1)} ${VOLUME_HEIGHT}v${((-volume / most) * VOLUME_HEIGHT).toFixed(1)}`;
  return (
    <Svg width={width} height={VOLUME_HEIGHT}>
      <Path
        d={volumes.map(bar).join('')}
        stroke={colors.outline}
        strokeOpacity={0.4}
        strokeWidth={Math.min(8, (0.6 * width) / volumes.length)}
      />
    </Svg>
  );
});

const useStyles = createStyles(({ colors }) => ({
  mark: { position: 'absolute', top: space.xs, textAlign: 'center' },
  first: { textAlign: 'left' },
  tick: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
}));
