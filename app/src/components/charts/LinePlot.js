import { memo, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { space, useTheme } from '../../theme';
import { EmptyState } from '../primitives';
import { verticalSpan } from './points';

export const PLOT_HEIGHT = 240;
const FONT = Platform.select({ web: { fontFamily: 'system-ui, sans-serif' }, default: {} });

/**
 * Draws `lines` of `{ values, color }`. Points are evenly spaced, so nights and weekends take no
 * room and get no line. `onScrub` is given the touched point's place, and null on release.
 */
export const LinePlot = memo(function LinePlot(props) {
  const { lines, reference, formatPlace, formatValue, onScrub, label } = props;
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 2 * space.lg);
  const drawn = lines[0].values.filter((value) => value != null).length;
  if (drawn === 0) return <EmptyState title="No prices in this range" note="Try a longer one." />;

  const data = lines[0].values.map((_, place) => {
    const row = { place: String(place) };
    lines.forEach(({ values }, line) => {
      row[`line${line}`] = values[place] == null ? null : Number(values[place]);
    });
    return row;
  });
  const series = lines.map(({ color }, line) => ({
    yKey: `line${line}`,
    color,
    strokeWidth: 2,
    strokeDasharray: line > 0 ? [5, 3] : undefined,
    area: lines.length === 1,
    areaFill: { fromColor: color, toColor: color, fromOpacity: 0.22, toOpacity: 0 },
  }));
  const level = { y: Number(reference), color: colors.outline, strokeDasharray: [3, 4] };

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <LineChart
        accessibilityLabel={label}
        data={data}
        xKey="place"
        series={series}
        width={width}
        height={PLOT_HEIGHT}
        curve="linear"
        decimation={false}
        showDots={drawn < 3}
        legend={false}
        showHorizontalGridLines
        labelStrategy="skip"
        labelMinGap={28}
        yDomain={verticalSpan([reference, ...lines.flatMap(({ values }) => values)])}
        referenceLines={reference == null ? [] : [level]}
        formatXLabel={(place) => formatPlace(Number(place))}
        formatYLabel={formatValue}
        crosshair
        interaction={{
          mode: 'scrub',
          selectionPersistence: 'whileActive',
          onSelect: ({ index }) => onScrub(index),
          onGestureEnd: () => onScrub(null),
        }}
        theme={{
          background: colors.page,
          plotBackground: colors.page,
          grid: colors.line,
          axis: colors.line,
          text: colors.text,
          mutedText: colors.muted,
          typography: FONT,
        }}
      />
    </View>
  );
});
