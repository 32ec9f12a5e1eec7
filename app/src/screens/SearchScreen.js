import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryState } from '../components/primitives';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchBox } from '../components/search/SearchBox';
import { SearchResults } from '../components/search/SearchResults';
import { useRecentSearches, useSearch } from '../hooks/useSearch';
import { TabScreen } from '../layout/TabScreen';
import { READING_WIDTH, space } from '../theme';

export function SearchScreen() {
  const [text, setText] = useState('');
  const { remember } = useRecentSearches();
  const query = useSearch(text);
  const typed = text.trim();

  const box = (
    <SearchBox
      autoFocus
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => remember(typed)}
      placeholder="Search"
      style={styles.box}
    />
  );

  return (
    <TabScreen centre={box}>
      <ScrollView
        // New results start from the top.
        key={typed}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.page}
      >
        {typed ? (
          <QueryState query={query}>
            {(results) => <SearchResults {...results} onOpen={() => remember(typed)} />}
          </QueryState>
        ) : (
          <RecentSearches onPick={setText} />
        )}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, marginVertical: space.xs },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.md,
  },
});
