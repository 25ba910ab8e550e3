import { normalizeWidth } from '../../domain/textInput.ts';

const INSIGNIFICANT_SPACE = /(?<![a-z0-9]) | (?![a-z0-9])/g;

/** Returns `name` without case, character width, or spaces other than one between Latin words. */
export function getNameKey(name: string): string {
  return normalizeWidth(name).toLowerCase().replace(/\s+/g, ' ').replace(INSIGNIFICANT_SPACE, '');
}
