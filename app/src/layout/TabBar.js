import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Text, Touchable } from '../components/primitives';
import { createStyles, radius, useTheme } from '../theme';
import { UnreadCount } from './UnreadCount';

const ICONS = { Watchlists: List, News: Newspaper, Search, Alerts: Bell, More: Ellipsis };

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = ICONS[name];
        const active = index === state.index;
        const tone = active ? 'title' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.capsule, active && styles.active]}>
              <Icon size={22} color={colors[tone]} />
              <UnreadCount tab={name} />
            </View>
            <Text variant="pill" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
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
