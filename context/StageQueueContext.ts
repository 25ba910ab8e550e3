import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { StageQueue } from '@/services/offline/StageQueue';
import type { QueueEntry } from '@/services/offline/StageQueueStorage';

export const StageQueueContext = createContext<StageQueue | null>(null);

export function useStageQueue(): StageQueue {
  const queue = use(StageQueueContext);
  if (!queue) throw new Error('useStageQueue() was called outside StageQueueContext');
  return queue;
}

/** Returns the signed-in user's unsent and refused stage changes, oldest first. */
export function useQueueEntries(): QueueEntry[] {
  return useStore(useStageQueue().state, ({ entries }) => entries);
}

/** Returns the uploaded fraction of the change `changeId`, or undefined unless it is being sent. */
export function useUploadProgress(changeId: string | undefined): number | undefined {
  return useStore(useStageQueue().state, ({ progressById }) =>
    changeId ? progressById[changeId] : undefined,
  );
}

export function useIsUploading(): boolean {
  return useStore(useStageQueue().state, ({ entries, progressById }) =>
    entries.some(({ id }) => progressById[id] !== undefined),
  );
}
