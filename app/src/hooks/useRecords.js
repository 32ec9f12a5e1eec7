import { createRecordActions } from '@fmd/core/sync/actions.js';
import { SECOND } from '@fmd/core/time.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { edit, syncNow, useSync } from '../store/sync';

/** The records of a kind with unsent edits applied. `error` is set only with nothing to show. */
export function useRecords(kind, { deleted = false } = {}) {
  const all = useSync((state) => state.records[kind.name]);
  const loaded = useSync((state) => state.loaded);
  const error = useSync((state) => (state.loaded ? null : state.error));
  const records = useMemo(
    () => (all ?? []).filter((record) => Boolean(record.deletedAt) === deleted),
    [all, deleted],
  );
  return { records, isLoading: !loaded && !error, error, refetch: syncNow };
}

export const recordActions = (kind) => createRecordActions(edit, randomUUID, kind);

/** Whether to mark a record as unsent. An edit that goes straight through never flashes the mark. */
export function useUnsentMark({ unsent }) {
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (!unsent) return undefined;
    const timer = setTimeout(() => setLingering(true), 0.5 * SECOND);
    return () => {
      clearTimeout(timer);
      setLingering(false);
    };
  }, [unsent]);
  return lingering;
}
