import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { report } from '../../hooks/useListEdits';
import { useDeletedWatchlists, useWatchlists, watchlistActions } from '../../hooks/useWatchlists';
import { confirm } from '../../store/dialogs';
import { Button, IconButton, Panel, RuledRow } from '../primitives';
import { NameSheet } from './NameForm';

export const sizeOf = ({ items }) => `${items.length} instrument${items.length === 1 ? '' : 's'}`;

async function remove({ id, name }) {
  const agreed = await confirm({
    title: `Delete ${name}?`,
    message: 'It is removed from all your devices. You can restore it here for 30 days.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (agreed) watchlistActions.remove(id).catch(report);
}

export function ManageLists({ onCreated }) {
  const { lists } = useWatchlists();
  const deleted = useDeletedWatchlists();
  const [naming, setNaming] = useState(null);
  return (
    <>
      {lists.length > 0 && (
        <Panel>
          {lists.map((list) => (
            <RuledRow
              key={list.id}
              label={list.name}
              note={sizeOf(list)}
              last={list === lists.at(-1)}
            >
              <IconButton
                label={`Rename ${list.name}`}
                icon={Pencil}
                size={18}
                onPress={() => setNaming(list)}
              />
              <IconButton
                label={`Delete ${list.name}`}
                icon={Trash}
                size={18}
                tone="danger"
                onPress={() => remove(list)}
              />
            </RuledRow>
          ))}
        </Panel>
      )}
      <Button label="New list" onPress={() => setNaming({})} />
      {deleted.length > 0 && (
        <Panel title="Recently deleted">
          {deleted.map((list) => (
            <RuledRow
              key={list.id}
              label={list.name}
              note={sizeOf(list)}
              last={list === deleted.at(-1)}
            >
              <Button
                kind="secondary"
                label="Restore"
                aria-label={`Restore ${list.name}`}
                onPress={() => watchlistActions.restore(list.id).catch(report)}
              />
            </RuledRow>
          ))}
        </Panel>
      )}
      <NameSheet list={naming} onClose={() => setNaming(null)} onCreated={onCreated} />
    </>
  );
}
