import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useRecentSearches } from '../../hooks/useSearch';
import { createStyles, space, TOUCH, useTheme } from '../../theme';
import { EmptyState, IconButton, Text, Touchable } from '../primitives';
import { Group } from './ResultGroup';

export function RecentSearches({ onPick }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { recent, forget, clear } = useRecentSearches();
  if (recent.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Search everything"
        note="Type a symbol, a currency pair, a company or words from a story."
      />
    );
  }
  return (
    <Group title="Recent" action={{ label: 'Clear all', onPress: clear }}>
      {recent.map((text) => (
        <View key={text} style={styles.row}>
          <Touchable onPress={() => onPick(text)} style={styles.search}>
            <Clock size={18} color={colors.muted} />
            <Text numberOfLines={1} style={styles.text}>
              {text}
            </Text>
          </Touchable>
          <IconButton
            label={`Forget ${text}`}
            icon={X}
            size={16}
            tone="muted"
            onPress={() => forget(text)}
            style={styles.forget}
          />
        </View>
      ))}
    </Group>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  search: {
    flex: 1,
    minHeight: TOUCH + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
  forget: { alignItems: 'flex-end' },
}));
