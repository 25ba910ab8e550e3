import type { ServiceContext } from '../../context.ts';
import { queryRows } from '../../db/sql.ts';
import { NEXT_VERSION_SQL } from '../../http/recordVersion.ts';
import { writeAuditEvents } from '../audit/writer.ts';

/** Ends every active contract whose end date has passed. It runs in the caller's transaction. */
export async function endExpiredContracts(context: ServiceContext): Promise<void> {
  // Rows are locked in the same order as in bill generation, so the two cannot deadlock.
  const contracts = await queryRows<{ id: string }>(
    `UPDATE contracts SET status = 'ended', updated_at = ${NEXT_VERSION_SQL}
     WHERE id = ANY (ARRAY(
       SELECT id FROM contracts WHERE status = 'active' AND end_date < $today
       ORDER BY id FOR NO KEY UPDATE))
     RETURNING id`,
    { now: context.now, today: context.today },
  );
  await writeAuditEvents(
    context,
    contracts.map(({ id }) => ({
      recordType: 'Contract',
      recordId: id,
      action: 'status_changed',
      oldValues: { status: 'active' },
      newValues: { status: 'ended' },
    })),
  );
}
