import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

interface ConnectivityState {
  isOnline: boolean;
  lastSyncedAt: string | null;
}

export const useConnectivity = create<ConnectivityState>()(
  persist((): ConnectivityState => ({ isOnline: true, lastSyncedAt: null }), {
    ...createPersistOptions<ConnectivityState>('connectivity'),
    // Every start tries the network first.
    partialize: (state) => ({ ...state, isOnline: true }),
  }),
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
