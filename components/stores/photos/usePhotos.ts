import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { buildAuthorizedSource } from '@/services/api/httpClient';

export interface Photo {
  path: string;
  full: ImageSource;
  thumbnail: ImageSource;
}

/** Returns the image sources of photos that the `PhotoPicker` keeps on this phone. */
export function useLocalPhotos(photoPaths: string[]): Photo[] {
  const { photoPicker } = useAdapters();
  return useMemo(
    () =>
      photoPaths.map((path) => {
        const source = { uri: photoPicker.getUri(path) };
        return { path, full: source, thumbnail: source };
      }),
    [photoPaths, photoPicker],
  );
}

/** Returns the image sources of a stage event's API paths, with the user's bearer token. */
export function useServerPhotos(photoPaths: string[]): Photo[] {
  return useMemo(
    () =>
      photoPaths.map((path) => ({
        path,
        full: buildAuthorizedSource(path),
        thumbnail: buildAuthorizedSource(`${path}/thumbnail`),
      })),
    [photoPaths],
  );
}
