import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

/** Each photo is a JPEG that is kept under its path until `deletePhotos` is called. */
export interface PhotoPicker {
  /** Returns the new photo's path, or no path if the user cancels. */
  takePhoto(): Promise<string[] | 'denied'>;
  pickPhotos(maxCount: number): Promise<string[]>;
  getUri(photoPath: string): string;
  /** Returns the value to append to a `FormData`, or undefined if the photo no longer exists. */
  createUploadPart(photoPath: string): Blob | undefined;
  deletePhotos(photoPaths: string[]): void;
  openSettings(): Promise<void>;
}

const PHOTO_DIRECTORY = 'stage-photos';
const MAX_EDGE_PIXELS = 2_048;
const JPEG_QUALITY = 0.75;

/** A photo's path is relative, because iOS moves the document directory when the app is upgraded. */
function getPhotoFile(photoPath: string): File {
  return new File(Paths.document, photoPath);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

function deletePhotos(photoPaths: string[]): void {
  for (const photoPath of photoPaths) deleteFile(getPhotoFile(photoPath));
}

/** Returns the URI of a resized JPEG copy in the cache directory. */
async function resizeToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can be 0, or ignore the orientation.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_EDGE_PIXELS) });
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Nine decoded photos would exhaust the memory before the garbage collector runs.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return uri;
}

/** Moves the photos out of the cache, which the system may empty at any time. */
async function importPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
  const photoPaths: string[] = [];
  try {
    for (const { uri } of assets ?? []) {
      const photoPath = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
      await new File(await resizeToJpeg(uri)).move(getPhotoFile(photoPath));
      photoPaths.push(photoPath);
      if (uri.startsWith(Paths.cache.uri)) deleteFile(new File(uri));
    }
  } catch (error) {
    deletePhotos(photoPaths);
    throw error;
  }
  return photoPaths;
}

export const phonePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return importPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system's photo picker needs no permission on either platform.
  async pickPhotos(maxCount) {
    return importPhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },

  getUri: (photoPath) => getPhotoFile(photoPath).uri,

  createUploadPart(photoPath) {
    const { exists, uri, name } = getPhotoFile(photoPath);
    // React Native's FormData takes this object in place of a Blob, and streams the file.
    return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : undefined;
  },

  deletePhotos,

  openSettings: () => Linking.openSettings(),
};
