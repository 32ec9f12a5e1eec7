import { SECOND } from '@fmd/core/time.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Checking the clock, unlike one timer to midnight, survives sleep and a change of time zone.
const CHECK_EVERY = 15 * SECOND;

function subscribe(listener) {
  const timer = setInterval(listener, CHECK_EVERY);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription?.remove();
  };
}

/** Draws its caller again on a new day, when a time shown without a date would pass for today's. */
export const useToday = () => useSyncExternalStore(subscribe, () => new Date().toDateString());
