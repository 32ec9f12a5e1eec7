import { MARKET_LABELS, SOURCE_TYPE_LABELS, TOPIC_LABELS } from '@fmd/core/news.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, READING_WIDTH, space, TOUCH, useTheme } from '../../theme';
import { Capsules } from '../alerts/Capsules';
import { Button, IconButton, Pills, Sheet, Text, Touchable } from '../primitives';

function SetFilter({ label, onRemove }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`Remove filter ${label}`} onPress={onRemove} style={styles.target}>
      <View style={styles.set}>
        <Text variant="pill" tone="title" numberOfLines={1} style={styles.setLabel}>
          {label}
        </Text>
        <X size={14} color={colors.title} />
      </View>
    </Touchable>
  );
}

/** Topic pills, and a sheet for the other filters, which show under the pills once they are set. */
export function NewsFilters({ filter, lists, onChange }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const groups = [
    ['watchlist', 'Watchlist', Object.fromEntries(lists.map(({ id, name }) => [id, name]))],
    ['market', 'Market', MARKET_LABELS],
    ['sourceType', 'Source', SOURCE_TYPE_LABELS],
  ].filter(([, , labels]) => Object.keys(labels).length > 0);
  const inUse = groups.filter(([name]) => filter[name]);

  const choose = (name, value) => onChange({ ...filter, [name]: value ?? undefined });
  const choice = (name, labels) => ({
    value: filter[name] ?? null,
    onChange: (value) => choose(name, value),
    options: [[null, name === 'watchlist' ? 'All news' : 'All'], ...Object.entries(labels)].map(
      ([value, label]) => ({ value, label }),
    ),
  });

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <Pills label="Topic" {...choice('topic', TOPIC_LABELS)} style={styles.topics} />
        <View style={styles.rule} />
        <IconButton
          label="Filters"
          icon={SlidersHorizontal}
          size={20}
          onPress={() => setOpen(true)}
        />
      </View>
      {inUse.length > 0 ? (
        <View style={styles.inUse}>
          {inUse.map(([name, , labels]) => (
            <SetFilter key={name} label={labels[filter[name]]} onRemove={() => choose(name)} />
          ))}
        </View>
      ) : null}
      <Sheet visible={open} title="Filter news" onClose={close}>
        <ScrollView contentContainerStyle={styles.groups}>
          {groups.map(([name, title, labels]) => (
            <Capsules key={name} label={title} {...choice(name, labels)} />
          ))}
        </ScrollView>
        <View style={styles.actions}>
          <Button kind="secondary" label="Reset" onPress={() => onChange({})} />
          <Button label="Show stories" onPress={close} style={styles.main} />
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  topics: { flexGrow: 1, flexShrink: 1 },
  rule: { width: 1, height: 30, backgroundColor: colors.line },
  inUse: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
  target: { maxWidth: '100%', minHeight: TOUCH, justifyContent: 'center' },
  set: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.chrome,
  },
  setLabel: { flexShrink: 1 },
  groups: { gap: space.md },
  actions: { flexDirection: 'row', gap: space.sm, paddingTop: space.lg },
  main: { flex: 1 },
}));
