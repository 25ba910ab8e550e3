import type { WhereOptions } from 'sequelize';
import { AuditEvent } from '../../db/models/AuditEvent.ts';
import {
  createNewestFirstKeyset,
  findPage,
  mapPage,
  type Page,
  type PageQuery,
} from '../../http/paging.ts';
import type { AuditEventResponse } from './schemas.ts';

const HISTORY_KEYSET = createNewestFirstKeyset('"AuditEvent"', 'at');

/** Lists the audit events that match `where`. The caller has checked the record's scope. */
export async function listHistory(
  where: WhereOptions<AuditEvent>,
  query: PageQuery,
): Promise<Page<AuditEventResponse>> {
  const include = [{ association: 'actor', attributes: ['displayName'] }];
  const page = await findPage(AuditEvent, { where, include, keyset: HISTORY_KEYSET }, query);
  return mapPage(page, (event) => ({
    ...event.get(),
    actorName: event.actor?.displayName ?? null,
  }));
}
