import { v7 as createUuid } from 'uuid';
import { matchByName, type PlanInput, type Planned } from './matching.ts';
import type { PartnerRecord } from './records.ts';

/** A new partner's default share is that of its first contract. */
export function planPartners(input: PlanInput): Planned<PartnerRecord>[] {
  const matches = matchByName(input.rows, 'partner', input.stored.partners, input.diagnostics);
  return matches.map(({ name, rows, storedRecord }) => {
    if (storedRecord) return { record: storedRecord, rows, isNew: false };
    const defaultSharePct = rows.find(({ values }) => 'sharePct' in values)?.values.sharePct ?? 0;
    const record = { id: createUuid(), name, contactPhone: '', defaultSharePct };
    return { record, rows, isNew: true };
  });
}
