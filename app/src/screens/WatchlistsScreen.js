import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, IconButton, Loading, Pills } from '../components/primitives';
import { ListMenu } from '../components/watchlists/ListMenu';
import { NameSheet } from '../components/watchlists/ManageLists';
import { Watchlist } from '../components/watchlists/Watchlist';
import { usePreference } from '../hooks/usePreference';
import { useWatchlists } from '../hooks/useWatchlists';
import { TabScreen } from '../layout/TabScreen';

export function WatchlistsScreen({ navigation }) {
  const { lists, isLoading, error, refetch } = useWatchlists();
  const [chosenId, choose] = usePreference('watchlist');
  const [menuOpen, setMenuOpen] = useState(false);
  const [naming, setNaming] = useState(null);
  const list = lists.find(({ id }) => id === chosenId) ?? lists[0];
  const add = () => navigation.navigate('AddInstruments', { listId: list.id });
  const open = useCallback((ric) => navigation.navigate('Instrument', { ric }), [navigation]);

  function withoutLists() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isLoading) return <Loading />;
    return (
      <EmptyState
        icon={List}
        title="No watchlists yet"
        note="Make a list to follow prices here and on your other devices."
        action={{ label: 'Create a watchlist', onPress: () => setNaming({}) }}
      />
    );
  }

  return (
    <TabScreen>
      {list ? (
        <>
          <View style={styles.picker}>
            <Pills
              label="Lists"
              options={lists.map(({ id, name }) => ({ value: id, label: name }))}
              value={list.id}
              onChange={choose}
              style={styles.pills}
            />
            <IconButton label="Add instruments" icon={Plus} onPress={add} />
            <IconButton
              label="List menu"
              icon={EllipsisVertical}
              onPress={() => setMenuOpen(true)}
            />
          </View>
          <Watchlist key={list.id} list={list} onAdd={add} onOpen={open} onRefresh={refetch} />
          <ListMenu
            list={list}
            visible={menuOpen}
            onClose={() => setMenuOpen(false)}
            onName={setNaming}
          />
        </>
      ) : (
        withoutLists()
      )}
      <NameSheet list={naming} onClose={() => setNaming(null)} onCreated={choose} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center' },
  pills: { flexGrow: 1, flexShrink: 1 },
});
