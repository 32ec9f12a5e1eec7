import { MESSAGES } from '@fmd/core/errors.js';
import { countMovers } from '@fmd/core/lists/arrange.js';
import { memo } from 'react';
import { View } from 'react-native';
import { useFeedMode } from '../../hooks/useQuoteFeed';
import { useSurvey } from '../../hooks/useQuotes';
import { createStyles, radius, space } from '../../theme';
import { Button, Text } from '../primitives';

const MODES = {
  streaming: { label: 'Streaming', tone: 'up' },
  polling: { label: 'Polling every 5 s', tone: 'delayed' },
  offline: { label: 'Not connected', tone: 'stale' },
};
const UNSENT = { label: 'Edits not sent yet', tone: 'delayed' };

function Movers({ rics }) {
  const styles = useStyles();
  const counts = useSurvey((held) => JSON.stringify(countMovers(rics.map(held))));
  const { risers, fallers } = JSON.parse(counts);
  if (!risers && !fallers) {
    return (
      <Text variant="pill" tone="muted">
        {rics.length === 1 ? '1 instrument' : `${rics.length} instruments`}
      </Text>
    );
  }
  return (
    <>
      <Text variant="pill" tone="up" tabular>{`${risers} up`}</Text>
      <View style={styles.breadth}>
        <View style={[styles.up, { flex: risers }]} />
        <View style={[styles.down, { flex: fallers }]} />
      </View>
      <Text variant="pill" tone="down" tabular>{`${fallers} down`}</Text>
    </>
  );
}

/** Risers and fallers, and how prices are arriving, which is apart from any price's own state. */
export const ListSummary = memo(function ListSummary({ rics, unsent, failed, onRetry }) {
  const styles = useStyles();
  const mode = useFeedMode();
  const { label, tone } = unsent ? UNSENT : MODES[mode];
  if (failed && mode !== 'offline') {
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
      <Movers rics={rics} />
      <View style={styles.connection}>
        <View style={[styles.dot, styles[tone]]} />
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const ROW = { flexDirection: 'row', alignItems: 'center' };

const useStyles = createStyles(({ colors }) => ({
  line: { ...ROW, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
  grow: { flex: 1 },
  breadth: {
    flexDirection: 'row',
    flexShrink: 1,
    width: 56,
    height: 4,
    gap: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  connection: { ...ROW, marginLeft: 'auto', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  up: { backgroundColor: colors.up },
  down: { backgroundColor: colors.down },
  delayed: { backgroundColor: colors.delayed },
  stale: { backgroundColor: colors.stale },
}));
