import { formatMove, formatPercent, formatPrice } from '@fmd/core/prices/format.js';
import { change, pctChange } from '@fmd/core/quotes/arithmetic.js';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubt } from '../../hooks/useDoubt';
import { usePacedQuote } from '../../hooks/usePacedQuote';
import { space, useTheme } from '../../theme';
import { EmptyState } from '../primitives';
import { signTone } from '../quotes/tone';
import { formatTime, timeAxis } from './axes';
import { LinePlot } from './LinePlot';
import { compareInPercent, extremesOf, liveClose } from './points';
import { Readout } from './Readout';

const DAY = 'd MMM yyyy';
const column = (points, field) => points.map((point) => point[field]);

function useTimeAxis(points, range, { bars, intraday, breaks }) {
  return useMemo(() => {
    const sessionStarts = breaks?.map((place) => bars[place].time);
    return timeAxis(column(points, 'time'), { range, intraday, sessionStarts });
  }, [points, range, bars, intraday, breaks]);
}

/** The time under the finger, or else the days that the chart covers. */
function captionOf(points, place, intraday) {
  if (points[place]) return formatTime(points[place].time, intraday ? `${DAY}, HH:mm` : DAY);
  const days = [points[0], points.at(-1)].map(({ time }) => formatTime(time, DAY));
  return [...new Set(days)].join(' – ');
}

/** Holds `history` still under a finger, so that a new reading never moves the crosshair. */
function useScrub(history) {
  const [scrub, setScrub] = useState(null);
  const onScrub = useCallback(
    (place) =>
      setScrub((held) => {
        if (place === null) return null;
        return held?.place === place ? held : { history, ...held, place };
      }),
    [history],
  );
  return { shown: scrub?.history ?? history, place: scrub?.place ?? null, onScrub };
}

/** One instrument's range, coloured by its change, with a last point that follows the quote. */
export function PriceChart({ instrument, range, history }) {
  const { colors } = useTheme();
  const { shown, place, onScrub } = useScrub(history);
  const { bars, intraday, baseline } = shown;
  const quote = usePacedQuote(instrument.ric, { paused: place !== null });
  const close = liveClose(shown, quote) ?? bars.at(-1)?.close;
  const points = useMemo(
    () => bars.map((bar, at) => (at === bars.length - 1 ? { ...bar, close } : bar)),
    [bars, close],
  );
  const { high, low } = useMemo(() => extremesOf(points), [points]);
  const time = useTimeAxis(bars, range, shown);
  const moveTo = (point) => ({
    change: change(point.close, baseline),
    pctChange: pctChange(point.close, baseline),
  });
  const doubtful = useDoubt(instrument.ric);
  const toneOf = (difference) => (doubtful ? 'stale' : signTone(difference));
  const color = colors[toneOf(change(close, baseline))];
  const lines = useMemo(() => [{ values: column(points, 'close'), color }], [points, color]);
  const volumes = useMemo(
    () => (intraday ? null : column(bars, 'volume').map(Number)),
    [bars, intraday],
  );
  const formatValue = useCallback(
    (value, decimals = instrument.decimals) => formatPrice(value, { ...instrument, decimals }),
    [instrument],
  );
  if (bars.length === 0) {
    return <EmptyState title="No prices in this range" note="Try a longer one." />;
  }

  const move = moveTo(points[place] ?? points.at(-1));
  const moved = { text: formatMove(move, instrument), tone: toneOf(move.change) };
  const reference = range === '1D' ? baseline : null;
  const caption = captionOf(points, place, intraday);
  let words = { caption, figures: [moved] };
  if (points[place]) {
    words.figures.unshift({ text: formatValue(points[place].close), tone: 'title' });
  } else if (reference != null) {
    // The day's move stands above the chart, and a slower copy would often disagree with it.
    const figures = [{ text: caption, tone: 'muted' }];
    words = { caption: `Previous close ${formatValue(reference)}`, figures };
  }

  return (
    <View style={styles.chart}>
      <Readout
        {...words}
        aside={
          range === '1D' || place !== null
            ? []
            : [`High ${formatValue(high)}`, `Low ${formatValue(low)}`]
        }
      />
      <LinePlot
        {...{ lines, volumes, reference, time, formatValue, place, onScrub }}
        fractional={instrument.quoteUnit === '32nds'}
        label={`${instrument.ric} ${range} chart, ${formatMove(moveTo(points.at(-1)), instrument)}`}
      />
    </View>
  );
}

const formatShare = (value, places) =>
  places === 0 ? formatPercent(value).replace('.00', '') : formatPercent(value);

/** Two instruments in percent. `rival` is `{ ric, history }`. */
export function ComparisonChart({ instrument: { ric }, range, history, rival }) {
  const { colors } = useTheme();
  const others = rival.history;
  // A day is measured as its quote is, so that the two never differ in sign.
  const fromClose = range === '1D' && history.baseline != null && others.baseline != null;
  const compared = useMemo(() => {
    if (others.intraday !== history.intraday) return [];
    const bases = fromClose ? [history.baseline, others.baseline] : null;
    return compareInPercent(history.bars, others.bars, bases);
  }, [history, others, fromClose]);
  const { shown: points, place, onScrub } = useScrub(compared);
  const time = useTimeAxis(points, range, history);
  const lines = useMemo(
    () => [
      { values: column(points, 'own'), color: colors.action },
      { values: column(points, 'other'), color: colors.delayed },
    ],
    [points, colors],
  );
  if (points.length === 0) {
    return (
      <EmptyState title={`No prices in common with ${rival.ric}`} note="Try a longer range." />
    );
  }

  const { own, other } = points[place] ?? points.at(-1);
  const figures = [
    { text: `${ric} ${formatPercent(own)}`, tone: 'action' },
    { text: `${rival.ric} ${formatPercent(other)}`, tone: 'delayed' },
  ];
  // These lines do not follow the quote, so a day's say when they end.
  const captioned = place ?? (range === '1D' ? points.length - 1 : null);
  const caption = captionOf(points, captioned, history.intraday);
  return (
    <View style={styles.chart}>
      <Readout caption={caption + (fromClose ? ' · From previous close' : '')} figures={figures} />
      <LinePlot
        {...{ lines, time, place, onScrub }}
        reference="0"
        formatValue={formatShare}
        label={`${ric} ${range} chart, compared with ${rival.ric}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm } });
