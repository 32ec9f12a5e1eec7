import { SECOND } from '@fmd/core/time.js';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import {
  ageAllQuotes,
  agePolledQuotes,
  forgetQuotes,
  keepStreamed,
  receiveQuotes,
} from '../store/quotes';
import { followQuotes } from '../ws/quotes';
import { stream, useConnection } from '../ws/stream';
import { useForeground } from './useForeground';
import { useOnline } from './useOnline';

export const pollNow = () => queryClient.invalidateQueries({ queryKey: ['quotes'] });

/** Feeds the quote store from the socket, and ages it whenever updates may have been missed. */
export function useQuoteFeed() {
  const foreground = useForeground();
  const online = useOnline();

  useEffect(() => {
    const stopFollowing = followQuotes({
      onQuotes: (quotes) => receiveQuotes(quotes, 'streamed'),
      onWatched: keepStreamed,
    });
    const stopClosed = stream.on('closed', () => {
      ageAllQuotes();
      pollNow();
    });
    const timer = setInterval(() => agePolledQuotes(), 5 * SECOND);
    return () => {
      stopFollowing();
      stopClosed();
      clearInterval(timer);
      forgetQuotes();
    };
  }, []);

  useEffect(() => {
    if (!foreground || !online) ageAllQuotes();
  }, [foreground, online]);
}

/** How prices reach this device: 'streaming', 'polling' or 'offline'. */
export function useFeedMode() {
  const connected = useConnection((state) => state.connected);
  if (!useOnline()) return 'offline';
  return connected ? 'streaming' : 'polling';
}
