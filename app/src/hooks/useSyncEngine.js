import { SECOND } from '@fmd/core/time.js';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { announce } from '../services/screenReader';
import { useReachability, watchReachability } from '../store/online';
import { useSession } from '../store/session';
import { closeSync, openSync, receiveRecord, syncNow, useSync } from '../store/sync';
import { chooseTheme } from '../theme';
import { stream, useConnection } from '../ws/stream';
import { useForeground } from './useForeground';
import { useSettings } from './useSettings';

const RETRY_EVERY = 5 * SECOND;

function retry() {
  const { unsent, error } = useSync.getState();
  const behind = unsent > 0 || error || !useConnection.getState().connected;
  if (behind && useReachability.getState().online) syncNow();
}

function followConnection({ online }, before) {
  if (online === before.online) return;
  announce(online ? 'Back online' : 'Offline');
  if (!online) return;
  syncNow();
  stream.open();
  queryClient.invalidateQueries();
}

/** Runs sync, the offline cache and the watch on the connection while a subscriber is signed in. */
export function useSyncEngine() {
  const owner = useSession((session) => session.user?.id);
  const foreground = useForeground();
  const { theme } = useSettings();

  useEffect(() => {
    if (!owner) return undefined;
    openSync(owner);
    const stops = [
      watchReachability(),
      useReachability.subscribe(followConnection),
      stream.on('ready', syncNow),
      stream.on('record', receiveRecord),
      closeSync,
    ];
    return () => stops.forEach((stop) => stop());
  }, [owner]);

  useEffect(() => {
    if (!foreground) return undefined;
    if (useSync.getState().loaded) syncNow();
    const timer = setInterval(retry, RETRY_EVERY);
    return () => clearInterval(timer);
  }, [foreground]);

  useEffect(() => {
    chooseTheme(theme);
  }, [theme]);
}
