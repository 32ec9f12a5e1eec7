import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../theme';

// What chart-kit keeps clear around a plot without labels. It hangs outside our own box.
export const INSET = { top: 16, right: 18, bottom: 12, left: 10 };
const noLabel = () => '';
const CLEAR = { background: 'transparent', plotBackground: 'transparent' };

function toRows(lines, { shares, gaps }) {
  const rows = shares.flatMap((share, place) => {
    const row = { share };
    lines.forEach(({ values }, line) => {
      row[`line${line}`] = values[place] == null ? null : Number(values[place]);
    });
    return gaps.has(place) ? [{ share: (shares[place - 1] + share) / 2 }, row] : [row];
  });
  return shares.length > 1 ? rows : [{ share: 0 }, ...rows, { share: 1 }];
}

/** The lines alone. Chart-kit works its whole model out afresh at each render, so this is kept still. */
export const Lines = memo(function Lines({ lines, reference, time, span, width, height }) {
  const { colors } = useTheme();
  const series = lines.map(({ color }, line) => ({
    yKey: `line${line}`,
    color,
    strokeWidth: line === 0 ? 2 : 1.25,
    area: lines.length === 1,
    areaFill: { fromColor: color, toColor: color, fromOpacity: 0.2, toOpacity: 0 },
  }));
  const level = { y: Number(reference), color: colors.outline, strokeDasharray: [2, 4] };
  return (
    <View aria-hidden style={styles.lines}>
      <LineChart
        accessibilityLabel="Lines"
        data={toRows(lines, time)}
        xKey="share"
        series={series}
        width={width + INSET.left + INSET.right}
        height={height + INSET.top + INSET.bottom}
        yDomain={{ min: span.min, max: span.max }}
        referenceLines={reference == null ? [] : [level]}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        theme={CLEAR}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: -INSET.top, left: -INSET.left },
});
