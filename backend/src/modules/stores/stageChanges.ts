import type { UserContext } from '../../context.ts';
import { StageEvent } from '../../db/models/StageEvent.ts';
import type { Store } from '../../db/models/Store.ts';
import { canChangeStage, getTargetStage, isPhotoRequired } from '../../domain/stages.ts';
import { BusinessRuleError, ProblemError } from '../../http/problems.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { notifyStageReached } from './notifications.ts';
import { writePhotoFiles } from './photoFiles.ts';
import { getStore } from './queries.ts';
import { assertStoreNotArchived } from './rules.ts';
import type { ChangeStageBody, StoreResponse } from './schemas.ts';

export async function changeStage(
  context: UserContext,
  store: Store,
  { direction, note, photos = [] }: ChangeStageBody,
): Promise<StoreResponse> {
  const { user, now, config } = context;
  const fromStage = store.stage;
  const toStage = getTargetStage(fromStage, direction);
  // This follows the idempotency check, because an applied change may hand over to another role.
  if (!canChangeStage(user.role, fromStage)) {
    throw new ProblemError(403, 'forbidden', `Role ${user.role} may not act at stage ${fromStage}`);
  }
  assertStoreNotArchived(store);
  if (!toStage) {
    throw new BusinessRuleError(
      'stage_out_of_range',
      `Cannot ${direction} from stage ${fromStage}`,
    );
  }
  if (isPhotoRequired(fromStage, toStage) && photos.length === 0) {
    throw new BusinessRuleError(
      'photo_required',
      `Advancing to stage ${toStage} requires a photo`,
      { field: 'photos' },
    );
  }

  // One at a time, which bounds the memory that decoding takes.
  for (const photo of photos) await writePhotoFiles(config, photo.id, photo.temporaryPath);
  await StageEvent.create({
    storeId: store.id,
    fromStage,
    toStage,
    note,
    photoIds: photos.map(({ id }) => id),
    actorId: user.id,
    at: now,
  });
  await updateAuditedRecord(
    context,
    store,
    { stage: toStage, stageUpdatedAt: now },
    { action: 'stage_changed', reason: note },
  );
  const updatedStore = await getStore(context, store.id);
  await notifyStageReached(context, updatedStore, direction);
  return updatedStore;
}
