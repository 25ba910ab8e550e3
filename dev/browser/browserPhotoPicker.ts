import type { PhotoPicker } from '@/services/device/photoPicker';

// Photos are data URLs in localStorage, which holds about 5 MB, so they are smaller than on a phone.
const MAX_EDGE_PIXELS = 1_024;
const JPEG_QUALITY = 0.6;

function chooseFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function importPhoto(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const photoPath = `pactbook.dev.photo.${crypto.randomUUID()}`;
  localStorage.setItem(photoPath, canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return photoPath;
}

async function pickPhotos(maxCount: number): Promise<string[]> {
  return Promise.all((await chooseFiles(maxCount)).map(importPhoto));
}

export const browserPhotoPicker: PhotoPicker = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  getUri: (photoPath) => localStorage.getItem(photoPath) ?? '',

  createUploadPart(photoPath) {
    const base64 = localStorage.getItem(photoPath)?.split(',')[1];
    if (!base64) return undefined;
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return new Blob([bytes], { type: 'image/jpeg' });
  },

  deletePhotos(photoPaths) {
    for (const photoPath of photoPaths) localStorage.removeItem(photoPath);
  },

  // A file chooser is never denied, so the app never offers Settings here.
  openSettings: () => Promise.resolve(),
};
