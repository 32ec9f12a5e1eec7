import History from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Panel, QueryState, RuledRow } from '../components/primitives';
import { InstrumentRow, NoMatches } from '../components/search/InstrumentPicker';
import { SearchBox } from '../components/search/SearchBox';
import { usePreference } from '../hooks/usePreference';
import { useSearch } from '../hooks/useSearch';
import { Page } from '../layout/StackScreen';
import { TabScreen } from '../layout/TabScreen';
import { useTheme } from '../theme';

const NONE = [];
const RECENT = 8;

function Group({ title, records, children }) {
  return records.length > 0 ? <Panel title={title}>{records.map(children)}</Panel> : null;
}

function Results({ instruments, companies, news, open }) {
  if (instruments.length + companies.length + news.length === 0) return <NoMatches />;
  return (
    <>
      <Group title="Instruments" records={instruments}>
        {(found) => (
          <InstrumentRow
            key={found.ric}
            instrument={found}
            onPress={() => open('Instrument', { ric: found.ric })}
          />
        )}
      </Group>
      <Group title="Companies" records={companies}>
        {({ id, name, sector }) => (
          <RuledRow key={id} label={name} note={sector} onPress={() => open('Company', { id })} />
        )}
      </Group>
      <Group title="News" records={news}>
        {({ id, headline, source }) => (
          <RuledRow key={id} label={headline} note={source} onPress={() => open('Story', { id })} />
        )}
      </Group>
    </>
  );
}

export function SearchScreen({ navigation }) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [recent, setRecent] = usePreference('recentSearches', NONE);
  const query = useSearch(text);
  const typed = text.trim();

  function open(screen, params) {
    setRecent([typed, ...recent.filter((earlier) => earlier !== typed)].slice(0, RECENT));
    navigation.navigate(screen, params);
  }

  const box = (
    <SearchBox
      autoFocus
      value={text}
      onChangeText={setText}
      placeholder="Search"
      style={styles.box}
    />
  );

  return (
    <TabScreen centre={box}>
      <Page>
        {typed ? (
          <QueryState query={query}>{(results) => <Results {...results} open={open} />}</QueryState>
        ) : (
          <Group title="Recent" records={recent}>
            {(earlier) => (
              <RuledRow key={earlier} label={earlier} onPress={() => setText(earlier)}>
                <History size={18} color={colors.muted} />
              </RuledRow>
            )}
          </Group>
        )}
        {!typed && recent.length === 0 ? (
          <EmptyState
            icon={Search}
            title="Search everything"
            note="Instruments, companies and news."
          />
        ) : null}
      </Page>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
