import { placeToRestore, withRemoved } from '@fmd/core/lists/arrange.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { useEffect, useMemo, useRef } from 'react';
import { showToast } from '../store/toasts';
import { watchlistActions } from './useWatchlists';

export const report = (refusal) => showToast(refusal.message);

/** Edits of one list's rows. A refusal is shown, and each removal has its own undo. */
export function useListEdits(list) {
  const { id } = list;
  const current = useRef([]);
  const remembered = useRef([]);
  useEffect(() => {
    current.current = ricsOf(list);
  }, [list]);

  return useMemo(() => {
    function remove(ric) {
      remembered.current = withRemoved(current.current, remembered.current);
      const undo = () => {
        const index = placeToRestore(ric, remembered.current, current.current);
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
  }, [id]);
}
