import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Op } from 'sequelize';
import type { Dependencies } from '../../context.ts';
import { StageEvent } from '../../db/models/StageEvent.ts';
import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES } from '../../domain/limits.ts';
import { BusinessRuleError, ProblemError } from '../../http/problems.ts';
import type { BodyFormat } from '../../http/routeTypes.ts';
import { deletePhotoFiles } from './photoFiles.ts';

export class UploadedPhoto {
  /** Chosen before the transaction, so that a retry after a deadlock overwrites the same files. */
  readonly id = randomUUID();

  constructor(
    readonly temporaryPath: string,
    private readonly contentHash: string,
  ) {}

  /** The idempotency check compares requests as JSON, in which only the content must count. */
  toJSON(): string {
    return this.contentHash;
  }
}

// multer writes to the system's temporary directory, and deletes its files if the upload fails.
const receiveMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: {
      files: MAX_PHOTO_COUNT,
      fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
      fields: 10,
      fieldSize: 64 * 1024,
      fieldNestingDepth: 0,
    },
  }).array('photos'),
);

function rejectUpload(error: Error): never {
  const code = error instanceof multer.MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') {
    throw new ProblemError(413, 'photo_too_large', `A photo exceeds ${MAX_PHOTO_MEGABYTES} MB`, {
      params: { limit: MAX_PHOTO_MEGABYTES },
    });
  }
  if (code === 'LIMIT_FILE_COUNT') {
    throw new BusinessRuleError('too_many_photos', `photos exceeds ${MAX_PHOTO_COUNT} files`, {
      field: 'photos',
      params: { limit: MAX_PHOTO_COUNT },
    });
  }
  if (code === 'LIMIT_FIELD_VALUE') {
    throw new BusinessRuleError('too_long', `A text field exceeds ${MAX_NOTE_LENGTH} characters`, {
      params: { limit: MAX_NOTE_LENGTH },
    });
  }
  // A failed system call, such as a write to a full disk, is not caused by the request.
  if ('syscall' in error) throw error;
  throw new ProblemError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

async function receivePhotos(request: Request, response: Response): Promise<void> {
  if (!request.is('multipart/form-data')) {
    throw new ProblemError(400, 'malformed_request', 'Content-Type must be multipart/form-data');
  }
  await receiveMultipartBody(request, response).catch(rejectUpload);
  const files = request.files as Express.Multer.File[];
  request.body.photos = await Promise.all(
    files.map(async ({ path }) => new UploadedPhoto(path, await hashFile(path))),
  );
}

/**
 * Deletes the temporary files, and the stored files that no stage event refers to. The database
 * decides, because a commit that reports an error may still have been applied.
 */
async function deleteUnusedFiles({ config }: Dependencies, request: Request): Promise<void> {
  const photos: UploadedPhoto[] = request.body.photos;
  if (photos.length === 0) return;
  await Promise.all(photos.map(({ temporaryPath }) => rm(temporaryPath, { force: true })));

  const photoIds = photos.map(({ id }) => id);
  const eventCount = await StageEvent.count({ where: { photoIds: { [Op.overlap]: photoIds } } });
  if (eventCount === 0) await Promise.all(photoIds.map((id) => deletePhotoFiles(config, id)));
}

/** A multipart body whose `photos` files arrive as `UploadedPhoto` objects. */
export const PHOTO_UPLOAD_FORMAT: BodyFormat = {
  contentType: 'multipart/form-data',
  parser: (request, response, next) => {
    receivePhotos(request, response).then(() => next(), next);
  },
  deleteFiles: deleteUnusedFiles,
};
