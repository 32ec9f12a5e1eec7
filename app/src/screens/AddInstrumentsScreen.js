import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/primitives';
import { InstrumentFinder } from '../components/search/InstrumentPicker';
import { useWatchlists, watchlistActions } from '../hooks/useWatchlists';
import { StackScreen } from '../layout/StackScreen';
import { showToast } from '../store/toasts';
import { space, useTheme } from '../theme';

/** Search in add mode. It stays open, so that several can be added in a row. */
export function AddInstrumentsScreen({ route, navigation }) {
  const { listId } = route.params;
  const { colors } = useTheme();
  const list = useWatchlists().lists.find(({ id }) => id === listId);
  const say = (message) => showToast(message, { key: 'add' });

  const add = ({ ric }) =>
    watchlistActions.addItems(listId, [ric]).then(
      () => say(`Added ${ric}`),
      (error) => say(error.message),
    );

  const renderMark = ({ ric }) =>
    list?.items.some((item) => item.ric === ric) ? (
      <Check size={20} color={colors.up} />
    ) : (
      <Plus size={20} color={colors.title} />
    );

  return (
    <StackScreen
      title={`Add to ${list?.name ?? 'list'}`}
      right={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <View style={styles.body}>
        <InstrumentFinder onPick={add} renderMark={renderMark} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: space.lg, paddingTop: space.md },
});
