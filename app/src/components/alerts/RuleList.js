import { MAX_RULES } from '@fmd/core/alerts/rules.js';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import { useAlertStatus, useRules } from '../../hooks/useAlerts';
import { useInstruments } from '../../hooks/useInstruments';
import { useWatchQuotes } from '../../hooks/useQuotes';
import { useWatchlists } from '../../hooks/useWatchlists';
import { space } from '../../theme';
import { EmptyState, ErrorState, Loading, Text } from '../primitives';
import { CardList } from './CardList';
import { RuleRow } from './RuleRow';

export function RuleList() {
  const { navigate } = useNavigation();
  const { records: rules, isLoading, error, refetch } = useRules();
  const { lists } = useWatchlists();
  const states = useAlertStatus().data?.states;
  const rics = rules.flatMap((rule) => rule.ric ?? []);
  const instruments = useInstruments(rics, 'alerts');
  useWatchQuotes(rics, 'alerts');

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
    <CardList
      data={[...rules].reverse()}
      renderItem={({ item: rule }) => (
        <RuleRow
          rule={rule}
          instrument={instruments[rule.ric]}
          list={lists.find((list) => list.id === rule.watchlistId)}
          state={states?.[rule.id]}
        />
      )}
      ListFooterComponent={
        <Text variant="note" tone="muted" tabular style={styles.count}>
          {rules.length} of {MAX_RULES} alerts
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ count: { paddingVertical: space.sm, textAlign: 'center' } });
