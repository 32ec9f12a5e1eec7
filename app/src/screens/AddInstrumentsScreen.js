import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../components/primitives';
import { InstrumentFinder } from '../components/search/InstrumentPicker';
import { DeletedList } from '../components/watchlists/DeletedList';
import { useWatchlists, watchlistActions } from '../hooks/useWatchlists';
import { StackScreen } from '../layout/StackScreen';
import { showToast } from '../store/toasts';
import { READING_WIDTH, space, TOUCH, useTheme } from '../theme';

/** Search in add mode. It stays open, so that several can be added in a row. */
export function AddInstrumentsScreen({ route, navigation }) {
  const { listId } = route.params;
  const { colors } = useTheme();
  const list = useWatchlists().lists.find(({ id }) => id === listId);
  if (!list) return <DeletedList title="Add instruments" />;

  const say = (message) => showToast(message, { key: 'add' });

  const add = ({ ric }) =>
    watchlistActions.addItems(listId, [ric]).then(
      () => say(`Added ${ric}`),
      (error) => say(error.message),
    );

  const renderMark = ({ ric }) =>
    list.items.some((item) => item.ric === ric) ? (
      <Check size={20} color={colors.up} />
    ) : (
      <Plus size={20} color={colors.title} />
    );

  return (
    <StackScreen
      title={`Add to ${list.name}`}
      right={
        <Touchable aria-label="Done" onPress={() => navigation.goBack()} style={styles.done}>
          <Text variant="row" tone="action">
            Done
          </Text>
        </Touchable>
      }
    >
      <View style={styles.body}>
        <InstrumentFinder onPick={add} renderMark={renderMark} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.sm },
  body: {
    flex: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
});
