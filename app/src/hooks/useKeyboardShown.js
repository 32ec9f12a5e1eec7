import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
  const held = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => held.forEach((subscription) => subscription.remove());
}

/** Always false on the web, which is not told. */
export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
