import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/state/connectivity';

/** A button that leads to a write, and is therefore disabled while the app is offline. */
export function WriteButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactNode {
  const isOnline = useIsOnline();
  return <Button {...props} disabled={disabled || !isOnline} />;
}
