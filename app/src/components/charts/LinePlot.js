import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { blockTouchScroll } from '../../services/touchScroll';
import { createStyles, space, useTextScale } from '../../theme';
import { Text } from '../primitives';
import { nearestPlace, valueAxis } from './axes';
import { Lines } from './Lines';
import { DIGIT_WIDTH, TimeScale, ValueScale, VolumeBars } from './Scales';

export const PLOT_HEIGHT = 230;
const DOT = 10;
const HOLD_MS = 150;

// Not state: a browser decides on the very move that starts a scrub, before the next render.
let scrubbing = false;

/** A sideways drag or a short hold scrubs, and an upward drag is left to scroll the page. */
function scrubGesture(scrubTo) {
  function moveTo(x) {
    scrubbing = x !== null;
    scrubTo(x);
  }
  const follow = (pan) =>
    pan
      .runOnJS(true)
      .onStart(({ x }) => moveTo(x))
      .onUpdate(({ x }) => moveTo(x))
      .onEnd(() => moveTo(null));
  return Gesture.Race(
    follow(Gesture.Pan().withTestId('scrub').activeOffsetX([-6, 6]).failOffsetY([-12, 12])),
    follow(Gesture.Pan().activateAfterLongPress(HOLD_MS)),
  );
}

/** A dot on a line, with its value on the scale. */
function Marker({ x, y, width, color, text }) {
  const styles = useStyles();
  const height = 18 * useTextScale();
  return (
    <>
      <View testID="point" style={[styles.dot, { left: x, top: y, backgroundColor: color }]} />
      <View
        style={[
          styles.tag,
          { left: width + space.sm, top: y - height / 2, height, backgroundColor: color },
        ]}
      >
        <Text variant="caption" tone="page" tabular numberOfLines={1}>
          {text}
        </Text>
      </View>
    </>
  );
}

/**
 * Draws `lines` of `{ values, color }` along a `time` axis, with the crosshair at `place` or else a
 * dot on the last point. `onScrub` is given the touched place, and null on release.
 */
export function LinePlot(props) {
  const { lines, volumes, reference, time, formatValue, fractional, place, onScrub, label } = props;
  const styles = useStyles();
  const textScale = useTextScale();
  const [outerWidth, setOuterWidth] = useState(0);
  const span = useMemo(
    () => valueAxis([reference, ...lines.flatMap(({ values }) => values)], { fractional }),
    [lines, reference, fractional],
  );
  const yOf = (value) => ((span.max - value) / (span.max - span.min)) * PLOT_HEIGHT;
  const ticks = useMemo(
    () => span.ticks.map((value) => ({ value, text: formatValue(value, span.places) })),
    [span, formatValue],
  );

  const longest = Math.max(
    ...lines.map(({ values }) => formatValue(values.at(-1)).length),
    ...ticks.map(({ text }) => text.length),
  );
  const width = outerWidth - Math.ceil(longest * DIGIT_WIDTH * textScale) - space.lg;
  const scrubTo = useMemo(
    () => (x) => onScrub(x === null ? null : nearestPlace(time.shares, x / width)),
    [onScrub, time, width],
  );
  const gesture = useMemo(() => scrubGesture(scrubTo), [scrubTo]);
  // Left to itself a browser ends a scrub with an unseen fling, which swallows the next tap.
  useEffect(() => blockTouchScroll(() => scrubbing), []);
  const hover = ({ nativeEvent: { pointerType, offsetX } }, over) => {
    if (pointerType === 'mouse') scrubTo(over ? offsetX : null);
  };

  const marked = place ?? time.shares.length - 1;
  const x = time.shares[marked] * width;
  // The first line's marker comes last, to lie on top.
  const markers = lines
    .filter(({ values }) => values[marked] != null)
    .map(({ values, color }) => ({
      color,
      y: yOf(values[marked]),
      text: formatValue(values[marked]),
    }))
    .reverse();

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        role="img"
        accessible
        aria-label={label}
        onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}
        onPointerMove={(event) => hover(event, true)}
        onPointerLeave={(event) => hover(event, false)}
        style={styles.frame}
      >
        {width > 0 ? (
          <View style={styles.drawing}>
            <View style={styles.plot}>
              <ValueScale
                ticks={ticks.map(({ value, text }) => ({ text, y: yOf(value) }))}
                taken={markers.map(({ y }) => y)}
                width={width}
              />
              {volumes ? <VolumeBars volumes={volumes} time={time} width={width} /> : null}
              <Lines
                lines={lines}
                reference={reference}
                time={time}
                span={span}
                width={width}
                height={PLOT_HEIGHT}
              />
              {place == null ? null : (
                <View testID="crosshair" style={[styles.hair, { left: x }]} />
              )}
              {markers.map((marker, rank) => (
                <Marker key={rank} {...marker} x={x} width={width} />
              ))}
            </View>
            <TimeScale time={time} width={width} />
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { minHeight: PLOT_HEIGHT, userSelect: 'none' },
  drawing: { pointerEvents: 'none' },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  hair: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: PLOT_HEIGHT,
    backgroundColor: colors.outline,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT / 2,
    borderWidth: 1.5,
    borderColor: colors.page,
  },
  tag: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
  },
}));
