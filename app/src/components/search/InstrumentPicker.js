import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { EmptyState, QueryState, Sheet } from '../primitives';
import { InstrumentRow } from './InstrumentRow';
import { SearchBox } from './SearchBox';
import { NoMatches } from './SearchResults';

/** A search box over matching instruments. `renderMark(instrument)` ends each row. */
export function InstrumentFinder({ onPick, renderMark }) {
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

  return (
    <>
      <SearchBox autoFocus value={text} onChangeText={setText} placeholder="Symbol or name" />
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        {text.trim() ? (
          <QueryState query={query}>{rows}</QueryState>
        ) : (
          <EmptyState
            icon={Search}
            title="Find an instrument"
            note="Equities, FX pairs, bonds, funds, commodities and more."
          />
        )}
      </ScrollView>
    </>
  );
}

export function InstrumentPicker({ visible, title = 'Choose an instrument', onPick, onClose }) {
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <InstrumentFinder onPick={onPick} />
    </Sheet>
  );
}
