import { useQueueEntries } from '@/context/StageQueueContext';
import type { Store } from '@/services/api/stores';

/**
 * Returns the stage that `store` will be in once its queued changes are sent. While a refused
 * change blocks them, that is its stage on the server.
 */
export function useExpectedStage(store: Store): { stage: number; isBlocked: boolean } {
  const entries = useQueueEntries().filter(({ storeId }) => storeId === store.id);
  const isBlocked = entries.some(({ refusal }) => refusal);
  const lastEntry = entries.at(-1);
  return { stage: lastEntry && !isBlocked ? lastEntry.toStage : store.stage, isBlocked };
}
