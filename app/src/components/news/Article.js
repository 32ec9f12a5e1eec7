import { MARKET_LABELS, SOURCE_TYPE_LABELS, TOPIC_LABELS } from '@fmd/core/news.js';
import { format } from 'date-fns';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Page } from '../../layout/StackScreen';
import { openLink } from '../../services/share';
import { createStyles, radius, space, useTheme } from '../../theme';
import { Button, EmptyState, Panel, RuledRow, Text } from '../primitives';
import { InstrumentChips } from './InstrumentChips';
import { PremiumTag } from './PremiumTag';

function Heading({ story }) {
  const styles = useStyles();
  const { headline, source, sourceType, published, updated, topics, market } = story;
  const subjects = [
    ...topics.slice(0, 2).map((topic) => TOPIC_LABELS[topic]),
    MARKET_LABELS[market],
  ];
  const time = format(new Date(published), 'EEE d MMM yyyy, HH:mm');
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Text variant="pill" tone="muted" style={styles.subjects}>
          {subjects.filter(Boolean).join('  ·  ')}
        </Text>
        {story.premium ? <PremiumTag locked={story.locked} /> : null}
      </View>
      <Text role="heading" variant="headline" tone="title" maxFontSizeMultiplier={1.25} selectable>
        {headline}
      </Text>
      <View style={styles.byline}>
        <Text variant="row" tone="title">
          {source}
        </Text>
        <Text variant="note" tone="muted" tabular>
          {[SOURCE_TYPE_LABELS[sourceType], time, updated && 'Updated'].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

function Body({ story: { body, locked, alsoFrom } }) {
  if (locked) {
    const note = alsoFrom.some((copy) => !copy.locked)
      ? 'Your subscription leaves out premium news. Another source below has this story.'
      : 'Ask your administrator to add premium news to your subscription.';
    return (
      <View>
        <EmptyState icon={Lock} title="Premium story" note={note} />
      </View>
    );
  }
  if (!body) return <Text tone="muted">The source sent only a headline.</Text>;
  return body.split('\n\n').map((paragraph, index) => (
    <Text key={index} variant="prose" selectable>
      {paragraph}
    </Text>
  ));
}

export function OtherSources({ copies, onShow }) {
  const { colors } = useTheme();
  if (copies.length === 0) return null;
  return (
    <Panel title="Also reported by">
      {copies.map(({ id, source, locked }, index) => (
        <RuledRow
          key={id}
          label={source}
          last={index === copies.length - 1}
          onPress={() => onShow(id)}
        >
          {locked ? <PremiumTag locked /> : null}
          <ChevronRight size={18} color={colors.muted} />
        </RuledRow>
      ))}
    </Panel>
  );
}

/** `onShow(id)` shows another source's copy of the story. */
export function Article({ story, onShow }) {
  const { rics, url, alsoFrom } = story;
  return (
    <Page>
      <Heading story={story} />
      {rics.length > 0 ? <InstrumentChips rics={rics} /> : null}
      <Body story={story} />
      {url ? (
        <Button
          kind="secondary"
          label="Open the original"
          icon={ExternalLink}
          onPress={() => openLink(url)}
        />
      ) : null}
      <OtherSources copies={alsoFrom} onShow={onShow} />
    </Page>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  subjects: { flex: 1, fontWeight: '700', letterSpacing: 0.4, textTransform: 'uppercase' },
  byline: { gap: 2, padding: space.md, borderRadius: radius.row, backgroundColor: colors.panel },
}));
