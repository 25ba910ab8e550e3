import { createContext, use } from 'react';
import { sectionColors } from '@/constants/theme';

/** The color of the current screen's section, which its buttons, chips and tabs share. */
export const AccentColorContext = createContext<string>(sectionColors.clients);

export function useAccentColor(): string {
  return use(AccentColorContext);
}
