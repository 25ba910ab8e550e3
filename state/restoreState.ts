import { useConnectivity } from './connectivity';
import { useDrafts } from './drafts';
import { usePreferences } from './preferences';
import { useSession } from './session';

export const PERSISTED_STORES = [useSession, usePreferences, useDrafts, useConnectivity];

export async function restoreState(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(({ persist }) => persist.rehydrate()));
}
