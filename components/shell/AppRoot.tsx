import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AdaptersContext, type Adapters } from '@/context/AdaptersContext';
import { routeContext } from './routeContext';

export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
