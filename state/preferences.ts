import { getLocales } from 'expo-localization';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { LANGUAGES, type Language } from '@domain/enums';
import { createPersistOptions } from './persistence';

const preferencesSchema = z.object({ language: z.enum(LANGUAGES), isAppLockEnabled: z.boolean() });

/** Settings of this phone, whoever is signed in. */
type PreferencesState = z.infer<typeof preferencesSchema>;

export const usePreferences = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      language: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en',
      isAppLockEnabled: false,
    }),
    createPersistOptions('preferences', z.partial(preferencesSchema)),
  ),
);

export function setAppLockEnabled(isAppLockEnabled: boolean): void {
  usePreferences.setState({ isAppLockEnabled });
}

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
}
