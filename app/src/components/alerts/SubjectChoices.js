import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWatchlists } from '../../hooks/useWatchlists';
import { space, useTheme } from '../../theme';
import { FieldFrame, IconButton, RuledRow, Sheet, Text, Touchable } from '../primitives';
import { InstrumentPicker } from '../search/InstrumentPicker';
import { sizeOf } from '../watchlists/ManageLists';

/** Looks like a field, and opens the picker that `children(close)` gives. */
function Choice({ label, value, detail, placeholder = 'Choose', error, onClear, children }) {
  const { colors } = useTheme();
  const [picking, setPicking] = useState(false);
  const clearable = Boolean(value && onClear);
  return (
    <>
      <FieldFrame label={label} error={error}>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={() => setPicking(true)}
          style={styles.choice}
        >
          <Text tone={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
            {value ?? placeholder}
            {detail ? <Text variant="note" tone="muted">{` · ${detail}`}</Text> : null}
          </Text>
          {clearable ? null : <ChevronDown size={18} color={colors.muted} />}
        </Touchable>
        {clearable ? (
          <IconButton label={`Clear ${label}`} icon={X} size={18} onPress={onClear} />
        ) : null}
      </FieldFrame>
      {picking ? children(() => setPicking(false)) : null}
    </>
  );
}

export const InstrumentChoice = ({ title, onPick, ...field }) => (
  <Choice {...field}>
    {(close) => (
      <InstrumentPicker
        visible
        title={title}
        onClose={close}
        onPick={(instrument) => {
          close();
          onPick(instrument);
        }}
      />
    )}
  </Choice>
);

export function WatchlistChoice({ id, onPick, ...field }) {
  const { colors } = useTheme();
  const { lists } = useWatchlists();
  const chosen = lists.find((list) => list.id === id);
  if (lists.length === 0 && !id) return null;
  const picker = (close) => (
    <Sheet visible title="Choose a watchlist" onClose={close}>
      <ScrollView>
        {lists.map((list) => (
          <RuledRow
            key={list.id}
            label={list.name}
            note={sizeOf(list)}
            onPress={() => {
              close();
              onPick(list.id);
            }}
          >
            {list === chosen ? <Check size={20} color={colors.action} /> : null}
          </RuledRow>
        ))}
      </ScrollView>
    </Sheet>
  );
  return (
    <Choice
      label="Watchlist"
      value={chosen?.name ?? (id ? 'Deleted' : null)}
      detail={chosen && sizeOf(chosen)}
      error={id && !chosen ? 'That watchlist no longer exists.' : null}
      {...field}
    >
      {picker}
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
});
