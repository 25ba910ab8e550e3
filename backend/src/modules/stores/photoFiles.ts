import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Config } from '../../config.ts';
import { MAX_PHOTO_MEGAPIXELS } from '../../domain/limits.ts';
import { BusinessRuleError } from '../../http/problems.ts';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS = 4_096;
const THUMBNAIL_EDGE_PIXELS = 256;
const JPEG_QUALITY = 85;

// Each upload is read once, and the cache would keep its deleted file open.
sharp.cache(false);

/** The first two characters of the random `photoId` spread the files over 256 directories. */
export function getPhotoFilePath(config: Config, photoId: string, variant: PhotoVariant): string {
  return path.join(config.uploadDirectory, photoId.slice(0, 2), `${photoId}.${variant}.jpg`);
}

function rejectInvalidPhoto(): never {
  throw new BusinessRuleError('invalid_photo', 'photos must be intact JPEG, PNG or WebP images', {
    field: 'photos',
  });
}

/** Returns upright JPEG images. sharp copies no metadata to its output. */
async function encodeVariants(sourcePath: string): Promise<Record<PhotoVariant, Buffer>> {
  // The pixel limit is checked below, from the header, so that its refusal names the limit.
  const image = sharp(sourcePath, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectInvalidPhoto();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new BusinessRuleError(
      'photo_resolution_too_high',
      `A photo of ${width} × ${height} pixels exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`,
      { field: 'photos', params: { limit: MAX_PHOTO_MEGAPIXELS } },
    );
  }

  const full = await image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimized coding saves up to 10% of the file, but buffers the whole image in each thread.
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
    .toBuffer()
    .catch(rejectInvalidPhoto);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
    .toBuffer();
  return { full, thumbnail };
}

/** Decodes the image at `sourcePath` and stores its variants under `photoId`. */
export async function writePhotoFiles(
  config: Config,
  photoId: string,
  sourcePath: string,
): Promise<void> {
  const images = await encodeVariants(sourcePath);
  for (const variant of PHOTO_VARIANTS) {
    const filePath = getPhotoFilePath(config, photoId, variant);
    await mkdir(path.dirname(filePath), { recursive: true });
    // The phone deletes its copy after the response, so the file must be on disk before the commit.
    await writeFile(filePath, images[variant], { flush: true });
  }
}

export async function deletePhotoFiles(config: Config, photoId: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(getPhotoFilePath(config, photoId, variant), { force: true });
  }
}
