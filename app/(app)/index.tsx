import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ROLE_NAVIGATION } from '@/constants/navigation';
import { useCurrentUser } from '@/context/CurrentUserContext';

export default function HomeRedirect(): ReactNode {
  return <Redirect href={`/${ROLE_NAVIGATION[useCurrentUser().role].tabs[0]}`} />;
}
