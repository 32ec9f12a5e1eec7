import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHistory } from '../../hooks/useHistory';
import { space, TOUCH, useTextScale, useTheme } from '../../theme';
import { PLOT_HEIGHT } from '../charts/LinePlot';
import { ComparisonChart, PriceChart } from '../charts/PriceChart';
import { NotUpdating, QueryState, SubPills, Text, Touchable } from '../primitives';
import { InstrumentPicker } from '../search/InstrumentPicker';

const ROOM_FOR_WORDS = 360;
const RANGES = ['1D', '1W', '1M', '1Y', '5Y'].map((value) => ({ value, label: value }));

function CompareButton({ comparing, onPress }) {
  const { colors } = useTheme();
  const roomy = useWindowDimensions().width / useTextScale() >= ROOM_FOR_WORDS;
  const Icon = comparing ? X : GitCompareArrows;
  return (
    <Touchable
      aria-label={comparing ? 'Stop comparing' : 'Compare'}
      onPress={onPress}
      style={styles.compare}
    >
      <Icon size={16} color={colors.action} />
      {roomy ? (
        <Text variant="pill" tone="action">
          {comparing ? 'Stop' : 'Compare'}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** An instrument that is `dated` has no day's trading to show, and opens on a year. */
export function ChartSection({ instrument, dated }) {
  const [chosen, setChosen] = useState(null);
  const [rivalRic, setRivalRic] = useState(null);
  const [picking, setPicking] = useState(false);
  const range = chosen ?? (dated ? '1Y' : '1D');
  const history = useHistory(instrument.ric, range);
  const rivalHistory = useHistory(rivalRic, range);
  // The same height while loading, so that the pills stay under the thumb.
  const minHeight = PLOT_HEIGHT + 62 * useTextScale() + space.sm;

  const alone = (data) => (
    <PriceChart key={range} instrument={instrument} range={range} history={data} />
  );
  const compared = (data) => (
    <QueryState query={rivalHistory}>
      {(others) => (
        <ComparisonChart
          key={range}
          instrument={instrument}
          range={range}
          history={data}
          rival={{ ric: rivalRic, history: others }}
        />
      )}
    </QueryState>
  );

  return (
    <View>
      <View style={{ minHeight }}>
        <QueryState query={history}>{rivalRic ? compared : alone}</QueryState>
      </View>
      <NotUpdating
        query={rivalHistory.isRefetchError ? rivalHistory : history}
        subject="The chart"
      />
      <View style={styles.controls}>
        <SubPills
          label="Chart range"
          options={RANGES}
          value={range}
          onChange={setChosen}
          style={styles.ranges}
          contentStyle={styles.flush}
        />
        <CompareButton
          comparing={rivalRic !== null}
          onPress={() => (rivalRic ? setRivalRic(null) : setPicking(true))}
        />
      </View>
      <InstrumentPicker
        visible={picking}
        title="Compare with"
        except={instrument.ric}
        onClose={() => setPicking(false)}
        onPick={({ ric }) => {
          setRivalRic(ric);
          setPicking(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  ranges: { flexShrink: 1 },
  flush: { paddingHorizontal: 0 },
  compare: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
