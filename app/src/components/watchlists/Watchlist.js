import { arrange, MANUAL_ORDER, SORTS } from '@fmd/core/lists/arrange.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstruments, useInstrumentsQuery, useSparklines } from '../../hooks/useInstruments';
import { useListEdits } from '../../hooks/useListEdits';
import { usePreference } from '../../hooks/usePreference';
import { usePolledQuotes, useSurvey } from '../../hooks/useQuotes';
import { useUnsentMark } from '../../hooks/useRecords';
import { showToast } from '../../store/toasts';
import { space, TOUCH, useTheme } from '../../theme';
import { Button, EmptyState, SubPills, Text, Touchable } from '../primitives';
import { ListSummary } from './ListSummary';
import { QuoteList } from './QuoteList';
import { directionIcon, SortSheet } from './SortSheet';

const VIEWS = [
  { value: 'compact', label: 'Compact' },
  { value: 'detailed', label: 'Detailed' },
  { value: 'fx', label: 'FX' },
];

/** The symbols to show. A sort by price follows the market, once a second. */
function useArranged(rics, instruments, order) {
  // As text, so that an unchanged order redraws no row.
  const joined = useSurvey((held) => {
    const rows = rics.map((ric) => ({ ric, instrument: instruments[ric], quote: held(ric).quote }));
    return arrange(rows, order).join(',');
  });
  return useMemo(() => joined.split(',').filter(Boolean), [joined]);
}

function SortButton({ order, count, onPress }) {
  const { colors } = useTheme();
  const mark = { Icon: order.sort === 'manual' ? ArrowUpDown : directionIcon(order) };
  const label = order.assetClass ? count : SORTS[order.sort].label;
  return (
    <Touchable aria-label={`Sort and filter: ${label}`} onPress={onPress} style={styles.sort}>
      <mark.Icon size={14} color={colors.title} />
      <Text variant="pill" tone="title">
        {label}
      </Text>
    </Touchable>
  );
}

/** One list with its tools. `chosen` is the symbol shown beside it on a wide screen. */
export function Watchlist({ list, chosen, onAdd, onImport, onOpen, onRefresh }) {
  const rics = ricsOf(list);
  const instruments = useInstruments(rics, list.id);
  const sparklines = useSparklines(list.viewMode === 'compact' ? [] : rics);
  const poll = usePolledQuotes(rics, list.id);
  const lookup = useInstrumentsQuery(rics, list.id);
  // A row shows no price without its instrument.
  const failed = poll.isError || (lookup.isError && rics.some((ric) => !instruments[ric]));
  const [order, setOrder] = usePreference(`order:${list.id}`, MANUAL_ORDER);
  const [sorting, setSorting] = useState(false);
  const shown = useArranged(rics, instruments, order);
  const edits = useListEdits(list.id);
  const { refetch } = lookup;
  const retry = useCallback(() => Promise.all([onRefresh(), refetch()]), [onRefresh, refetch]);
  const unsent = useUnsentMark(list);
  const manual = order.sort === 'manual' && !order.assetClass;

  const actions = useMemo(
    () => ({
      ...edits,
      open: onOpen,
      refresh: onRefresh,
      mayReorder() {
        const action = { label: 'Use my order', onPress: () => setOrder(MANUAL_ORDER) };
        if (!manual) showToast('A sorted or filtered list cannot be rearranged.', { action });
        return manual;
      },
    }),
    [edits, onOpen, onRefresh, manual, setOrder],
  );

  if (!rics.length) {
    return (
      <EmptyState
        icon={ListPlus}
        title="No instruments yet"
        note="Search for shares, currencies, bonds, funds and commodities."
        action={{ label: 'Add', onPress: onAdd }}
      >
        <Button kind="secondary" label="Import symbols" onPress={onImport} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.tools}>
        <SubPills
          label="View"
          options={VIEWS}
          value={list.viewMode}
          onChange={edits.setView}
          style={styles.views}
        />
        <SortButton
          order={order}
          count={`${shown.length} of ${rics.length}`}
          onPress={() => setSorting(true)}
        />
      </View>
      <ListSummary rics={shown} unsent={unsent} failed={failed} onRetry={retry} />
      {shown.length ? (
        <QuoteList
          key={list.viewMode}
          rics={shown}
          instruments={instruments}
          sparklines={sparklines}
          viewMode={list.viewMode}
          chosen={chosen}
          actions={actions}
        />
      ) : (
        <EmptyState
          title="Nothing matches the filter"
          action={{ label: 'Show all', onPress: () => setOrder({ ...order, assetClass: null }) }}
        />
      )}
      <SortSheet
        visible={sorting}
        onClose={() => setSorting(false)}
        order={order}
        onChange={setOrder}
        instruments={instruments}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center' },
  views: { flexGrow: 1, flexShrink: 1 },
  sort: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.md,
  },
});
