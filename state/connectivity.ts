import * as z from 'zod/mini';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

interface ConnectivityState {
  isOnline: boolean;
  lastSyncedAt: string | null;
}

// `isOnline` is not read back: every start tries the network first.
const storedSchema = z.object({ lastSyncedAt: z.nullable(z.iso.datetime()) });

export const useConnectivity = create<ConnectivityState>()(
  persist(
    (): ConnectivityState => ({ isOnline: true, lastSyncedAt: null }),
    createPersistOptions('connectivity', storedSchema),
  ),
);

export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isOnline);
}

export function markSynced(): void {
  useConnectivity.setState({ isOnline: true, lastSyncedAt: new Date().toISOString() });
}

export function markOffline(): void {
  useConnectivity.setState({ isOnline: false });
}
