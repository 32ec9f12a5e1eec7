import * as SecureStore from 'expo-secure-store';

// The background check for alerts runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session between launches, in the Keychain or the Android Keystore. */
export const vault = {
  usesCookie: false,
  read: async (key) => JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null'),
  write: (key, value) =>
    value
      ? SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS)
      : SecureStore.deleteItemAsync(key),
};
