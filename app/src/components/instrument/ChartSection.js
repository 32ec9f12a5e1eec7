import ChartLine from 'lucide-react-native/icons/chart-line';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../hooks/useHistory';
import { useQuote } from '../../hooks/useQuotes';
import { PLOT_HEIGHT } from '../charts/LinePlot';
import { PriceChart } from '../charts/PriceChart';
import { IconButton, QueryState, SubPills } from '../primitives';
import { InstrumentPicker } from '../search/InstrumentPicker';

const RANGES = ['1D', '1W', '1M', '1Y', '5Y'].map((value) => ({ value, label: value }));
const VALUED = ['fund', 'private_equity'];

export function ChartSection({ instrument }) {
  const quote = useQuote(instrument.ric);
  const [chosen, setChosen] = useState(null);
  const [rivalRic, setRivalRic] = useState(null);
  const [picking, setPicking] = useState(false);
  const range = chosen ?? (quote?.dated || VALUED.includes(instrument.assetClass) ? '1Y' : '1D');
  const history = useHistory(instrument.ric, range);
  const rivalHistory = useHistory(rivalRic, range);

  const chart = (data, rival) => (
    <PriceChart instrument={instrument} range={range} history={data} quote={quote} rival={rival} />
  );
  const compared = (data) => (
    <QueryState query={rivalHistory}>
      {(others) => chart(data, { ric: rivalRic, history: others })}
    </QueryState>
  );

  return (
    <View>
      <View style={styles.chart}>
        <QueryState query={history}>{rivalRic ? compared : chart}</QueryState>
      </View>
      <View style={styles.controls}>
        <SubPills
          label="Chart range"
          options={RANGES}
          value={range}
          onChange={setChosen}
          style={styles.ranges}
          contentStyle={styles.flush}
        />
        {rivalRic ? (
          <IconButton label="Stop comparing" icon={X} onPress={() => setRivalRic(null)} />
        ) : (
          <IconButton label="Compare" icon={ChartLine} onPress={() => setPicking(true)} />
        )}
      </View>
      <InstrumentPicker
        visible={picking}
        title="Compare with"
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
  chart: { minHeight: PLOT_HEIGHT + 44 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ranges: { flexShrink: 1 },
  flush: { paddingHorizontal: 0 },
});
