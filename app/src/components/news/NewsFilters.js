import { MARKET_LABELS, SOURCE_TYPE_LABELS, TOPIC_LABELS } from '@fmd/core/news.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, IconButton, Pills, Sheet, Text } from '../primitives';

/** Topic pills, and a sheet for the other filters. `filter` holds only those that are set. */
export function NewsFilters({ filter, lists, onChange }) {
  const [open, setOpen] = useState(false);
  const groups = [
    ['market', 'Market', MARKET_LABELS],
    ['sourceType', 'Source', SOURCE_TYPE_LABELS],
    ['watchlist', 'Watchlist', Object.fromEntries(lists.map(({ id, name }) => [id, name]))],
  ].filter(([, , labels]) => Object.keys(labels).length > 0);
  const summary = groups.flatMap(([name, , labels]) => labels[filter[name]] ?? []).join(' · ');

  const choice = (name, labels) => ({
    value: filter[name] ?? null,
    onChange: (value) => onChange({ ...filter, [name]: value ?? undefined }),
    options: [[null, 'All'], ...Object.entries(labels)].map(([value, label]) => ({ value, label })),
  });

  return (
    <View>
      <View style={styles.row}>
        <Pills label="Topic" {...choice('topic', TOPIC_LABELS)} style={styles.topics} />
        <IconButton label="Filters" icon={SlidersHorizontal} onPress={() => setOpen(true)} />
      </View>
      {summary ? (
        <Text variant="pill" tone="muted" style={styles.summary}>
          Only {summary}
        </Text>
      ) : null}
      <Sheet visible={open} title="Filter news" onClose={() => setOpen(false)}>
        <ScrollView contentContainerStyle={styles.groups}>
          {groups.map(([name, title, labels]) => (
            <View key={name}>
              <Text variant="row" tone="title">
                {title}
              </Text>
              <Pills label={title} {...choice(name, labels)} contentStyle={styles.flush} />
            </View>
          ))}
          <Button label="Show stories" onPress={() => setOpen(false)} />
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  topics: { flexGrow: 1, flexShrink: 1 },
  summary: { paddingHorizontal: space.md, paddingBottom: space.sm },
  groups: { gap: space.md },
  flush: { paddingHorizontal: 0 },
});
