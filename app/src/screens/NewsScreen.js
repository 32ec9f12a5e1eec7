import { useIsFocused } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet } from 'react-native';
import { NewsFilters } from '../components/news/NewsFilters';
import { StoryList } from '../components/news/StoryList';
import { Button, EmptyState, QueryState } from '../components/primitives';
import { useFilteredNews } from '../hooks/useNews';
import { useOnline } from '../hooks/useOnline';
import { useMarkNewsSeen } from '../hooks/useReadMarks';
import { TabScreen } from '../layout/TabScreen';
import { space } from '../theme';

export function NewsScreen() {
  const { query, older, filter, setFilter, lists } = useFilteredNews();
  const behind = useOnline() && query.isRefetchError;
  useMarkNewsSeen(useIsFocused() ? query.data?.cursor : undefined);

  const empty = Object.values(filter).some(Boolean)
    ? {
        title: 'No stories match',
        note: 'New stories that pass these filters will appear here.',
        action: { label: 'Clear filters', onPress: () => setFilter({}) },
      }
    : { title: 'No stories yet', note: 'Stories appear here as they are published.' };

  return (
    <TabScreen>
      <NewsFilters filter={filter} lists={lists} onChange={setFilter} />
      {behind ? (
        <Button
          kind="secondary"
          label="News is not updating. Retry"
          onPress={() => query.refetch()}
          style={styles.retry}
        />
      ) : null}
      <QueryState query={query}>
        {(feed) =>
          feed.stories.length > 0 ? (
            <StoryList
              key={JSON.stringify(filter)}
              feed={feed}
              older={older}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState icon={Newspaper} {...empty} />
          )
        }
      </QueryState>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  retry: { marginHorizontal: space.md, marginBottom: space.sm },
});
