import { ricsOf } from '@fmd/core/watchlists.js';
import { useIsFocused } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { NewsFilters } from '../components/news/NewsFilters';
import { StoryList } from '../components/news/StoryList';
import { Button, EmptyState, QueryState } from '../components/primitives';
import { useMarkNewsSeen, useNews } from '../hooks/useNews';
import { useOnline } from '../hooks/useOnline';
import { usePreference } from '../hooks/usePreference';
import { useWatchlists } from '../hooks/useWatchlists';
import { TabScreen } from '../layout/TabScreen';
import { space } from '../theme';

const RETRY_BAR = { marginHorizontal: space.md, marginBottom: space.sm };

export function NewsScreen() {
  const [saved, setFilter] = usePreference('newsFilter', {});
  const { lists } = useWatchlists();
  // A remembered watchlist may since have been deleted.
  const list = lists.find(({ id }) => id === saved.watchlist);
  const filter = { ...saved, watchlist: list?.id };
  const { query, older } = useNews(
    filter,
    list && `${ricsOf(list).sort()} ${Boolean(list.unsent)}`,
  );
  const behind = useOnline() && query.isRefetchError;
  useMarkNewsSeen(useIsFocused());

  const empty = Object.values(filter).some(Boolean)
    ? {
        title: 'No stories match',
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
          style={RETRY_BAR}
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
