import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './types';

export function createAsyncStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    get: key => AsyncStorage.getItem(prefix + key),
    set: (key, value) => AsyncStorage.setItem(prefix + key, value),
    remove: key => AsyncStorage.removeItem(prefix + key),
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(prefix)));
    },
  };
}
