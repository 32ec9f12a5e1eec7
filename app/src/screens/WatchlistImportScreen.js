import { checkImportSize, previewImport, readSymbols } from '@fmd/core/lists/exchange.js';
import { MAX_ITEMS, ricsOf } from '@fmd/core/watchlists.js';
import { useState } from 'react';
import { Button, Field, Panel, RuledRow } from '../components/primitives';
import { matchSymbols } from '../hooks/useInstruments';
import { useWatchlists, watchlistActions } from '../hooks/useWatchlists';
import { StackScreen } from '../layout/StackScreen';
import { pickTextFile } from '../services/files';

const LEFT_OUT = {
  unmatched: 'Not found',
  repeated: 'Already in this list',
  overflow: `Over the limit of ${MAX_ITEMS}`,
};

function Preview({ preview, onAdd }) {
  const { added } = preview;
  return (
    <>
      {added.length > 0 && <Button label={`Add ${added.length} to the list`} onPress={onAdd} />}
      <Panel title={`${added.length} to add`}>
        {Object.entries(LEFT_OUT)
          .filter(([kind]) => preview[kind].length)
          .map(([kind, label]) => (
            <RuledRow key={kind} label={label} note={preview[kind].join(', ')} />
          ))}
        {added.map(({ ric, name }, index) => (
          <RuledRow key={ric} label={ric} note={name} last={index === added.length - 1} />
        ))}
      </Panel>
    </>
  );
}

export function WatchlistImportScreen({ route, navigation }) {
  const { listId } = route.params;
  const list = useWatchlists().lists.find(({ id }) => id === listId);
  const [text, setText] = useState('');
  const [{ matches, error, busy }, setOutcome] = useState({});
  const held = list ? ricsOf(list) : [];
  const preview = matches && previewImport(matches, held, MAX_ITEMS - held.length);
  const fail = ({ message }) => setOutcome({ error: message });

  function type(typed) {
    setText(typed);
    setOutcome({});
  }
  async function match(source) {
    setOutcome({ busy: true });
    setOutcome({ matches: await matchSymbols(readSymbols(source)) });
  }
  async function pick() {
    const file = await pickTextFile();
    if (!file) return;
    checkImportSize(file.size);
    await match(await file.text());
  }
  async function add() {
    const rics = preview.added.map(({ ric }) => ric);
    await watchlistActions.addItems(listId, rics);
    navigation.goBack();
  }

  return (
    <StackScreen scroll title={`Import to ${list?.name ?? 'list'}`}>
      <Field
        label="Symbols, separated by spaces or commas"
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={type}
        error={error}
      />
      <Button
        kind={preview ? 'secondary' : 'main'}
        label="Find matches"
        busy={busy}
        onPress={() => match(text).catch(fail)}
      />
      <Button kind="secondary" label="Choose a file" onPress={() => pick().catch(fail)} />
      {preview && <Preview preview={preview} onAdd={() => add().catch(fail)} />}
    </StackScreen>
  );
}
