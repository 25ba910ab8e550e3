import type { ReactNode } from 'react';

export function StageQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
