import type { Actor } from '../../context.ts';
import { buildInCondition, buildSearchCondition, queryRow } from '../../db/sql.ts';
import { buildContractScope } from '../contracts/scope.ts';
import { buildContractSearchCondition } from '../contracts/search.ts';

/**
 * Returns the SQL condition for the bills whose contract or partner matches `search`. It reads the
 * matching IDs first: PostgreSQL cannot estimate a text search in a subquery, and would scan all
 * bills even for one contract.
 */
export async function resolveBillSearch(user: Actor, search: string | undefined): Promise<string> {
  if (!search) return 'TRUE';
  const { contractIds, partnerIds } = await queryRow<{
    contractIds: string[];
    partnerIds: string[];
  }>(
    `SELECT
       to_json(ARRAY(SELECT id FROM contracts WHERE ${buildContractScope(user, 'contracts')}
         AND ${buildContractSearchCondition(user, search)})) AS "contractIds",
       to_json(ARRAY(SELECT id FROM partners
         WHERE ${buildSearchCondition(['name_key'], search)})) AS "partnerIds"`,
  );
  return `(${buildInCondition('bills.contract_id', contractIds)}
    OR ${buildInCondition('bills.partner_id', partnerIds)})`;
}
