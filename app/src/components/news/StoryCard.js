import { useNavigation } from '@react-navigation/native';
import { format, isThisYear, isToday } from 'date-fns';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsRead } from '../../hooks/useNews';
import { createStyles, radius, space } from '../../theme';
import { Tag, Text, Touchable } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';

export const shownRics = (story) => story.rics.slice(0, 3);

function byline({ source, alsoFrom, published, updated }) {
  const time = new Date(published);
  const older = isThisYear(time) ? 'd MMM, HH:mm' : 'd MMM yyyy';
  const sources = [source, ...alsoFrom.map((copy) => copy.source)].join(', ');
  return [format(time, isToday(time) ? 'HH:mm' : older), sources, updated && 'Updated']
    .filter(Boolean)
    .join(' · ');
}

/** `siblings()` gives the ids that the story page steps through. */
export const StoryCard = memo(function StoryCard({ story, lead, siblings }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const read = useIsRead(story.groupId);

  return (
    <Touchable
      onPress={() => navigate('Story', { id: story.id, ids: siblings?.() })}
      style={[styles.card, lead && styles.lead]}
    >
      <View style={styles.top}>
        <Text variant="pill" tone="muted" numberOfLines={1} tabular style={styles.byline}>
          {byline(story)}
          {read ? ' · Read' : ''}
        </Text>
        {story.premium ? <Tag label={story.locked ? 'Locked' : 'Premium'} /> : null}
      </View>
      <Text variant={lead ? 'title' : 'row'} tone={read ? 'muted' : 'title'} numberOfLines={4}>
        {story.headline}
      </Text>
      {lead && story.body ? (
        <Text variant="note" numberOfLines={3}>
          {story.body.split('\n', 1)[0]}
        </Text>
      ) : null}
      {story.rics.length > 0 ? (
        <View style={styles.codes}>
          {shownRics(story).map((ric) => (
            <Text key={ric} variant="pill">
              {ric} <LiveChange ric={ric} />
            </Text>
          ))}
        </View>
      ) : null}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginBottom: space.sm,
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.panel,
  },
  lead: { gap: space.sm, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  byline: { flex: 1 },
  codes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
