import { SECOND } from '@fmd/core/time.js';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import {
  agePolledQuotes,
  ageQuotes,
  forgetQuotes,
  keepStreamed,
  receiveQuotes,
} from '../store/quotes';
import { followQuotes, renewSnapshot } from '../ws/quotes';
import { stream, useConnection } from '../ws/stream';
import { useForeground } from './useForeground';
import { useOnline } from './useOnline';

export const pollNow = () => queryClient.invalidateQueries({ queryKey: ['quotes'] });

function startAfresh() {
  ageQuotes();
  renewSnapshot();
  pollNow();
}

/** Feeds the quote store from the socket, and ages it whenever updates may have been missed. */
export function useQuoteFeed() {
  const foreground = useForeground();
  const online = useOnline();

  useEffect(() => {
    const stops = [
      followQuotes({
        onQuotes: (quotes) => receiveQuotes(quotes, 'streamed'),
        onWatched: keepStreamed,
      }),
      stream.on('closed', startAfresh),
      // Without `realtime` the user reads another book, which may lack some of these prices.
      stream.on('user', startAfresh),
    ];
    const timer = setInterval(() => agePolledQuotes(), SECOND);
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(timer);
      forgetQuotes();
    };
  }, []);

  // On the way back too: a reply may have landed just before the device stopped the app.
  useEffect(() => ageQuotes(), [foreground, online]);
}

/** How prices reach this device: 'streaming', 'polling' or 'offline'. */
export function useFeedMode() {
  const connected = useConnection((state) => state.connected);
  if (!useOnline()) return 'offline';
  return connected ? 'streaming' : 'polling';
}
