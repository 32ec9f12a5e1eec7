import * as SecureStore from 'expo-secure-store';

/** Keeps the session between launches, in the Keychain or the Android Keystore. */
export const vault = {
  usesCookie: false,
  read: async (key) => JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null'),
  write: (key, value) =>
    value ? SecureStore.setItemAsync(key, JSON.stringify(value)) : SecureStore.deleteItemAsync(key),
};
