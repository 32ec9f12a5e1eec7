import { arrange, MANUAL_ORDER, SORTS } from '@fmd/core/lists/arrange.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstruments } from '../../hooks/useInstruments';
import { useListEdits } from '../../hooks/useListEdits';
import { usePreference } from '../../hooks/usePreference';
import { usePolledQuotes } from '../../hooks/useQuotes';
import { heldQuote } from '../../store/quotes';
import { showToast } from '../../store/toasts';
import { space, TOUCH, useTheme } from '../../theme';
import { EmptyState, SubPills, Text, Touchable } from '../primitives';
import { ListSummary } from './ListSummary';
import { QuoteList } from './QuoteList';
import { SortSheet } from './SortSheet';

const VIEWS = [
  { value: 'compact', label: 'Compact' },
  { value: 'detailed', label: 'Detailed' },
  { value: 'fx', label: 'FX' },
];

/** One list with its tools. A sort by price is redone at each poll, and never under a finger. */
export function Watchlist({ list, onAdd, onOpen, onRefresh }) {
  const { colors } = useTheme();
  const rics = ricsOf(list);
  const instruments = useInstruments(rics);
  const { data: polled, isError } = usePolledQuotes(rics);
  const [order, setOrder] = usePreference(`order:${list.id}`, MANUAL_ORDER);
  const [sorting, setSorting] = useState(false);
  const [frozen, setFrozen] = useState(null);
  const edits = useListEdits(list);

  const quotes = new Map(polled?.map((quote) => [quote.ric, quote]));
  const rows = rics.map((ric) => ({
    ric,
    instrument: instruments[ric],
    quote: quotes.get(ric) ?? heldQuote(ric).quote,
  }));
  // As text, so that an unchanged order redraws no row.
  const joined = frozen ?? String(arrange(rows, order));
  const shown = useMemo(() => joined.split(',').filter(Boolean), [joined]);
  const manual = order.sort === 'manual' && !order.assetClass;

  const actions = useMemo(
    () => ({
      ...edits,
      open: onOpen,
      hold: (held) => setFrozen(held ? joined : null),
      refresh: onRefresh,
      mayReorder() {
        const action = { label: 'Use my order', onPress: () => setOrder(MANUAL_ORDER) };
        if (!manual) showToast('A sorted or filtered list cannot be rearranged.', { action });
        return manual;
      },
    }),
    [edits, onOpen, joined, onRefresh, manual, setOrder],
  );

  if (!rics.length) {
    return (
      <EmptyState
        icon={ListPlus}
        title="No instruments yet"
        note="Search for shares, currencies, bonds, funds and commodities."
        action={{ label: 'Add', onPress: onAdd }}
      />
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
        <Touchable
          aria-label="Sort and filter"
          onPress={() => setSorting(true)}
          style={styles.sort}
        >
          <ArrowUpDown size={14} color={colors.title} />
          <Text variant="pill" tone="title">
            {order.assetClass ? `${shown.length} of ${rics.length}` : SORTS[order.sort].label}
          </Text>
        </Touchable>
      </View>
      <ListSummary
        quotes={rows.map(({ quote }) => quote)}
        unsent={list.unsent}
        failed={isError}
        onRetry={actions.refresh}
      />
      {shown.length ? (
        <QuoteList
          key={list.viewMode}
          rics={shown}
          instruments={instruments}
          viewMode={list.viewMode}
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
