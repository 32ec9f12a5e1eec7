import { FlashList } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStreamedQuotes } from '../../hooks/useQuotes';
import { READING_WIDTH, space } from '../../theme';
import { Button, ErrorState, Loading } from '../primitives';
import { shownRics, StoryCard } from './StoryCard';

const TOP_ZONE = 60;
const QUOTE_STEP = 10;
const NO_ANCHORING = { disabled: true };

const isAbove = (story, top) => (story.position - top.position || story.seq - top.seq) > 0;

/** While the user reads further down, new stories wait behind a pill and the list holds still. */
export function StoryList({ feed, older, onRefresh }) {
  const list = useRef();
  const [heldTop, setHeldTop] = useState(null);
  const [step, setStep] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const stories = heldTop ? feed.stories.filter((story) => !isAbove(story, heldTop)) : feed.stories;
  const waiting = feed.stories.length - stories.length;

  useStreamedQuotes(stories.slice(step * QUOTE_STEP, (step + 3) * QUOTE_STEP).flatMap(shownRics));
  const followView = useCallback(({ viewableItems: [first] }) => {
    if (first) setStep(Math.floor(first.index / QUOTE_STEP));
  }, []);
  const siblings = useCallback(() => feed.stories.map(({ id }) => id), [feed.stories]);

  function showNew() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setHeldTop(null);
  }

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  const footer = older.isError ? (
    <ErrorState error={older.error} onRetry={older.mutate} />
  ) : (
    <Loading />
  );

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={stories}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <StoryCard story={item} lead={index === 0} siblings={siblings} />
        )}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={NO_ANCHORING}
        onScroll={({ nativeEvent }) =>
          setHeldTop(nativeEvent.contentOffset.y > TOP_ZONE ? (heldTop ?? stories[0]) : null)
        }
        onViewableItemsChanged={followView}
        onEndReached={() => feed.hasOlder && !older.isPending && older.mutate()}
        ListFooterComponent={feed.hasOlder ? footer : null}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      {waiting > 0 ? (
        <Button
          label={waiting === 1 ? '1 new story' : `${waiting} new stories`}
          icon={ArrowUp}
          onPress={showNew}
          style={styles.pill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: space.md },
  pill: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
