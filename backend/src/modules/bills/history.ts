import type { UserContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { mapPage, type Page, type PageQuery } from '../../http/paging.ts';
import { listHistory } from '../audit/history.ts';
import type { AuditEventResponse } from '../audit/schemas.ts';
import { canReadReasons } from './scope.ts';

export async function listBillHistory(
  { user }: UserContext,
  bill: Bill,
  query: PageQuery,
): Promise<Page<AuditEventResponse>> {
  const recordIds = bill.generationId ? [bill.id, bill.generationId] : [bill.id];
  const page = await listHistory({ recordId: recordIds }, query);
  return mapPage(page, (event) => ({
    ...event,
    // The values of a generation event describe the whole company's run, not this bill.
    newValues: event.action === 'generated' ? {} : event.newValues,
    reason: canReadReasons(user) ? event.reason : null,
  }));
}
