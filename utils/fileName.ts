import { getToday } from './companyTime';

/** Keeps a name of three-byte Chinese characters below the file systems' limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;

/** Returns `<title>_<today>.<extension>`. `title` may contain any text that a user typed. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = [...title.replace(UNSAFE_CHARACTERS, '_')].slice(0, MAX_TITLE_LENGTH).join('');
  return `${safeTitle}_${getToday()}.${extension}`;
}
