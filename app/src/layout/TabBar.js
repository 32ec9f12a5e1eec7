import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Text, Touchable } from '../components/primitives';
import { useUnread } from '../store/unread';
import { createStyles, radius, useTheme } from '../theme';
import { UnreadCount } from './UnreadCount';

const ICONS = { Watchlists: List, News: Newspaper, Search, Alerts: Bell, More: Ellipsis };

function Tab({ name, active, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const unread = useUnread((counts) => counts[name]);
  const Icon = ICONS[name];
  const tone = active ? 'title' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={active}
      accessibilityHint={unread ? `${unread} unread` : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, active && styles.active]}>
        <Icon size={22} color={colors[tone]} />
        <UnreadCount tab={name} />
      </View>
      <Text variant="pill" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  // A list scrolls to its top on `tabPress` from its own tab.
  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          active={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  capsule: {
    width: 46,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.chrome },
}));
