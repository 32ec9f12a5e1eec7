import { createWatchlistActions } from '@fmd/core/sync/actions.js';
import { WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { randomUUID } from 'expo-crypto';
import { edit } from '../store/sync';
import { useRecords } from './useRecords';

export function useWatchlists() {
  const { records, ...status } = useRecords(WATCHLISTS);
  return { lists: records, ...status };
}

export const useDeletedWatchlists = () => useRecords(WATCHLISTS, { deleted: true }).records;

export const watchlistActions = createWatchlistActions(edit, randomUUID);
