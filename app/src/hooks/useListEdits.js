import { placeToRestore, withRemoved } from '@fmd/core/lists/arrange.js';
import { WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { useMemo } from 'react';
import { useSync } from '../store/sync';
import { showToast } from '../store/toasts';
import { watchlistActions } from './useWatchlists';

export const report = (refusal) => showToast(refusal.message);

function createListEdits(id) {
  let remembered = [];

  // Read from the store, since an undo may come after the list has left the screen.
  function current() {
    const list = useSync.getState().records[WATCHLISTS.name]?.find((one) => one.id === id);
    return list ? ricsOf(list) : [];
  }

  function remove(ric) {
    remembered = withRemoved(current(), remembered);
    const undo = () => {
      const index = placeToRestore(ric, remembered, current());
      watchlistActions.addItems(id, [ric], { index }).catch(report);
    };
    const offerUndo = () =>
      showToast(`Removed ${ric}`, { action: { label: 'Undo', onPress: undo } });
    return watchlistActions.removeItem(id, ric).then(offerUndo, report);
  }

  return {
    remove,
    move: (ric, index) => watchlistActions.moveItem(id, ric, index).catch(report),
    setView: (viewMode) => watchlistActions.setView(id, viewMode).catch(report),
  };
}

/** Edits of one list's rows. A refusal is shown, and each removal has its own undo. */
export const useListEdits = (id) => useMemo(() => createListEdits(id), [id]);
