import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNews } from '../../hooks/useNews';
import { useReadingNews } from '../../hooks/useNewsStream';
import { useOpenStory } from '../../hooks/useOpenStory';
import { useWatchQuotes } from '../../hooks/useQuotes';
import { space } from '../../theme';
import { Button, QueryState, Text } from '../primitives';
import { shownRics, StoryCard } from './StoryCard';

const STEP = 5;

export function RelatedNews({ ric }) {
  const { query, older } = useNews({ ric }, { pageSize: 2 * STEP, enabled: useIsFocused() });
  useReadingNews();
  const [count, setCount] = useState(STEP);
  const { stories: loaded = [], hasOlder } = query.data ?? {};
  const stories = loaded.slice(0, count);
  const open = useOpenStory(loaded);
  useWatchQuotes(stories.slice(-4 * STEP).flatMap(shownRics));

  function showMore() {
    setCount(stories.length + STEP);
    if (hasOlder && loaded.length < stories.length + STEP) older.mutate();
  }

  return (
    <View>
      <Text role="heading" variant="heading" tone="title" style={styles.title}>
        Related news
      </Text>
      <QueryState query={query}>
        {() =>
          stories.length > 0 ? (
            stories.map((story) => <StoryCard key={story.id} story={story} onOpen={open} />)
          ) : (
            <Text variant="note" tone="muted">
              No stories about {ric} yet.
            </Text>
          )
        }
      </QueryState>
      {hasOlder || loaded.length > count ? (
        <Button
          kind="secondary"
          label={older.isError ? 'Older stories did not load. Retry' : 'More stories'}
          busy={older.isPending}
          onPress={showMore}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: space.sm } });
