import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { markRead, openFire, useAlertStatus, useFires } from '../../hooks/useAlerts';
import { showToast } from '../../store/toasts';
import { createStyles, radius, space } from '../../theme';
import { Button, EmptyState, QueryState, Tag, Text, Touchable } from '../primitives';

const DELIVERY = {
  waiting: 'not shown',
  shown: 'shown',
  muted: 'switched off',
  queued: 'sending',
  retrying: 'retrying',
  sent: 'sent',
  failed: 'failed',
  unavailable: 'unavailable',
};

const describeDelivery = ({ push, email }) =>
  [push && `Push ${DELIVERY[push]}`, email && `Email ${DELIVERY[email]}`]
    .filter(Boolean)
    .join(' · ') || 'History only';

function FireCard({ fire }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const troubled = ['retrying', 'failed'].includes(fire.delivery.email);
  return (
    <Touchable onPress={() => openFire(navigate, fire)} style={styles.card}>
      <View style={styles.line}>
        <Text variant="row" tone="title" style={styles.grow}>
          {fire.payload.title}
        </Text>
        {fire.read ? null : <Tag label="New" />}
      </View>
      <Text variant="note">{fire.payload.body}</Text>
      <View style={styles.line}>
        <Text variant="caption" tone={troubled ? 'danger' : 'muted'} style={styles.grow}>
          {describeDelivery(fire.delivery)}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {format(Date.parse(fire.firedAt), 'd MMM HH:mm:ss')}
        </Text>
      </View>
    </Touchable>
  );
}

export function FireHistory() {
  const styles = useStyles();
  const query = useFires();
  const unread = useAlertStatus().data?.unread;

  function list(fires) {
    if (fires.length === 0) {
      const note = 'Every alert that fires is kept here, with its price or headline.';
      return <EmptyState icon={BellRing} title="Nothing has fired yet" note={note} />;
    }
    const readAll = () => markRead(0, fires[0].seq).catch((error) => showToast(error.message));
    return (
      <FlashList
        data={fires}
        keyExtractor={(fire) => fire.id}
        renderItem={({ item }) => <FireCard fire={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        ListHeaderComponent={
          unread ? (
            <Button kind="secondary" label="Mark all read" onPress={readAll} style={styles.all} />
          ) : null
        }
      />
    );
  }
  return <QueryState query={query}>{list}</QueryState>;
}

const useStyles = createStyles(({ colors }) => ({
  list: { padding: space.lg },
  all: { marginBottom: space.md },
  card: {
    gap: space.xs,
    marginBottom: space.md,
    padding: 14,
    borderRadius: radius.row,
    backgroundColor: colors.panel,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
}));
