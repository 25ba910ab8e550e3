import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getProfile, revokeSession, updateProfile, type Profile } from '@/services/api/account';
import type { BodyOf } from '@/services/api/types';
import { useIsOnline } from '@/state/connectivity';
import { usePreferences } from '@/state/preferences';
import { endSession, updateSessionUser } from '@/state/session';

const PROFILE_KEY = ['profile'];

export function useUpdateProfile(): UseMutationResult<Profile, Error, BodyOf<'updateProfile'>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

/** Keeps the stored user current, and tells the server which language to write to this user in. */
export function useProfileSync(): void {
  const { data: profile } = useQuery({ queryKey: PROFILE_KEY, queryFn: getProfile });
  const { mutate: saveProfile } = useUpdateProfile();
  const language = usePreferences((preferences) => preferences.language);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (profile) updateSessionUser(profile);
  }, [profile]);

  useEffect(() => {
    if (isOnline && profile && profile.language !== language) saveProfile({ language });
  }, [isOnline, profile, language, saveProfile]);
}

/** Signs out at once. If the server cannot be reached, the token expires at its idle timeout. */
export function signOut(): void {
  void Promise.allSettled([revokeSession()]);
  endSession('signedOut');
}
