import { z } from 'zod';
import { AUDIT_ACTIONS } from '../../domain/enums.ts';
import { timestampSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/paging.ts';

const auditEventSchema = z
  .object({
    id: z.string(),
    action: z.enum(AUDIT_ACTIONS),
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    oldValues: z.record(z.string(), z.unknown()),
    newValues: z.record(z.string(), z.unknown()),
    reason: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });
export type AuditEventResponse = z.input<typeof auditEventSchema>;

export const historyPageSchema = createPageSchema(auditEventSchema);
