import AsyncStorage from '@react-native-async-storage/async-storage';

/** The device's key-value storage, as core/sync/shelf.js expects it. */
export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) =>
    keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : [],
  write: (key, text) => AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};
