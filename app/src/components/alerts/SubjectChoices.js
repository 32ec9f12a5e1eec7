import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useWatchlists } from '../../hooks/useWatchlists';
import { createStyles, radius, space, TOUCH, useTheme } from '../../theme';
import { IconButton, Text, Touchable } from '../primitives';
import { InstrumentPicker } from '../search/InstrumentPicker';
import { Capsules } from './Capsules';

/** Looks like a field, and opens the instrument search. */
export function InstrumentChoice({ label, value, error, onPick, onClear }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [picking, setPicking] = useState(false);
  function pick(instrument) {
    setPicking(false);
    onPick(instrument);
  }
  return (
    <View style={styles.field}>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <View style={styles.box}>
        <Touchable
          aria-label={`${label}: ${value ?? 'Choose'}`}
          onPress={() => setPicking(true)}
          style={styles.choice}
        >
          <Text tone={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
            {value ?? 'Choose'}
          </Text>
          <ChevronDown size={18} color={colors.muted} />
        </Touchable>
        {value && onClear ? (
          <IconButton label={`Clear ${label}`} icon={X} onPress={onClear} />
        ) : null}
      </View>
      {error ? (
        <Text role="alert" variant="note" tone="danger">
          {error}
        </Text>
      ) : null}
      <InstrumentPicker visible={picking} onPick={pick} onClose={() => setPicking(false)} />
    </View>
  );
}

export function WatchlistChoice(props) {
  const { lists } = useWatchlists();
  if (lists.length === 0) return null;
  const options = lists.map((list) => ({ value: list.id, label: list.name }));
  return <Capsules options={[{ value: null, label: 'None' }, ...options]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  choice: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
}));
