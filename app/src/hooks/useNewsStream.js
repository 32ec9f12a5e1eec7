import { SECOND } from '@fmd/core/time.js';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { stream } from '../ws/stream';

// Every open app hears of every story. With none in view a fetch only feeds the tab's count.
const PAUSE_MS = { reading: 300, elsewhere: 5 * SECOND };

const useReaders = create(() => 0);

function beginReading() {
  useReaders.setState((count) => count + 1);
  return () => useReaders.setState((count) => count - 1);
}

/** Declares that this screen shows stories, which then keep pace with the wire. */
export const useReadingNews = () => useFocusEffect(beginReading);

/** Fetches as soon as the stream says that there is news. A burst makes one call at a time. */
export function useNewsStream() {
  const pauseMs = useReaders((count) => (count > 0 ? PAUSE_MS.reading : PAUSE_MS.elsewhere));
  const missed = useRef(false);
  useEffect(() => {
    let busy = false;
    let stopped = false;
    let pause;
    async function refresh() {
      missed.current = busy;
      // Coming back to the foreground fetches by itself.
      if (busy || !focusManager.isFocused()) return;
      busy = true;
      await queryClient.invalidateQueries({ queryKey: ['news'] });
      if (!stopped) pause = setTimeout(resume, pauseMs);
    }
    function resume() {
      busy = false;
      if (missed.current) refresh();
    }
    resume();
    // 'ready' follows a reconnection, during which news may have been missed.
    const stops = [stream.on('news', refresh), stream.on('ready', refresh)];
    return () => {
      stopped = true;
      clearTimeout(pause);
      for (const stop of stops) stop();
    };
  }, [pauseMs]);
}
