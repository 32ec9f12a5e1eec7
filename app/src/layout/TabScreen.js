import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Avatar } from '../components/more/Avatar';
import { Text, Touchable } from '../components/primitives';
import { useSession } from '../store/session';
import { useUnread } from '../store/unread';
import { createStyles, radius, space, TOUCH, useTheme } from '../theme';
import { HeaderBar } from './HeaderBar';
import { UnreadCount } from './UnreadCount';

/** A tab's frame: avatar, search capsule (or `centre` in its place) and bell over the content. */
export function TabScreen({ centre, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const name = useSession((session) => session.user?.displayName ?? '');

  return (
    <View style={styles.screen}>
      <HeaderBar>
        <Touchable aria-label="Profile" onPress={() => navigate('More')} style={styles.target}>
          <Avatar name={name} />
        </Touchable>
        {centre ?? (
          <Touchable onPress={() => navigate('Search')} style={styles.search}>
            <View style={styles.capsule}>
              <Search size={16} color={colors.muted} />
              <Text variant="note" tone="muted" numberOfLines={1}>
                Search markets and news
              </Text>
            </View>
          </Touchable>
        )}
        <Touchable
          aria-label="Open alerts"
          onPress={() => navigate('Alerts', useUnread.getState().Alerts ? { view: 'history' } : {})}
          style={styles.target}
        >
          <View style={styles.disc}>
            <Bell size={18} color={colors.onAction} />
            <UnreadCount tab="Alerts" />
          </View>
        </Touchable>
      </HeaderBar>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  search: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
  capsule: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
