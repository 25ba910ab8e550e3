import { Op } from 'sequelize';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Store } from '../../db/models/Store.ts';
import { buildKeyExpression, buildWhere } from '../../db/sql.ts';
import { SHARE_LOCK } from '../../db/transaction.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';

/** Throws unless `number`, ignoring case, is unused or belongs to the contract `ownId`. */
export async function assertNumberUnused(number: string, ownId?: string): Promise<void> {
  await acquireAdvisoryLock(`contract number ${number.toLowerCase()}`);
  const where = buildWhere([`number_key = ${buildKeyExpression(number)}`], {
    id: ownId && { [Op.ne]: ownId },
  });
  if (await Contract.findOne({ where })) {
    throw new BusinessRuleError('duplicate_contract_number', `number ${number} is already used`, {
      field: 'number',
    });
  }
}

/** The lock keeps the store from being archived during this transaction. */
export function lockContractStore(storeId: string): Promise<Store> {
  return findReference(Store, 'storeId', storeId, { lock: SHARE_LOCK });
}

/** The lock keeps the parent from being edited, voided or deleted during this transaction. */
export function lockParentContract(parentId: string): Promise<Contract> {
  return findReference(Contract, 'parentId', parentId, { lock: SHARE_LOCK });
}
