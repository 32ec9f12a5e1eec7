import { ricsOf } from '@fmd/core/watchlists.js';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWatchlists, watchlistActions } from '../../hooks/useWatchlists';
import { showToast } from '../../store/toasts';
import { RuledRow, Sheet, Text } from '../primitives';
import { NameForm } from './NameForm';

function Choices({ ric, onClose }) {
  const { lists } = useWatchlists();
  const [naming, setNaming] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function add(id, name) {
    await watchlistActions.addItems(id, [ric]);
    showToast(`Added ${ric} to ${name}`);
    onClose();
  }

  if (naming || !lists.length) {
    const create = async (name) => add(await watchlistActions.create(name), name);
    return <NameForm submitLabel="Create and add" onSubmit={create} />;
  }
  return (
    <>
      {refusal && (
        <Text role="alert" variant="note" tone="danger">
          {refusal.message}
        </Text>
      )}
      <ScrollView>
        {lists.map((list) => (
          <RuledRow
            key={list.id}
            label={list.name}
            note={ricsOf(list).includes(ric) ? `Holds ${ric}` : undefined}
            onPress={() => add(list.id, list.name).catch(setRefusal)}
          />
        ))}
        <RuledRow last label="New list" onPress={() => setNaming(true)} />
      </ScrollView>
    </>
  );
}

export function AddToListSheet({ ric, visible, onClose }) {
  return (
    <Sheet visible={visible} title={`Add ${ric} to a list`} onClose={onClose}>
      <Choices ric={ric} onClose={onClose} />
    </Sheet>
  );
}
