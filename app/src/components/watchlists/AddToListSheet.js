import { ricsOf } from '@fmd/core/watchlists.js';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWatchlists, watchlistActions } from '../../hooks/useWatchlists';
import { showToast } from '../../store/toasts';
import { useTheme } from '../../theme';
import { FieldError, Loading, RuledRow, Sheet } from '../primitives';
import { sizeOf } from './ManageLists';
import { NameForm } from './NameForm';

function Choices({ ric, onClose }) {
  const { colors } = useTheme();
  const { lists, isLoading } = useWatchlists();
  const [naming, setNaming] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function add(id, name) {
    await watchlistActions.addItems(id, [ric]);
    showToast(`Added ${ric} to ${name}`);
    onClose();
  }

  if (isLoading) return <Loading />;
  if (naming || !lists.length) {
    const create = async (name) => add(await watchlistActions.create(name), name);
    return <NameForm submitLabel="Create and add" onSubmit={create} />;
  }
  return (
    <>
      <FieldError message={refusal?.message} />
      <ScrollView>
        {lists.map((list) => (
          <RuledRow
            key={list.id}
            label={list.name}
            note={ricsOf(list).includes(ric) ? `Holds ${ric}` : sizeOf(list)}
            onPress={() => add(list.id, list.name).catch(setRefusal)}
          >
            {ricsOf(list).includes(ric) ? (
              <Check size={20} color={colors.up} />
            ) : (
              <Plus size={20} color={colors.title} />
            )}
          </RuledRow>
        ))}
        <RuledRow last label="New list" onPress={() => setNaming(true)}>
          <ListPlus size={20} color={colors.title} />
        </RuledRow>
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
