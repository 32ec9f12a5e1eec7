import { DASH, formatPercent } from '@fmd/core/prices/format.js';
import { useEffect, useMemo } from 'react';
import { Animated, View } from 'react-native';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';
import { signTone } from '../quotes/tone';
import { formatExact, formatFigure, marksOf } from './figures';
import { formatDay } from './wording';

const MARGIN_HEIGHT = 28;
const NARROWEST = 76;
const MOST_STRETCH = 1.35;
const LABELS_SHARE = 0.39;
const WIDEST_LABELS = 220;
const LETTER_WIDTH = 9;

function Figure({ line, period, scale, style, onOpen }) {
  const figure = period.lines[line.key];
  if (!figure) {
    return (
      <View style={style}>
        <Text variant="note" tone="muted">
          {DASH}
        </Text>
      </View>
    );
  }
  const text = formatFigure(figure.value, line, scale);
  const marks = marksOf(figure);
  const growth = (line.total || line.kind === 'perShare') && figure.growth;
  return (
    <Touchable
      aria-label={[line.label, period.label, text, ...marks.map(({ name }) => name)].join(', ')}
      onPress={() => onOpen({ line, period })}
      style={style}
    >
      <Text variant={line.total ? 'row' : 'note'} tabular numberOfLines={1}>
        <Text variant="badge" tone="delayed">
          {marks.map(({ letter }) => `${letter} `)}
        </Text>
        {text}
      </Text>
      {growth ? (
        <Text variant="caption" tone={signTone(growth)} tabular numberOfLines={1}>
          {formatPercent(growth)}
        </Text>
      ) : null}
    </Touchable>
  );
}

function Labels({ lines, layout, charted, onChart }) {
  const styles = useStyles();
  return lines.map((line) => (
    <View key={line.key}>
      <Touchable
        aria-label={`Chart ${line.label}`}
        onPress={() => onChart(line.key)}
        style={[styles.row, layout.row, line === charted && styles.charted]}
      >
        <Text variant={line.total ? 'row' : 'note'} numberOfLines={2}>
          {line.label}
        </Text>
      </Touchable>
      {line.margin ? (
        <View style={[styles.row, layout.marginRow]}>
          <Text variant="pill" tone="muted" numberOfLines={1}>
            {line.margin}
          </Text>
        </View>
      ) : null}
    </View>
  ));
}

function Column({ period, lines, scale, layout, charted, onOpen }) {
  const styles = useStyles();
  return lines.map((line) => {
    const margin = period.lines[line.key]?.margin;
    const style = [styles.row, styles.figure, layout.row, line === charted && styles.charted];
    return (
      <View key={line.key}>
        <Figure line={line} period={period} scale={scale} style={style} onOpen={onOpen} />
        {line.margin ? (
          <View style={[styles.row, styles.figure, layout.marginRow]}>
            <Text variant="pill" tone="muted" tabular numberOfLines={1}>
              {margin ? `${formatExact(margin)}%` : DASH}
            </Text>
          </View>
        ) : null}
      </View>
    );
  });
}

/**
 * The head, labels and figures scroll apart from each other, so every cell has a set size. A whole
 * number of columns fills the `width`, since a figure cut by the edge reads as another figure.
 */
export function layOut({ lines, periods, scale }, width, textScale) {
  const lengths = periods.flatMap((period) =>
    lines.map((line) => {
      const figure = period.lines[line.key];
      return figure ? formatFigure(figure.value, line, scale).length + marksOf(figure).length : 0;
    }),
  );
  const text = Math.max(NARROWEST, Math.max(...lengths) * LETTER_WIDTH) * textScale;
  const least = Math.ceil(text) + space.xs + space.sm;
  const room = Math.ceil(width - Math.min(width * LABELS_SHARE, WIDEST_LABELS));
  const count = Math.max(1, Math.min(periods.length, Math.floor(room / least)));
  // A lone column leaves its spare room to the labels, which large text would cut.
  const column = count === 1 ? least : Math.floor(Math.min(room / count, least * MOST_STRETCH));
  return {
    count,
    row: { height: TOUCH * textScale },
    marginRow: { height: MARGIN_HEIGHT * textScale },
    column: { width: column },
    window: { width: column * count },
    columns: { flexDirection: 'row', width: column * periods.length },
  };
}

/** Which part of the periods is in view. */
function Thumb({ share, layout, offset }) {
  const styles = useStyles();
  const transform = [{ translateX: Animated.multiply(offset, share) }];
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.thumb, { width: layout.window.width * share, transform }]} />
    </View>
  );
}

/** The periods' names. They follow the table's sideways scroll, `offset`, and may stick to the page's top. */
export function StatementHead({ periods, scale, currency, layout, offset, onWidth }) {
  const styles = useStyles();
  const follow = { transform: [{ translateX: Animated.multiply(offset, -1) }] };
  const share = layout.count / periods.length;
  const measure = ({ nativeEvent }) => onWidth(nativeEvent.layout.width);
  return (
    <View onLayout={measure} style={styles.head}>
      <View style={styles.labels}>
        <View style={[styles.row, layout.row]}>
          <Text variant="pill" tone="muted" numberOfLines={1}>{`${currency} ${scale.name}`}</Text>
          {share < 1 ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {`${layout.count} of ${periods.length} periods ›`}
            </Text>
          ) : null}
        </View>
      </View>
      <View testID="statement-head" style={[styles.window, layout.window]}>
        <Animated.View style={[layout.columns, follow]}>
          {periods.map(({ label, end }) => (
            <View key={end} style={[styles.row, styles.figure, layout.row, layout.column]}>
              <Text variant="row" tone="title" numberOfLines={1}>
                {label}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {formatDay(end)}
              </Text>
            </View>
          ))}
        </Animated.View>
        {share < 1 ? <Thumb share={share} layout={layout} offset={offset} /> : null}
      </View>
    </View>
  );
}

export function StatementTable({ periods, offset, onChart, ...table }) {
  const styles = useStyles();
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: true,
      }),
    [offset],
  );
  // A new table starts unscrolled, and says so by no event.
  useEffect(() => offset.setValue(0), [offset]);
  return (
    <View style={styles.table}>
      <View style={styles.labels}>
        <Labels {...table} onChart={onChart} />
      </View>
      <Animated.ScrollView
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={1}
        // A phone comes to rest on the interval, and the web on a child.
        snapToInterval={table.layout.column.width}
        pagingEnabled
        decelerationRate="fast"
        style={[styles.figures, table.layout.window]}
        contentContainerStyle={table.layout.columns}
      >
        {periods.map((period) => (
          <View key={period.end} style={table.layout.column}>
            <Column {...table} period={period} />
          </View>
        ))}
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  head: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
  },
  window: { overflow: 'hidden' },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.line },
  thumb: { height: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  // Closes the page's gap under the head.
  table: { flexDirection: 'row', marginTop: -space.lg },
  labels: { flex: 1, borderRightWidth: 1, borderColor: colors.line },
  figures: { flexGrow: 0, flexShrink: 0 },
  row: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  figure: { alignItems: 'flex-end', paddingLeft: space.xs },
  charted: { backgroundColor: colors.chrome },
}));
