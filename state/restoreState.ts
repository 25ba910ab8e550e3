import { useConnectivity } from './connectivity';
import { useDrafts } from './drafts';
import { usePreferences } from './preferences';
import { useSession } from './session';

export const PERSISTED_STORES = [useSession, usePreferences, useDrafts, useConnectivity];

let activeRestore: Promise<unknown> | undefined;

/**
 * The root layout and the background task can call this concurrently. They share one run, because
 * a second `rehydrate()` makes the first one resolve without having loaded any state.
 */
export async function restoreState(): Promise<void> {
  activeRestore ??= Promise.all(PERSISTED_STORES.map(({ persist }) => persist.rehydrate()));
  await activeRestore;
  activeRestore = undefined;
}
