import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Profile } from '@/services/api/account';
import { createPersistOptions } from './persistence';

interface SessionState {
  token: string | null;
  user: Profile | null;
  /** Why the last session ended; Sign-in explains an expired one. */
  endReason: 'expired' | 'signedOut' | null;
}

export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({ token: null, user: null, endReason: null }),
    createPersistOptions('session'),
  ),
);

export function startSession(session: { token: string; user: Profile }): void {
  useSession.setState({ ...session, endReason: null });
}

/** Ignores a late answer about a user who is no longer signed in. */
export function updateSessionUser(user: Profile): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export function endSession(endReason: 'expired' | 'signedOut'): void {
  useSession.setState({ token: null, user: null, endReason });
}
