import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { buildWhere } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { listBillingCycles } from '../../domain/billingSchedule.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { listCycleAmounts } from '../../domain/scheduledBills.ts';
import { buildBillScope } from '../bills/scope.ts';
import { listLockedFields } from './editRules.ts';
import type { ContractDetailResponse, ScheduleEntry } from './schemas.ts';

/**
 * Returns all bills of the locked `contract`. The contract's lock holds back bill generation, and
 * the bills' locks hold back payments, so the result stays true until the transaction ends.
 */
export function lockContractBills(contract: Contract): Promise<Bill[]> {
  return Bill.findAll({ where: { contractId: contract.id }, order: ['id'], lock: WRITE_LOCK });
}

function buildSchedule(
  { user, today }: UserContext,
  contract: Contract,
  visibleBills: Bill[],
): ScheduleEntry[] {
  const visibleKinds =
    user.role === 'partner'
      ? ['partner_share']
      : listCycleAmounts(contract).map(({ kind }) => kind);

  function getCycleStatus(periodMonth: string, bills: Bill[]): ScheduleEntry['status'] {
    if (contract.status === 'draft') return 'planned';
    if (contract.status === 'voided') return 'voided';
    if (visibleKinds.every((kind) => bills.some((bill) => bill.kind === kind))) {
      return bills.every(({ voided }) => voided) ? 'voided' : 'billed';
    }
    return periodMonth > getMonthOfDate(today) ? 'planned' : 'unbilled';
  }

  return listBillingCycles(contract).map((cycle) => {
    const bills = visibleBills.filter(({ periodMonth }) => periodMonth === cycle.periodMonth);
    return {
      ...cycle,
      // The payment term may have changed since the cycle was billed.
      dueDate: bills.find(({ voided }) => !voided)?.dueDate ?? cycle.dueDate,
      status: getCycleStatus(cycle.periodMonth, bills),
    };
  });
}

export async function getBillingDetail(
  context: UserContext,
  contract: Contract,
): Promise<Pick<ContractDetailResponse, 'schedule' | 'lockedFields' | 'keptBills'>> {
  const bills = await Bill.findAll({
    where: buildWhere([buildBillScope(context.user)], { contractId: contract.id }),
    order: ['periodMonth', 'id'],
    raw: true,
  });
  const schedule = buildSchedule(context, contract, bills);
  // Extending the end date can put a dropped cycle back on the schedule.
  const scheduledMonths = new Set(schedule.map(({ periodMonth }) => periodMonth));
  const keptBills = bills.filter(
    ({ id, voided, periodMonth }) =>
      contract.keptBillIds.includes(id) && !voided && !scheduledMonths.has(periodMonth),
  );
  return {
    schedule,
    lockedFields: listLockedFields(bills),
    keptBills: hasPermission(context.user.role, 'bill.write') ? keptBills : [],
  };
}
