import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRead } from '../../hooks/useReadMarks';
import { useToday } from '../../hooks/useToday';
import { createStyles, radius, space, useTheme } from '../../theme';
import { Text, Touchable } from '../primitives';
import { sourcesOf, storyTime } from './byline';
import { Move } from './Move';
import { PremiumTag } from './PremiumTag';

const SHOWN_CODES = 3;

export const shownRics = (story) => story.rics.slice(0, SHOWN_CODES);

function Codes({ story }) {
  const styles = useStyles();
  const more = story.rics.length - SHOWN_CODES;
  return (
    <View style={styles.codes}>
      {shownRics(story).map((ric) => (
        <View key={ric} style={styles.code}>
          <Text variant="pill" tone="title" numberOfLines={1} style={styles.ric}>
            {ric}
          </Text>
          <Move ric={ric} />
        </View>
      ))}
      {more > 0 ? (
        <Text variant="pill" tone="muted">
          +{more}
        </Text>
      ) : null}
    </View>
  );
}

function Wash() {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.chrome, colors.panel]} style={StyleSheet.absoluteFill} />;
}

/** The `lead` card is larger, and opens with the story's first paragraph. */
export const StoryCard = memo(function StoryCard({ story, lead, onOpen }) {
  const styles = useStyles();
  const read = useIsRead(story.groupId);
  useToday();
  const notes = [sourcesOf(story), story.updated && 'Updated', read && 'Read'].filter(Boolean);

  return (
    <Touchable onPress={() => onOpen(story.id)} style={[styles.card, lead && styles.lead]}>
      {lead ? <Wash /> : null}
      <View style={styles.top}>
        <Text variant="pill" tone={read ? 'muted' : 'title'} tabular style={styles.time}>
          {storyTime(story.published)}
        </Text>
        <Text variant="pill" tone="muted" numberOfLines={1} style={styles.sources}>
          {notes.join(' · ')}
        </Text>
        {story.premium ? <PremiumTag locked={story.locked} style={styles.corner} /> : null}
      </View>
      <Text
        variant={lead ? 'title' : 'body'}
        tone={read ? 'muted' : 'title'}
        numberOfLines={4}
        style={!lead && styles.headline}
      >
        {story.headline}
      </Text>
      {lead && story.body ? (
        <Text variant="note" numberOfLines={3}>
          {story.body.slice(0, 400).split('\n', 1)[0]}
        </Text>
      ) : null}
      {story.rics.length > 0 ? <Codes story={story} /> : null}
    </Touchable>
  );
});

const PADDING = space.md;

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginBottom: 6,
    paddingHorizontal: PADDING,
    paddingVertical: 10,
    gap: space.xs,
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  lead: { gap: space.sm, paddingBottom: PADDING },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { fontWeight: '700' },
  sources: { flex: 1 },
  // Pulled out through the card's padding into its corner.
  corner: {
    alignSelf: 'flex-start',
    marginTop: -10,
    marginRight: -PADDING,
    borderRadius: 0,
    borderBottomLeftRadius: radius.field,
  },
  headline: { fontWeight: '600' },
  codes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 2 },
  code: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  ric: { flexShrink: 1, fontWeight: '600' },
}));
