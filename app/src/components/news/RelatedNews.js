import { View } from 'react-native';
import { useNews } from '../../hooks/useNews';
import { useStreamedQuotes } from '../../hooks/useQuotes';
import { space } from '../../theme';
import { QueryState, Text } from '../primitives';
import { shownRics, StoryCard } from './StoryCard';

const SHOWN = 5;

export function RelatedNews({ ric }) {
  const { query } = useNews({ ric });
  const stories = query.data?.stories.slice(0, SHOWN) ?? [];
  const siblings = () => stories.map(({ id }) => id);
  useStreamedQuotes(stories.flatMap(shownRics));

  return (
    <View>
      <Text role="heading" variant="heading" tone="title" style={{ marginBottom: space.sm }}>
        Related news
      </Text>
      <QueryState query={query}>
        {() =>
          stories.length > 0 ? (
            stories.map((story) => <StoryCard key={story.id} story={story} siblings={siblings} />)
          ) : (
            <Text variant="note" tone="muted">
              No stories about {ric} yet.
            </Text>
          )
        }
      </QueryState>
    </View>
  );
}
