import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ROLE_NAVIGATION } from '@/constants/navigation';
import { useCurrentUser } from '@/context/CurrentUserContext';

/** Lets the first screen render and send its requests before the others do. */
export const PRELOAD_DELAY_MS = 1_000;

/** Mounts the role's other list screens unfocused. Their own queries then fill the offline cache. */
export function usePreloadTabs(): void {
  const { role } = useCurrentUser();
  const [, groupName, screenName]: (string | undefined)[] = useSegments();
  // From a screen above the tabs, router.prefetch() would create a second tab navigator.
  const focusedTab = groupName === '(tabs)' ? screenName : undefined;
  const hasPreloaded = useRef(false);

  useEffect(() => {
    if (!focusedTab || hasPreloaded.current) return;
    const timer = setTimeout(() => {
      hasPreloaded.current = true;
      const { tabs, menuItems } = ROLE_NAVIGATION[role];
      for (const name of [...tabs, ...menuItems]) {
        if (name !== focusedTab) router.prefetch(`/${name}`);
      }
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusedTab, role]);
}
