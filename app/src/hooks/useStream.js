import { SECOND } from '@fmd/core/time.js';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accessToken } from '../api/tokens';
import { stream } from '../ws/stream';
import { useForeground } from './useForeground';

/** Keeps the socket open and its token fresh while signed in. */
export function useStream() {
  const foreground = useForeground();

  useEffect(() => {
    // Checking the clock, unlike one long timer, survives the device's sleep.
    const timer = setInterval(() => accessToken().catch(() => {}), 5 * SECOND);
    stream.open();
    return () => {
      clearInterval(timer);
      stream.close();
    };
  }, []);

  useEffect(() => {
    focusManager.setFocused(foreground);
    if (foreground) stream.open();
  }, [foreground]);
}
