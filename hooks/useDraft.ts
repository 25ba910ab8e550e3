import { randomUUID } from 'expo-crypto';
import { useIsFocused, useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCurrentUser } from '@/context/CurrentUserContext';
import {
  getDraft,
  setDraft,
  setOpenForm,
  useHasDraft,
  type Draft,
  type FormLocation,
} from '@/state/drafts';
import { useSession } from '@/state/session';

interface DraftAccess {
  readDraft: () => Draft | undefined;
  /** Creates the draft, with its idempotency key and record version, if there is none yet. */
  updateDraft: (changes: Partial<Draft>) => Draft;
  deleteDraft: () => void;
}

function useLocation(): FormLocation {
  const segments: string[] = useSegments();
  // The pathname already contains the values of dynamic segments such as `[id]`.
  const queryParams = Object.entries(useLocalSearchParams()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return { pathname: usePathname(), params: Object.fromEntries(queryParams) };
}

/** Stores the screen's location for `useReopenForm` while it has both the focus and a draft. */
function useOpenFormTracking(userId: string, hasDraft: boolean): void {
  const isFocused = useIsFocused();
  const locationJson = JSON.stringify(useLocation());

  useEffect(() => {
    if (!isFocused || !hasDraft) return;
    setOpenForm(userId, JSON.parse(locationJson) as FormLocation);
    return () => {
      // An expired session unmounts the form, and so does Android when it destroys the activity.
      const isInterrupted =
        useSession.getState().user?.id !== userId || AppState.currentState === 'background';
      if (!isInterrupted) setOpenForm(userId, undefined);
    };
  }, [isFocused, hasDraft, userId, locationJson]);
}

/** Gives access to the signed-in user's stored draft of the form `draftKey`. */
export function useDraft(draftKey: string, recordUpdatedAt: string | undefined): DraftAccess {
  const userId = useCurrentUser().id;
  const draftId = `${userId}/${draftKey}`;
  useOpenFormTracking(userId, useHasDraft(draftId));

  // After a conflict the draft adopts the reloaded version, so that a later change conflicts again.
  useEffect(() => {
    const draft = getDraft(draftId);
    if (draft && !draft.updatedAt) setDraft(draftId, { ...draft, updatedAt: recordUpdatedAt });
  }, [draftId, recordUpdatedAt]);

  function createDraft(): Draft {
    return { editedValues: {}, idempotencyKey: randomUUID(), updatedAt: recordUpdatedAt };
  }

  return {
    readDraft: () => getDraft(draftId),
    updateDraft: (changes) => {
      const draft = { ...(getDraft(draftId) ?? createDraft()), ...changes };
      setDraft(draftId, draft);
      return draft;
    },
    deleteDraft: () => setDraft(draftId, undefined),
  };
}
