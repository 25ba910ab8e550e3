import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Only the fields of `schema` are read back, and stored state that fails it is ignored.
 * Stored state must open in every later release: a new field is optional in `schema`, and
 * `version` is raised only together with `migrate`.
 */
export function createPersistOptions<State>(
  name: string,
  schema: z.ZodMiniType<Partial<NoInfer<State>>>,
): PersistOptions<State> {
  return {
    name: `pactbook.${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
    // restoreState() loads every store before the first screen renders.
    skipHydration: true,
  };
}
