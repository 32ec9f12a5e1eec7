import { formatPrice } from '@fmd/core/prices/format.js';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useDoubt } from '../../hooks/useDoubt';
import { useOpenStory } from '../../hooks/useOpenStory';
import { useQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { useTheme } from '../../theme';
import { Move } from '../news/Move';
import { shownRics, StoryCard } from '../news/StoryCard';
import { EmptyState, RuledRow, Text } from '../primitives';
import { InstrumentRow } from './InstrumentRow';
import { ResultGroup } from './ResultGroup';

export const NoMatches = () => (
  <EmptyState icon={Search} title="No matches" note="Check the spelling, or try the symbol." />
);

function Price({ instrument }) {
  const quote = useQuote(instrument.ric);
  const doubtful = useDoubt(instrument.ric);
  if (!quote) return null;
  return (
    <View style={styles.price}>
      <Text variant="row" tone={doubtful ? 'stale' : 'text'} tabular>
        {formatPrice(quote.last, instrument)}
      </Text>
      <Move ric={instrument.ric} style={styles.move} />
    </View>
  );
}

/** `onOpen()` is told when any result is opened. */
export function SearchResults({ instruments, companies, news, onOpen }) {
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const openStory = useOpenStory(news);
  useWatchQuotes([...instruments.map(({ ric }) => ric), ...news.flatMap(shownRics)]);
  const noting =
    (open) =>
    (...target) => {
      onOpen();
      open(...target);
    };
  const open = noting(navigate);

  if (instruments.length + companies.length + news.length === 0) return <NoMatches />;
  return (
    <>
      <ResultGroup title="Instruments" records={instruments} preview={5}>
        {(instrument) => (
          <InstrumentRow
            key={instrument.ric}
            instrument={instrument}
            onPress={() => open('Instrument', { ric: instrument.ric })}
          >
            <Price instrument={instrument} />
          </InstrumentRow>
        )}
      </ResultGroup>
      <ResultGroup title="Companies" records={companies} preview={3}>
        {({ id, name, sector, country }) => (
          <RuledRow
            key={id}
            label={name}
            note={[sector, country].filter(Boolean).join(' · ')}
            onPress={() => open('Company', { id })}
          >
            <ChevronRight size={18} color={colors.muted} />
          </RuledRow>
        )}
      </ResultGroup>
      <ResultGroup title="News" records={news} preview={news.length}>
        {(story) => <StoryCard key={story.id} story={story} onOpen={noting(openStory)} />}
      </ResultGroup>
    </>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  move: { textAlign: 'right' },
});
