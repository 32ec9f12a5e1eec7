import { checkImportSize, previewImport, readSymbols } from '@fmd/core/lists/exchange.js';
import { MAX_ITEMS, ricsOf } from '@fmd/core/watchlists.js';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Field, Text } from '../components/primitives';
import { DeletedList } from '../components/watchlists/DeletedList';
import { ImportPreview } from '../components/watchlists/ImportPreview';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { matchSymbols } from '../hooks/useInstruments';
import { useWatchlists, watchlistActions } from '../hooks/useWatchlists';
import { StackScreen } from '../layout/StackScreen';
import { pickTextFile } from '../services/files';
import { showToast } from '../store/toasts';
import { space } from '../theme';

export function WatchlistImportScreen({ route }) {
  const { listId } = route.params;
  const list = useWatchlists().lists.find(({ id }) => id === listId);
  const [text, setText] = useState('');
  const [{ matches, error, busy }, setOutcome] = useState({});
  const leave = useDiscardGuard(Boolean(list) && text.trim() !== '');
  const asked = useRef(null);
  if (!list) return <DeletedList title="Import symbols" />;

  const held = ricsOf(list);
  const preview = matches && previewImport(matches, held, MAX_ITEMS - held.length);
  const fail = ({ message }) => setOutcome({ error: message });

  function type(typed) {
    asked.current = null;
    setText(typed);
    setOutcome({});
  }
  async function match(source) {
    const symbols = readSymbols(source);
    asked.current = symbols;
    Keyboard.dismiss();
    setOutcome({ busy: true });
    const found = await matchSymbols(symbols);
    // The text may have been edited while the server answered.
    if (asked.current === symbols) setOutcome({ matches: found });
  }
  async function pick() {
    const file = await pickTextFile();
    if (!file) return;
    checkImportSize(file.size);
    // A file's symbols join those typed, where they can be corrected.
    const typed = text.trim() ? readSymbols(text) : [];
    const joined = [...typed, ...readSymbols(await file.text())].join(', ');
    type(joined);
    await match(joined);
  }
  async function add() {
    const rics = preview.added.map(({ ric }) => ric);
    await watchlistActions.addItems(listId, rics);
    showToast(`Added ${rics.length} to ${list.name}`);
    leave();
  }

  return (
    <StackScreen scroll title={`Import to ${list.name}`}>
      <Text variant="note" tone="muted">
        Paste symbols, or choose a file: plain text, a CSV with a Symbol column, or a TradingView
        export.
      </Text>
      <Field
        label="Symbols"
        placeholder="AAPL, LSE:VOD, EURUSD"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={type}
        error={error}
      />
      <View style={styles.buttons}>
        <Button
          kind="secondary"
          label="Choose a file"
          onPress={() => pick().catch(fail)}
          style={styles.button}
        />
        <Button
          kind={preview ? 'secondary' : 'main'}
          label="Find matches"
          busy={busy}
          onPress={() => match(text).catch(fail)}
          style={styles.button}
        />
      </View>
      {preview && <ImportPreview preview={preview} onAdd={() => add().catch(fail)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
