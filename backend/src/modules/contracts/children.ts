// Checks on the children of a locked parent. Adding a child or changing its dates locks the parent.
import { Op, type WhereOptions } from 'sequelize';
import { Contract } from '../../db/models/Contract.ts';
import { BusinessRuleError } from '../../http/problems.ts';

const NOT_VOIDED = { status: { [Op.ne]: 'voided' } };

function findChild(parentId: string, where: WhereOptions<Contract> = {}): Promise<Contract | null> {
  return Contract.findOne({ where: { [Op.and]: [{ parentId }, where] }, order: ['number'] });
}

export async function assertNoChildren(parentId: string, field?: string): Promise<void> {
  const child = await findChild(parentId);
  if (child) {
    throw new BusinessRuleError(
      'contract_has_children',
      `Contract ${parentId} is the parent of ${child.number}`,
      {
        field,
        params: { number: child.number },
      },
    );
  }
}

export async function assertChildrenVoided(parentId: string): Promise<void> {
  const child = await findChild(parentId, NOT_VOIDED);
  if (child) {
    throw new BusinessRuleError(
      'contract_has_non_voided_children',
      `Child ${child.number} of contract ${parentId} has the status ${child.status}`,
      { params: { number: child.number } },
    );
  }
}

export async function assertChildrenInsideTerm(
  parentId: string,
  term: { startDate: string; endDate: string },
): Promise<void> {
  const child = await findChild(parentId, {
    ...NOT_VOIDED,
    [Op.or]: [{ startDate: { [Op.lt]: term.startDate } }, { endDate: { [Op.gt]: term.endDate } }],
  });
  if (!child) return;
  const { number, startDate, endDate } = child;
  throw new BusinessRuleError(
    'child_outside_term',
    `Child ${number}, ${startDate} to ${endDate}, is outside the term ${term.startDate} to ${term.endDate}`,
    {
      field: startDate < term.startDate ? 'startDate' : 'endDate',
      params: { number, startDate, endDate },
    },
  );
}
