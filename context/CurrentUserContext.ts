import { createContext, use } from 'react';
import { hasPermission, type Permission } from '@domain/permissions';
import type { Profile } from '@/services/api/account';

export const CurrentUserContext = createContext<Profile | null>(null);

export function useCurrentUser(): Profile {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser() was called outside CurrentUserContext');
  return user;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
