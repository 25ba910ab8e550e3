import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { getDraft, setDraft, setOpenForm, type Draft } from '@/state/drafts';
import { useSession } from '@/state/session';

interface DraftAccess {
  readDraft: () => Draft | undefined;
  /** Creates the draft, with its idempotency key, if there is none yet. */
  updateDraft: (changes: Partial<Draft>) => Draft;
  deleteDraft: () => void;
}

/** Gives access to the signed-in user's stored draft of the form `draftKey`. */
export function useDraft(draftKey: string, recordUpdatedAt: string | undefined): DraftAccess {
  const userId = useCurrentUser().id;
  const draftId = `${userId}/${draftKey}`;
  const location = { pathname: usePathname(), params: useLocalSearchParams() };

  useEffect(
    () => () => {
      // The user left the form. A form that an expired session closes is reopened after sign-in.
      if (useSession.getState().user) setOpenForm(userId, undefined);
    },
    [userId],
  );

  return {
    readDraft: () => getDraft(draftId),
    updateDraft: (changes) => {
      const current = getDraft(draftId) ?? { editedValues: {}, idempotencyKey: randomUUID() };
      const draft = { ...current, updatedAt: current.updatedAt ?? recordUpdatedAt, ...changes };
      setDraft(draftId, draft);
      setOpenForm(userId, location);
      return draft;
    },
    deleteDraft: () => {
      setDraft(draftId, undefined);
      setOpenForm(userId, undefined);
    },
  };
}
