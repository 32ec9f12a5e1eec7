import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { EmptyState, QueryState, RuledRow, Sheet, Text } from '../primitives';
import { SearchBox } from './SearchBox';

export function InstrumentRow({ instrument, onPress, children }) {
  return (
    <RuledRow label={instrument.ric} note={instrument.name} onPress={onPress}>
      <Text variant="caption" tone="muted">
        {instrument.exchange}
      </Text>
      {children}
    </RuledRow>
  );
}

export const NoMatches = () => (
  <EmptyState icon={Search} title="No matches" note="Check the spelling, or try the symbol." />
);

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
