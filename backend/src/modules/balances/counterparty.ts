import { z } from 'zod';
import type { Actor, UserContext } from '../../context.ts';
import { buildEqualityConditions } from '../../db/sql.ts';
import { BILL_KINDS, type Language } from '../../domain/enums.ts';
import { idField } from '../../http/fields.ts';
import { assertPermission, BusinessRuleError, NotFoundError } from '../../http/problems.ts';
import { buildLedgerScope } from '../bills/scope.ts';
import { findClient } from '../clients/queries.ts';
import { findPartner } from '../partners/queries.ts';

export const OPERATING_COMPANY_NAMES: Record<Language, string> = {
  en: 'Operating company',
  zh: '运营方',
};

export const counterpartyQuerySchema = z.object({
  kind: z.enum(BILL_KINDS),
  clientId: idField.optional().meta({ description: 'Required for `receivable`' }),
  partnerId: idField
    .optional()
    .meta({ description: "Required for `partner_share`; a partner user's own by default" }),
});
type CounterpartyQuery = z.output<typeof counterpartyQuerySchema>;

/** The other side of the bills of `kind`: a client, a partner, or the one operating company. */
export interface Counterparty extends CounterpartyQuery {
  name: string;
}

function requireId(field: string, id: string | null | undefined): string {
  if (!id) throw new BusinessRuleError('required', `${field} is required for this kind`, { field });
  return id;
}

export async function findCounterparty(
  context: UserContext,
  query: CounterpartyQuery,
): Promise<Counterparty> {
  const { user } = context;
  const { kind } = query;
  if (kind === 'partner_share') {
    const partnerId = requireId('partnerId', query.partnerId ?? user.partnerId);
    if (user.partnerId && partnerId !== user.partnerId) {
      throw new NotFoundError('Partner', partnerId);
    }
    return { kind, partnerId, name: (await findPartner(partnerId)).name };
  }

  assertPermission(user, 'balance.read');
  if (kind === 'payable') return { kind, name: OPERATING_COMPANY_NAMES[user.language] };
  const clientId = requireId('clientId', query.clientId);
  return { kind, clientId, name: (await findClient(context, clientId)).name };
}

/** Returns the SQL condition for the bills or payments of `counterparty` that `user` may read. */
export function buildCounterpartyCondition(
  user: Actor,
  counterparty: CounterpartyQuery,
  table: 'bills' | 'payments',
): string {
  const conditions = buildEqualityConditions({
    [`${table}.kind`]: counterparty.kind,
    [`${table}.client_id`]: counterparty.clientId,
    [`${table}.partner_id`]: counterparty.partnerId,
  });
  // Implied by the kind. It lets a query over all partners use their partial indexes.
  if (counterparty.kind === 'partner_share') conditions.push(`${table}.partner_id IS NOT NULL`);
  return [buildLedgerScope(user, table), ...conditions].join(' AND ');
}
