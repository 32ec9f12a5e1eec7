import { memo, useMemo } from 'react';
import { useInstrument } from '../../hooks/useInstruments';
import { useDatedClose, useWatchQuotes } from '../../hooks/useQuotes';
import { Page } from '../../layout/StackScreen';
import { RelatedNews } from '../news/RelatedNews';
import { EmptyState, Loading, QueryState } from '../primitives';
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

export function InstrumentPanel({ ric }) {
  const listed = useInstrument(ric, ric);
  const poll = useWatchQuotes([ric], ric);
  const datedClose = useDatedClose(ric);

  if (listed) return <Details key={ric} listed={listed} datedClose={datedClose} />;
  const unknown = <EmptyState title={`${ric} is not available`} note="Search for its name." />;
  return (
    <QueryState query={poll}>{(quotes) => (quotes.length ? <Loading /> : unknown)}</QueryState>
  );
}
