import * as z from 'zod/mini';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { LANGUAGES, ROLES } from '@domain/enums';
import type { Profile } from '@/services/api/account';
import { createPersistOptions } from './persistence';

interface SessionState {
  token: string | null;
  user: Profile | null;
  /** Why the last session ended; Sign-in explains an expired one. */
  endReason: 'expired' | 'signedOut' | null;
}

const storedSchema = z.union([
  z.object({
    token: z.string(),
    user: z.object({
      id: z.string(),
      email: z.string(),
      displayName: z.string(),
      role: z.enum(ROLES),
      partnerId: z.nullable(z.string()),
      partnerName: z.nullable(z.string()),
      active: z.boolean(),
      language: z.enum(LANGUAGES),
      notificationsEnabled: z.boolean(),
      companyName: z.string(),
      currency: z.string(),
      timeZone: z.string(),
      createdAt: z.string(),
      updatedAt: z.string(),
    }),
  }),
  z.object({ endReason: z.enum(['expired', 'signedOut']) }),
]);

export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({ token: null, user: null, endReason: null }),
    createPersistOptions('session', storedSchema),
  ),
);

export function useIsSignedIn(): boolean {
  return useSession((session) => session.user !== null);
}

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
