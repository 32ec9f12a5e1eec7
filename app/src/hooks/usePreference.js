import { useCallback } from 'react';
import { setPreference, usePreferences } from '../store/preferences';

/** Like `useState` with a plain value, but kept for this user on this device. */
export function usePreference(key, fallback) {
  const value = usePreferences((values) => values[key]);
  return [value ?? fallback, useCallback((next) => setPreference(key, next), [key])];
}
