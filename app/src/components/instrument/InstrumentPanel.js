import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstrument } from '../../hooks/useInstruments';
import { useWatchQuotes } from '../../hooks/useQuotes';
import { Page } from '../../layout/StackScreen';
import { space } from '../../theme';
import { RelatedNews } from '../news/RelatedNews';
import { Button, EmptyState, Loading, QueryState } from '../primitives';
import { AddToListSheet } from '../watchlists/AddToListSheet';
import { ChartSection } from './ChartSection';
import { KeyStatistics } from './KeyStatistics';
import { PriceHeader } from './PriceHeader';

function Actions({ instrument: { ric, companyId } }) {
  const { navigate } = useNavigation();
  const [adding, setAdding] = useState(false);
  return (
    <View style={styles.actions}>
      <Button label="Add to watchlist" onPress={() => setAdding(true)} style={styles.main} />
      <Button
        label="Create alert"
        kind="secondary"
        onPress={() => navigate('AlertEditor', { ric })}
        style={styles.action}
      />
      {companyId ? (
        <Button
          label="Company"
          kind="secondary"
          onPress={() => navigate('Company', { id: companyId })}
          style={styles.action}
        />
      ) : null}
      <AddToListSheet ric={ric} visible={adding} onClose={() => setAdding(false)} />
    </View>
  );
}

export function InstrumentPanel({ ric }) {
  const instrument = useInstrument(ric, ric);
  const poll = useWatchQuotes([ric], ric);

  if (!instrument) {
    const unknown = <EmptyState title={`${ric} is not available`} note="Search for its name." />;
    return (
      <QueryState query={poll}>{(quotes) => (quotes.length ? <Loading /> : unknown)}</QueryState>
    );
  }
  return (
    <Page key={ric}>
      <PriceHeader instrument={instrument} />
      <ChartSection instrument={instrument} />
      <Actions instrument={instrument} />
      <KeyStatistics instrument={instrument} />
      <RelatedNews ric={ric} />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { width: '100%' },
  action: { flex: 1 },
});
