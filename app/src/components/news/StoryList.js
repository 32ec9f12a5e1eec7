import { newestFirst } from '@fmd/core/news.js';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useOpenStory } from '../../hooks/useOpenStory';
import { useWatchQuotes } from '../../hooks/useQuotes';
import { READING_WIDTH, space } from '../../theme';
import { Button, Loading, Text } from '../primitives';
import { shownRics, StoryCard } from './StoryCard';

const TOP_ZONE = 40;
// Prices are asked for in steps of this many stories, so that scrolling seldom changes the set.
const QUOTE_STEP = 10;
const NOT_ANCHORED = { disabled: true };
// Switched on mid-scroll, iOS corrects against the view that it last held, and the list jumps.
const ANCHORED = Platform.select({ ios: NOT_ANCHORED, default: {} });

const keyOf = ({ id }) => id;

function Footer({ hasOlder, older }) {
  const online = useOnline();
  if (hasOlder && online && !older.isError) return <Loading />;
  return (
    <View style={styles.footer}>
      <Text variant="note" tone="muted">
        {hasOlder ? 'Older stories could not be loaded.' : 'There are no older stories.'}
      </Text>
      {hasOlder ? <Button kind="secondary" label="Retry" onPress={() => older.mutate()} /> : null}
    </View>
  );
}

/** While the user reads further down, new stories wait behind a pill and the list holds still. */
export function StoryList({ feed, older, onRefresh }) {
  const list = useRef();
  const [heldTop, setHeldTop] = useState(null);
  const [step, setStep] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const stories = useMemo(() => {
    const held = heldTop ? feed.stories.filter((story) => newestFirst(story, heldTop) >= 0) : [];
    // After a long absence the feed starts again, and none of the held stories is left.
    return held.length > 0 ? held : feed.stories;
  }, [feed.stories, heldTop]);
  const waiting = feed.stories.length - stories.length;
  const open = useOpenStory(stories);

  useScrollToTop(list);
  useWatchQuotes(stories.slice(step * QUOTE_STEP, (step + 3) * QUOTE_STEP).flatMap(shownRics));
  const followView = useCallback(({ viewableItems: [first] }) => {
    if (first) setStep(Math.floor(first.index / QUOTE_STEP));
  }, []);
  // By id, as the list does not redraw a card whose index alone has changed.
  const leadId = stories[0].id;
  const renderItem = useCallback(
    ({ item }) => <StoryCard story={item} lead={item.id === leadId} onOpen={open} />,
    [leadId, open],
  );

  const holdBelowTop = ({ nativeEvent }) =>
    setHeldTop(nativeEvent.contentOffset.y > TOP_ZONE ? stories[0] : null);

  function showNew() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setHeldTop(null);
  }

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        testID="stories"
        data={stories}
        keyExtractor={keyOf}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        // Further down, a story that is withdrawn above the reader must not move the page.
        maintainVisibleContentPosition={heldTop ? ANCHORED : NOT_ANCHORED}
        onScroll={holdBelowTop}
        onViewableItemsChanged={followView}
        onEndReached={() => feed.hasOlder && !older.isPending && older.mutate()}
        onEndReachedThreshold={1.5}
        ListFooterComponent={<Footer hasOlder={feed.hasOlder} older={older} />}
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
  footer: { alignItems: 'center', gap: space.md, padding: space.xl },
});
