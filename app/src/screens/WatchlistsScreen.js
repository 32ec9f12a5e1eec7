import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InstrumentPanel } from '../components/instrument/InstrumentPanel';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  Loading,
  Pills,
  Text,
} from '../components/primitives';
import { ListMenu } from '../components/watchlists/ListMenu';
import { NameSheet } from '../components/watchlists/NameForm';
import { Watchlist } from '../components/watchlists/Watchlist';
import { usePreference } from '../hooks/usePreference';
import { pollNow } from '../hooks/useQuoteFeed';
import { useDeletedWatchlists, useWatchlists } from '../hooks/useWatchlists';
import { TabScreen } from '../layout/TabScreen';
import { createStyles, space } from '../theme';

const WIDE = 760;

export function WatchlistsScreen({ navigation }) {
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE;
  const [beside, setBeside] = useState(null);
  const { lists, isLoading, error, refetch } = useWatchlists();
  const restorable = useDeletedWatchlists().length > 0;
  const [chosenId, choose] = usePreference('watchlist');
  const [naming, setNaming] = useState(null);
  const list = lists.find(({ id }) => id === chosenId) ?? lists[0];
  const shown = list?.items.find(({ ric }) => ric === beside) ?? list?.items[0];
  const add = () => navigation.navigate('AddInstruments', { listId: list.id });
  const importSymbols = () => navigation.navigate('WatchlistImport', { listId: list.id });
  const open = useCallback(
    (ric) => (wide ? setBeside(ric) : navigation.navigate('Instrument', { ric })),
    [navigation, wide],
  );
  const refresh = useCallback(() => Promise.allSettled([refetch(), pollNow()]), [refetch]);

  function withoutLists() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isLoading) return <Loading />;
    return (
      <EmptyState
        icon={List}
        title="No watchlists yet"
        note="Make a list to follow prices here and on your other devices."
        action={{ label: 'Create a watchlist', onPress: () => setNaming({}) }}
      >
        {restorable ? (
          <Button
            kind="secondary"
            label="Manage lists"
            onPress={() => navigation.navigate('WatchlistEdit')}
          />
        ) : null}
      </EmptyState>
    );
  }

  return (
    <TabScreen>
      {list ? (
        <View style={styles.panes}>
          <View style={[styles.list, wide && shown && styles.narrowed]}>
            <View style={styles.picker}>
              <Pills
                label="Lists"
                options={lists.map(({ id, name }) => ({ value: id, label: name }))}
                value={list.id}
                onChange={choose}
                style={styles.pills}
              />
              <IconButton label="Add instruments" icon={Plus} onPress={add} />
              <ListMenu
                key={list.id}
                list={list}
                onCreated={choose}
                onImport={importSymbols}
                onRefresh={refresh}
              />
            </View>
            <Watchlist
              key={list.id}
              list={list}
              chosen={wide ? shown?.ric : undefined}
              onAdd={add}
              onImport={importSymbols}
              onOpen={open}
              onRefresh={refresh}
            />
          </View>
          {wide && shown && (
            <View style={styles.detail}>
              <Text role="heading" variant="title" tone="title" style={styles.symbol}>
                {shown.ric}
              </Text>
              <InstrumentPanel key={shown.ric} ric={shown.ric} />
            </View>
          )}
        </View>
      ) : (
        withoutLists()
      )}
      <NameSheet list={naming} onClose={() => setNaming(null)} onCreated={choose} />
    </TabScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1, minWidth: 0 },
  narrowed: { minWidth: 370, maxWidth: 460 },
  detail: { flex: 1.5, minWidth: 0, borderLeftWidth: 1, borderColor: colors.line },
  symbol: { paddingTop: space.md, textAlign: 'center' },
  picker: { flexDirection: 'row', alignItems: 'center' },
  pills: { flexGrow: 1, flexShrink: 1 },
}));
