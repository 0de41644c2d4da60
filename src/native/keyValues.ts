import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/types/storage';

export const keyValues: KeyValueStore = {
  async loadAll() {
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return Object.fromEntries(
      pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])),
    );
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  // The library's own clear() fails on iOS when nothing has been stored.
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
