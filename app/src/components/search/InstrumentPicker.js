import { ricsOf } from '@fmd/core/watchlists.js';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useInstruments } from '../../hooks/useInstruments';
import { usePreference } from '../../hooks/usePreference';
import { useSearch } from '../../hooks/useSearch';
import { useWatchlists } from '../../hooks/useWatchlists';
import { space } from '../../theme';
import { EmptyState, QueryState, Sheet } from '../primitives';
import { InstrumentRow } from './InstrumentRow';
import { Group } from './ResultGroup';
import { SearchBox } from './SearchBox';
import { NoMatches } from './SearchResults';

const MOST_OFFERED = 30;

/** `{ title, instruments }` from the top of the list that Watchlists shows, or null. */
function useWatched(except) {
  const { lists } = useWatchlists();
  const [chosenId] = usePreference('watchlist');
  const list = lists.find(({ id }) => id === chosenId) ?? lists[0];
  const rics = list ? ricsOf(list) : [];
  const known = useInstruments(rics, list?.id);
  const instruments = rics
    .filter((ric) => known[ric] && ric !== except)
    .slice(0, MOST_OFFERED)
    .map((ric) => known[ric]);
  return instruments.length ? { title: `From ${list.name}`, instruments } : null;
}

/**
 * A search box over matching instruments, and over those `offered` until something is typed.
 * `renderMark(instrument)` ends each row.
 */
export function InstrumentFinder({ offered, onPick, renderMark }) {
  const [text, setText] = useState('');
  const query = useSearch(text);
  const rows = ({ instruments }) =>
    instruments.length === 0 ? (
      <NoMatches />
    ) : (
      instruments.map((instrument) => (
        <InstrumentRow
          key={instrument.ric}
          instrument={instrument}
          onPress={() => onPick(instrument)}
        >
          {renderMark?.(instrument)}
        </InstrumentRow>
      ))
    );
  const untyped = offered ? (
    <Group title={offered.title}>{rows(offered)}</Group>
  ) : (
    <EmptyState
      icon={Search}
      title="Find an instrument"
      note="Equities, FX pairs, bonds, funds, commodities and more."
    />
  );

  return (
    <>
      <SearchBox
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder="Symbol or name"
        style={styles.box}
      />
      <ScrollView
        // New results start from the top.
        key={text.trim()}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      >
        {text.trim() ? <QueryState query={query}>{rows}</QueryState> : untyped}
      </ScrollView>
    </>
  );
}

const WatchedFinder = ({ except, onPick }) => (
  <InstrumentFinder offered={useWatched(except)} onPick={onPick} />
);

/** Offers the current watchlist to start with, but not the symbol `except`. */
export function InstrumentPicker({
  visible,
  title = 'Choose an instrument',
  except,
  onPick,
  onClose,
}) {
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <WatchedFinder except={except} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ box: { marginBottom: space.sm } });
