import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { openFire } from '../../hooks/useAlerts';
import { createStyles, radius, space, useTheme } from '../../theme';
import { RuledRow, Tag, Text, Touchable } from '../primitives';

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
const EMAIL_TONES = { retrying: 'delayed', unavailable: 'delayed', failed: 'danger' };

const describeDelivery = ({ push, email }) =>
  [push && `Push ${DELIVERY[push]}`, email && `Email ${DELIVERY[email]}`]
    .filter(Boolean)
    .join(' · ') || 'History only';

function DigestLines({ payload: { items, more }, onOpen }) {
  const { colors } = useTheme();
  return (
    <View>
      {items.map((item, index) => (
        <RuledRow key={index} label={item.title} note={item.body} onPress={() => onOpen(item)}>
          <ChevronRight size={16} color={colors.muted} />
        </RuledRow>
      ))}
      {more ? <RuledRow label={`and ${more} more`} /> : null}
    </View>
  );
}

/** What fired, when, and how it was delivered. Each line of a digest opens on its own. */
export function FireCard({ fire }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { payload, delivery } = fire;
  const open = (target) => openFire(navigate, { ...fire, payload: target });
  const Card = payload.items ? View : Touchable;
  return (
    <Card {...(!payload.items && { onPress: () => open(payload) })} style={styles.card}>
      <View style={styles.head}>
        <Text variant="row" tone="title" tabular style={styles.grow}>
          {payload.title}
        </Text>
        {fire.read ? null : <Tag label="New" />}
      </View>
      {payload.items ? (
        <DigestLines payload={payload} onOpen={open} />
      ) : (
        <Text variant="note" tabular>
          {payload.body}
        </Text>
      )}
      {payload.because ? (
        <Text variant="note" tone="muted" numberOfLines={2}>
          Your alert: {payload.because}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <Text variant="caption" tone={EMAIL_TONES[delivery.email] ?? 'muted'} style={styles.grow}>
          {describeDelivery(delivery)}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {format(Date.parse(fire.firedAt), 'HH:mm:ss')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 2,
    marginBottom: space.sm,
    padding: 14,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  foot: { flexDirection: 'row', gap: space.sm, marginTop: 6 },
  grow: { flex: 1 },
}));
