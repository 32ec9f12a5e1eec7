import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useAlertStatus, useRules } from '../../hooks/useAlerts';
import { useInstruments } from '../../hooks/useInstruments';
import { useWatchQuotes } from '../../hooks/useQuotes';
import { useWatchlists } from '../../hooks/useWatchlists';
import { Page } from '../../layout/StackScreen';
import { space } from '../../theme';
import { EmptyState, ErrorState, Loading } from '../primitives';
import { RuleRow } from './RuleRow';

export function RuleList() {
  const { navigate } = useNavigation();
  const { records: rules, isLoading, error, refetch } = useRules();
  const { lists } = useWatchlists();
  const status = useAlertStatus();
  const rics = rules.flatMap((rule) => rule.ric ?? []);
  const instruments = useInstruments(rics);
  useWatchQuotes(rics);

  if (isLoading) return <Loading />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (rules.length === 0) {
    return (
      <EmptyState
        icon={Bell}
        title="No alerts yet"
        note="Hear when a price crosses your level, or a story breaks."
        action={{ label: 'Create an alert', onPress: () => navigate('AlertEditor') }}
      />
    );
  }
  return (
    <Page>
      <View style={styles.rows}>
        {rules.map((rule) => (
          <RuleRow
            key={rule.id}
            rule={rule}
            instrument={instruments[rule.ric]}
            list={lists.find((list) => list.id === rule.watchlistId)}
            state={status.data?.states[rule.id]}
            now={status.dataUpdatedAt}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
