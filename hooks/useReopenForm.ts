import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { getOpenForm, setOpenForm } from '@/state/drafts';

/** Returns the user to the form that an app kill or an expired session interrupted. */
export function useReopenForm(): void {
  const userId = useCurrentUser().id;
  const [location] = useState(() => getOpenForm(userId));

  useEffect(() => {
    // A form that is already open has replaced the stored location since the first render.
    if (!location || getOpenForm(userId) !== location) return;
    // The form stores it again. If its record is gone, no later start leads there.
    setOpenForm(userId, undefined);
    router.navigate(location);
  }, [userId, location]);
}
