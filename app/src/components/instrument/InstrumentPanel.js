import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { useInstrument, useInstrumentsQuery } from '../../hooks/useInstruments';
import { useDatedClose, useWatchQuotes } from '../../hooks/useQuotes';
import { Page } from '../../layout/StackScreen';
import { RelatedNews } from '../news/RelatedNews';
import { EmptyState, QueryState } from '../primitives';
import { Actions } from './Actions';
import { ChartSection } from './ChartSection';
import { KeyStatistics } from './KeyStatistics';
import { placesOfClose } from './precision';
import { PriceHeader } from './PriceHeader';
import { isValued } from './statistics';

/** `datedClose` is the last price of an instrument that no feed quotes. */
const Details = memo(function Details({ listed, datedClose }) {
  const instrument = useMemo(
    () => ({ ...listed, decimals: listed.decimals ?? (datedClose && placesOfClose(datedClose)) }),
    [listed, datedClose],
  );
  return (
    <Page>
      <PriceHeader instrument={instrument} />
      <ChartSection instrument={instrument} dated={Boolean(datedClose) || isValued(instrument)} />
      <Actions instrument={instrument} />
      <KeyStatistics instrument={instrument} />
      <RelatedNews ric={instrument.ric} />
    </Page>
  );
});

function Unknown({ ric }) {
  const { navigate } = useNavigation();
  const search = () => navigate('Tabs', { screen: 'Search' }, { pop: true });
  return (
    <EmptyState
      icon={SearchX}
      title={`${ric} is not available`}
      note="Its symbol may have changed. Search for its name."
      action={{ label: 'Search', onPress: search }}
    />
  );
}

export function InstrumentPanel({ ric }) {
  const listed = useInstrument(ric, ric);
  const lookUp = useInstrumentsQuery([ric], ric);
  useWatchQuotes([ric], ric);
  const datedClose = useDatedClose(ric);

  if (listed) return <Details key={ric} listed={listed} datedClose={datedClose} />;
  return <QueryState query={lookUp}>{() => <Unknown ric={ric} />}</QueryState>;
}
