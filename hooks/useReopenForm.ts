import { router } from 'expo-router';
import { useEffect } from 'react';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { getOpenForm } from '@/state/drafts';

/** Returns the user to the form that an app kill or an expired session interrupted. */
export function useReopenForm(): void {
  const userId = useCurrentUser().id;
  useEffect(() => {
    const location = getOpenForm(userId);
    if (location) router.push(location);
  }, [userId]);
}
