import { open } from 'node:fs/promises';
import { Op } from 'sequelize';
import type { UserContext } from '../../context.ts';
import { StageEvent } from '../../db/models/StageEvent.ts';
import { buildWhere } from '../../db/sql.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { FileResult } from '../../http/routeTypes.ts';
import { getPhotoFilePath, type PhotoVariant } from './photoFiles.ts';
import { buildStoreScope } from './scope.ts';

/** Opens the photo `id` if it belongs to a store that the user may read. */
export async function openPhoto(
  { user, config }: UserContext,
  id: string,
  variant: PhotoVariant,
): Promise<FileResult> {
  const storeCondition = `store_id IN (SELECT id FROM stores WHERE ${buildStoreScope(user, 'stores')})`;
  const eventCount = await StageEvent.count({
    where: buildWhere([storeCondition], { photoIds: { [Op.contains]: [id] } }),
  });
  if (eventCount === 0) throw new NotFoundError('Photo', id);

  const file = await open(getPhotoFilePath(config, id, variant));
  return { stream: file.createReadStream() };
}
