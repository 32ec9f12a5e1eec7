import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';
import { Article, OtherSources } from '../components/news/Article';
import { StorySteps } from '../components/news/StorySteps';
import { EmptyState, IconButton, QueryState } from '../components/primitives';
import { useStory } from '../hooks/useNews';
import { useReadingNews } from '../hooks/useNewsStream';
import { markRead } from '../hooks/useReadMarks';
import { Page, StackScreen } from '../layout/StackScreen';
import { shareMessage } from '../services/share';

const share = ({ headline, source, url }) =>
  shareMessage([`${headline} (${source})`, url].filter(Boolean).join('\n'));

function Story({ story, onShow }) {
  useEffect(() => markRead(story.groupId), [story.groupId]);
  if (!story.withdrawn) return <Article story={story} onShow={onShow} />;
  return (
    <Page>
      <EmptyState icon={FileX} title={`${story.source} has withdrawn this story`} />
      <OtherSources copies={story.alsoFrom} onShow={onShow} />
    </Page>
  );
}

export function StoryScreen({ route, navigation }) {
  const { id, ids = [] } = route.params;
  // Reading another source's copy keeps the story's place in its list.
  const [copy, setCopy] = useState(null);
  const shownId = copy?.of === id ? copy.id : id;
  const query = useStory(shownId, { enabled: useIsFocused() });
  useReadingNews();
  const story = query.data;

  const shareButton = (
    <IconButton
      label="Share"
      icon={Share2}
      disabled={!story || story.withdrawn}
      onPress={() => share(story)}
    />
  );

  return (
    <StackScreen title="Story" right={shareButton}>
      <QueryState query={query}>
        {() => (
          <Story key={shownId} story={story} onShow={(other) => setCopy({ id: other, of: id })} />
        )}
      </QueryState>
      <StorySteps ids={ids} id={id} onShow={(other) => navigation.setParams({ id: other })} />
    </StackScreen>
  );
}
