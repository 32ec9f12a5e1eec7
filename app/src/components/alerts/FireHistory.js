import { useNavigation } from '@react-navigation/native';
import { format, isToday, isYesterday } from 'date-fns';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { markRead, useAlertStatus, useFires } from '../../hooks/useAlerts';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../store/toasts';
import { space, TOUCH } from '../../theme';
import { Button, EmptyState, NotUpdating, QueryState, Text, Touchable } from '../primitives';
import { CardList } from './CardList';
import { FireCard } from './FireCard';

function dayOf({ firedAt }) {
  const at = Date.parse(firedAt);
  if (isToday(at)) return 'Today';
  return isYesterday(at) ? 'Yesterday' : format(at, 'EEEE d MMMM');
}

/** Marks only what this device has listed, so that a fire arriving meanwhile stays new. */
function MarkAllRead({ newest }) {
  const unread = useAlertStatus().data?.unread;
  if (!unread) return null;
  const readAll = () => markRead(0, newest.seq).catch((error) => showToast(error.message));
  return (
    <Touchable onPress={readAll} style={styles.target}>
      <Text variant="row" tone="title">
        Mark all read
      </Text>
    </Touchable>
  );
}

function Fires({ fires, query }) {
  useToday();
  function renderFire({ item, index }) {
    const day = dayOf(item);
    const opensDay = index === 0 || day !== dayOf(fires[index - 1]);
    return (
      <>
        {opensDay ? (
          <View style={styles.day}>
            <Text role="heading" variant="row" tone="muted" style={styles.dayName}>
              {day}
            </Text>
            {index === 0 ? <MarkAllRead newest={item} /> : null}
          </View>
        ) : null}
        <FireCard fire={item} />
      </>
    );
  }
  const loadOlder = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <CardList
      data={fires}
      renderItem={renderFire}
      onEndReached={loadOlder}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button label="Show older" busy={query.isFetchingNextPage} onPress={loadOlder} />
        ) : null
      }
    />
  );
}

export function FireHistory() {
  const { navigate } = useNavigation();
  const query = useFires();
  return (
    <>
      <NotUpdating query={query} subject="History" />
      <QueryState query={query}>
        {(fires) =>
          fires.length > 0 ? (
            <Fires fires={fires} query={query} />
          ) : (
            <EmptyState
              icon={BellRing}
              title="Nothing has fired yet"
              note="Alerts that fire are kept here for 90 days, with their price or headline."
              action={{ label: 'Create an alert', onPress: () => navigate('AlertEditor') }}
            />
          )
        }
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  dayName: { flex: 1 },
  target: { minHeight: TOUCH, justifyContent: 'center', paddingLeft: space.md },
});
