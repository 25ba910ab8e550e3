import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Stored state must open in every later release: raise `version` only together with `migrate`. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name: `pactbook.${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreState() loads every store before the first screen renders.
    skipHydration: true,
  };
}
