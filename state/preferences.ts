import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '@domain/enums';
import { createPersistOptions } from './persistence';

interface PreferencesState {
  language: Language;
}

export const usePreferences = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({ language: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en' }),
    createPersistOptions('preferences'),
  ),
);

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
}
