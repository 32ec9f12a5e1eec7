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

/** Browser tabs share their storage and take turns. A phone has one process and no such lock. */
export const exclusively = (name, work) =>
  globalThis.navigator?.locks ? globalThis.navigator.locks.request(name, work) : work();
