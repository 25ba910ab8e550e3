import type { Actor } from '../../context.ts';
import { mapPage, type Page, type PageQuery } from '../../http/paging.ts';
import { listHistory } from '../audit/history.ts';
import type { AuditEventResponse } from '../audit/schemas.ts';

/** A partner gets only status changes: a reason or an earlier value could name another partner. */
export async function listContractHistory(
  user: Actor,
  contractId: string,
  query: PageQuery,
): Promise<Page<AuditEventResponse>> {
  if (user.role !== 'partner') return listHistory({ recordId: contractId }, query);

  const page = await listHistory(
    { recordId: contractId, action: ['status_changed', 'voided'] },
    query,
  );
  return mapPage(page, (event) => ({
    ...event,
    oldValues: { status: event.oldValues.status },
    newValues: { status: event.newValues.status },
    reason: null,
  }));
}
