import type { Attributes } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { Partner } from '../../db/models/Partner.ts';
import { getEditPermission } from '../../domain/contractActions.ts';
import { assertPermission, BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { getChangedValues, updateAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { setContractActive, signClient } from './activation.ts';
import { lockContractBills } from './billing.ts';
import { assertChildrenInsideTerm, assertNoChildren } from './children.ts';
import { assertBillsAllowEdit, hasPriceChange, listMonthsNeedingReplacement } from './editRules.ts';
import { notifyReplacementNeeded } from './notifications.ts';
import { getContractDetail, lockContract } from './queries.ts';
import { assertNumberUnused, lockContractStore, lockParentContract } from './references.ts';
import { assertValidRenewalLinks } from './renewal.ts';
import { repriceFutureBills } from './repricing.ts';
import {
  assertEndAfterStart,
  assertNotVoided,
  assertValidParent,
  assertValidStore,
} from './rules.ts';
import type { ContractDetailResponse, UpdateContractBody } from './schemas.ts';

type Terms = Attributes<Contract>;

export async function lockEditableContract(context: UserContext, id: string): Promise<Contract> {
  const contract = await lockContract(context, id);
  assertPermission(context.user, getEditPermission(contract.status));
  return contract;
}

/** Checks only what `changes` affects, so that a since archived store blocks no unrelated edit. */
async function assertValidReferences(terms: Terms, changes: Partial<Terms>): Promise<void> {
  if (changes.clientId) {
    await assertNoChildren(terms.id, 'clientId');
    await lockOpenClient(changes.clientId);
  }
  if (changes.number) await assertNumberUnused(changes.number, terms.id);
  if (terms.storeId && (changes.storeId || changes.clientId)) {
    assertValidStore(terms, await lockContractStore(terms.storeId));
  }
  if (changes.partnerId) await findReference(Partner, 'partnerId', changes.partnerId);
}

async function assertValidLinks(user: Actor, terms: Terms): Promise<void> {
  if (terms.parentId === terms.id) {
    throw new BusinessRuleError('parent_is_self', `parentId ${terms.id} is the contract itself`, {
      field: 'parentId',
    });
  }
  if (terms.parentId) {
    await assertNoChildren(terms.id, 'parentId');
    assertValidParent(terms, await lockParentContract(terms.parentId));
  }
  await assertChildrenInsideTerm(terms.id, terms);
  await assertValidRenewalLinks(user, terms);
}

/** An ended contract whose end date moves to today or later is active again, and the reverse. */
async function updateStatusForEndDate(context: UserContext, contract: Contract): Promise<void> {
  if (contract.endDate < context.today) {
    await updateAuditedRecord(context, contract, { status: 'ended' }, { action: 'status_changed' });
  } else if (contract.status === 'ended') {
    await setContractActive(context, contract);
  }
}

export async function updateContract(
  context: UserContext,
  contract: Contract,
  body: UpdateContractBody,
): Promise<ContractDetailResponse> {
  assertNotVoided(contract);
  const changes = getChangedValues(contract, body);
  const terms = { ...contract.get(), ...changes };
  const bills = await lockContractBills(contract);
  assertBillsAllowEdit(contract, terms, bills, context.today);
  assertEndAfterStart(terms);
  await assertValidReferences(terms, changes);
  await assertValidLinks(context.user, terms);

  const replacementMonths = listMonthsNeedingReplacement(contract, terms, bills);
  if (hasPriceChange(contract, terms)) await repriceFutureBills(context, terms, bills);
  await updateAuditedRecord(context, contract, changes);
  if (contract.status !== 'draft') {
    if (changes.clientId) await signClient(context, changes.clientId);
    if (changes.endDate) await updateStatusForEndDate(context, contract);
  }
  const detail = await getContractDetail(context, contract.id);
  if (replacementMonths.length > 0) {
    await notifyReplacementNeeded(context, detail, replacementMonths);
  }
  return detail;
}
