import type { Actor } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { Contract } from '../../db/models/Contract.ts';
import { buildWhere, escapeValue } from '../../db/sql.ts';
import { getRenewalTerm, type ContractTerm } from '../../domain/billingSchedule.ts';
import { addDaysToDate, addMonthsToMonth, getFirstDayOfMonth } from '../../domain/calendar.ts';
import type { ContractDetailResponse, RenewalDefaults } from './schemas.ts';
import { buildContractScope } from './scope.ts';

export const EXPIRING_LEAD_DAYS = 30;

type RenewalDetail = Pick<
  ContractDetailResponse,
  'renewedFromId' | 'renewedFromNumber' | 'renewalId' | 'renewalNumber' | 'renewalDefaults'
>;

/**
 * Returns the SQL condition for active contracts that end within `EXPIRING_LEAD_DAYS` and have no
 * renewal. Given a `user`, a renewal outside that user's scope does not count.
 */
export function buildExpiringCondition(today: string, user?: Actor): string {
  const lastDate = addDaysToDate(today, EXPIRING_LEAD_DAYS);
  return `contracts.status = 'active'
    AND contracts.end_date BETWEEN ${escapeValue(today)} AND ${escapeValue(lastDate)}
    AND NOT EXISTS (
      SELECT FROM contracts AS renewal
      WHERE renewal.renewed_from_id = contracts.id AND renewal.status <> 'voided'
        AND ${user ? buildContractScope(user, 'renewal') : 'TRUE'})`;
}

export function findRenewal(user: Actor, contractId: string): Promise<Contract | null> {
  return Contract.findOne({
    where: buildWhere([buildContractScope(user), "status <> 'voided'"], {
      renewedFromId: contractId,
    }),
  });
}

/** Returns the term of `contract`, extended over the cycles whose bills an early end kept. */
export async function getCoveredTerm({
  startDate,
  endDate,
  cycle,
  keptBillIds,
}: Contract): Promise<ContractTerm> {
  if (keptBillIds.length === 0) return { startDate, cycle, endDate };
  const lastBill = await Bill.findOne({
    where: { id: keptBillIds, voided: false },
    order: [['periodMonth', 'DESC']],
  });
  const billedUntil = lastBill
    ? getFirstDayOfMonth(addMonthsToMonth(lastBill.periodMonth, 1))
    : endDate;
  return { startDate, cycle, endDate: billedUntil > endDate ? billedUntil : endDate };
}

/**
 * A child's renewal stays under its parent if that covers the new term, or else under the parent's
 * renewal if that does. Otherwise it has no parent.
 */
export async function getRenewalDefaults(
  user: Actor,
  contract: Contract,
): Promise<RenewalDefaults> {
  const { startDate, endDate } = getRenewalTerm(await getCoveredTerm(contract));
  const parent = contract.parentId
    ? await Contract.findOne({
        where: buildWhere([
          buildContractScope(user),
          `${escapeValue(contract.parentId)} IN (id, renewed_from_id)`,
          "status <> 'voided' AND parent_id IS NULL",
          `start_date <= ${escapeValue(startDate)} AND end_date >= ${escapeValue(endDate)}`,
        ]),
      })
    : null;
  return { startDate, endDate, parentId: parent?.id ?? null, parentNumber: parent?.number ?? null };
}

/** A linked contract outside the scope of `user` appears not to exist. */
export async function getRenewalDetail(user: Actor, contract: Contract): Promise<RenewalDetail> {
  const original = contract.renewedFromId
    ? await Contract.findOne({
        where: buildWhere([buildContractScope(user)], { id: contract.renewedFromId }),
      })
    : null;
  const renewal = await findRenewal(user, contract.id);
  return {
    renewedFromId: original?.id ?? null,
    renewedFromNumber: original?.number ?? null,
    renewalId: renewal?.id ?? null,
    renewalNumber: renewal?.number ?? null,
    renewalDefaults: await getRenewalDefaults(user, contract),
  };
}
