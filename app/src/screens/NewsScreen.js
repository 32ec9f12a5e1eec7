import { useIsFocused } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { NewsFilters } from '../components/news/NewsFilters';
import { StoryList } from '../components/news/StoryList';
import { EmptyState, NotUpdating, QueryState } from '../components/primitives';
import { useFilteredNews } from '../hooks/useNews';
import { useReadingNews } from '../hooks/useNewsStream';
import { useMarkNewsSeen } from '../hooks/useReadMarks';
import { TabScreen } from '../layout/TabScreen';

export function NewsScreen() {
  const { query, older, filter, setFilter, lists } = useFilteredNews();
  useReadingNews();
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
      <NotUpdating query={query} subject="News" />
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
