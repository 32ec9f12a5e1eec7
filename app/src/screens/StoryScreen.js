import { format } from 'date-fns';
import { openBrowserAsync } from 'expo-web-browser';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { InstrumentChips } from '../components/news/InstrumentChips';
import { Button, EmptyState, IconButton, QueryState, Text } from '../components/primitives';
import { markRead, useStory } from '../hooks/useNews';
import { Page, StackScreen } from '../layout/StackScreen';
import { shareMessage } from '../services/share';
import { showToast } from '../store/toasts';

const openOriginal = (url) =>
  openBrowserAsync(url).catch(() => showToast('The link could not be opened'));

function Story({ story, onShow }) {
  const { groupId, headline, source, published, updated, rics, body, locked, url } = story;
  useEffect(() => markRead(groupId), [groupId]);

  if (story.withdrawn) {
    return <EmptyState icon={FileX} title={`${source} has withdrawn this story`} />;
  }
  return (
    <Page>
      <Text role="heading" variant="title" tone="title" selectable>
        {headline}
      </Text>
      <Text variant="note" tone="muted">
        {source} · {format(new Date(published), 'd MMM yyyy, HH:mm')}
        {updated ? ' · Updated' : ''}
      </Text>
      {rics.length > 0 ? <InstrumentChips rics={rics} /> : null}
      {locked ? (
        <EmptyState
          icon={Lock}
          title="Premium story"
          note="Ask your administrator to add premium news to your subscription."
        />
      ) : (
        (body ?? 'The source sent only a headline.').split('\n\n').map((paragraph, index) => (
          <Text key={index} selectable style={styles.paragraph}>
            {paragraph}
          </Text>
        ))
      )}
      {url ? (
        <Button
          kind="secondary"
          label="Open the original"
          icon={ExternalLink}
          onPress={() => openOriginal(url)}
        />
      ) : null}
      {story.alsoFrom.map((copy) => (
        <Button
          key={copy.id}
          kind="secondary"
          label={`Read it from ${copy.source}`}
          onPress={() => onShow(copy.id)}
        />
      ))}
    </Page>
  );
}

export function StoryScreen({ route, navigation }) {
  const { id, ids = [] } = route.params;
  const query = useStory(id);
  const story = query.data;
  const place = ids.indexOf(id);
  const show = (other) => navigation.setParams({ id: other });
  const stepTo = (other) => ({ disabled: !other, onPress: () => show(other) });
  const share = () => shareMessage(`${story.headline} (${story.source}) ${story.url ?? ''}`.trim());

  return (
    <StackScreen
      centre={<></>}
      right={
        <>
          {place >= 0 ? (
            <>
              <IconButton label="Previous story" icon={ChevronUp} {...stepTo(ids[place - 1])} />
              <IconButton label="Next story" icon={ChevronDown} {...stepTo(ids[place + 1])} />
            </>
          ) : null}
          <IconButton
            label="Share"
            icon={Share2}
            disabled={!story || story.withdrawn}
            onPress={share}
          />
        </>
      }
    >
      <QueryState query={query}>{() => <Story key={id} story={story} onShow={show} />}</QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ paragraph: { fontSize: 16, lineHeight: 25 } });
