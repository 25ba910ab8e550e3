import type { Attributes } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { SHARE_LOCK } from '../../db/transaction.ts';
import { getNextCycleStartDate, type ContractTerm } from '../../domain/billingSchedule.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { isRenewableStatus } from '../../domain/contractActions.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { validateInput } from '../../http/validation.ts';
import { lockContractBills } from './billing.ts';
import { createDraft } from './drafts.ts';
import { listMonthsNeedingReplacement } from './editRules.ts';
import { notifyReplacementNeeded } from './notifications.ts';
import { getContractDetail } from './queries.ts';
import { findRenewal, getCoveredTerm, getRenewalDefaults } from './renewalQueries.ts';
import {
  createContractBodySchema,
  type ContractDetailResponse,
  type RenewContractBody,
} from './schemas.ts';

function getFirstUncoveredMonth(term: ContractTerm): string {
  return getMonthOfDate(getNextCycleStartDate(term));
}

async function assertStartsAfterOriginal(startDate: string, original: Contract): Promise<void> {
  const month = getFirstUncoveredMonth(await getCoveredTerm(original));
  if (getMonthOfDate(startDate) < month) {
    throw new BusinessRuleError(
      'renewal_starts_too_early',
      `startDate ${startDate} is before ${month}, the first month that contract ${original.number} does not cover`,
      { field: 'startDate', params: { number: original.number, month } },
    );
  }
}

function assertEndsBeforeRenewal(term: ContractTerm, { number, startDate }: Contract): void {
  if (getMonthOfDate(startDate) < getFirstUncoveredMonth(term)) {
    throw new BusinessRuleError(
      'term_overlaps_renewal',
      `endDate ${term.endDate} gives a cycle that renewal ${number} covers from ${startDate}`,
      { field: 'endDate', params: { number, startDate } },
    );
  }
}

function assertSameClient(clientId: string, linkedContract: Contract): void {
  if (clientId !== linkedContract.clientId) {
    throw new BusinessRuleError(
      'locked_by_renewal',
      `clientId ${clientId} is not the client of linked contract ${linkedContract.number}`,
      { field: 'clientId', params: { number: linkedContract.number } },
    );
  }
}

/** Throws unless the edited `terms`, their original and their renewal share a client and no month. */
export async function assertValidRenewalLinks(
  user: Actor,
  terms: Attributes<Contract>,
): Promise<void> {
  const original = terms.renewedFromId
    ? await Contract.findByPk(terms.renewedFromId, { lock: SHARE_LOCK })
    : null;
  if (original && original.status !== 'voided') {
    assertSameClient(terms.clientId, original);
    await assertStartsAfterOriginal(terms.startDate, original);
  }
  const renewal = await findRenewal(user, terms.id);
  if (renewal) {
    assertSameClient(terms.clientId, renewal);
    assertEndsBeforeRenewal(terms, renewal);
  }
}

/** A renewal skips each cycle with a kept bill, so that cycle's voided bills need replacements. */
async function notifySkippedBills(context: UserContext, original: Contract): Promise<void> {
  const coveredTerms = { ...original.get(), ...(await getCoveredTerm(original)) };
  const bills = await lockContractBills(original);
  const months = listMonthsNeedingReplacement(original, coveredTerms, bills);
  if (months.length === 0) return;
  await notifyReplacementNeeded(context, await getContractDetail(context, original.id), months);
}

/** Creates the draft that continues the locked `original`. */
export async function renewContract(
  context: UserContext,
  original: Contract,
  body: RenewContractBody,
): Promise<ContractDetailResponse> {
  if (!isRenewableStatus(original.status)) {
    throw new BusinessRuleError(
      'contract_not_renewable',
      `Contract ${original.id} has the status ${original.status}`,
    );
  }
  const renewal = await findRenewal(context.user, original.id);
  if (renewal) {
    throw new BusinessRuleError(
      'contract_already_renewed',
      `Contract ${original.id} already has renewal ${renewal.number}`,
      { params: { number: renewal.number } },
    );
  }

  // The schema keeps only the terms, and checks that the calculated dates are in range.
  const terms = validateInput(createContractBodySchema, {
    ...original.get(),
    ...(await getRenewalDefaults(context.user, original)),
    ...body,
  });
  await assertStartsAfterOriginal(terms.startDate, original);
  if (original.keptBillIds.length > 0) await notifySkippedBills(context, original);
  return createDraft(context, { ...terms, renewedFromId: original.id });
}
