import { countMovers } from '@fmd/core/lists/arrange.js';
import { MESSAGES } from '@fmd/core/errors.js';
import { StyleSheet, View } from 'react-native';
import { useFeedMode } from '../../hooks/useQuoteFeed';
import { space } from '../../theme';
import { Button, Text } from '../primitives';

const MODES = { streaming: 'Streaming', polling: 'Polling every 5 s', offline: 'Not connected' };

/** Risers and fallers, and how prices are arriving, which is apart from any price's own state. */
export function ListSummary({ quotes, unsent, failed, onRetry }) {
  const mode = useFeedMode();
  const { risers, fallers } = countMovers(quotes);
  if (failed && mode === 'polling') {
    return (
      <View role="alert" style={styles.line}>
        <Text variant="note" tone="danger" style={styles.grow}>
          {MESSAGES.unavailable}
        </Text>
        <Button kind="secondary" label="Retry" onPress={onRetry} />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Text variant="pill" tone="up" tabular>{`▲ ${risers} up`}</Text>
      <Text variant="pill" tone="down" tabular style={styles.grow}>{`▼ ${fallers} down`}</Text>
      <Text variant="caption" tone={mode === 'streaming' ? 'muted' : 'delayed'}>
        {unsent ? `Edits not sent yet · ${MODES[mode]}` : MODES[mode]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  grow: { flex: 1 },
});
