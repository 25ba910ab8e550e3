import type { ServiceContext } from '../../context.ts';
import { notifyUsers } from '../notifications/writer.ts';
import type { ContractResponse } from './schemas.ts';

export function notifyDraftCreated(
  context: ServiceContext,
  { id, number, clientName }: ContractResponse,
): Promise<void> {
  return notifyUsers(
    context,
    { roles: ['finance'] },
    {
      type: 'system',
      targetType: 'contract',
      targetId: id,
      translations: {
        en: {
          title: 'Contract awaiting activation',
          body: `${number} for ${clientName} is ready to review.`,
        },
        zh: { title: '合同待生效', body: `${clientName}的合同 ${number} 等待审核生效。` },
      },
    },
  );
}

export function notifyBillsKept(
  context: ServiceContext,
  { id, number, clientName }: ContractResponse,
): Promise<void> {
  return notifyUsers(
    context,
    { roles: ['finance'] },
    {
      type: 'system',
      targetType: 'contract',
      targetId: id,
      translations: {
        en: {
          title: 'Bills to review after an early end',
          body: `${number} for ${clientName} ended early. Some bills of its dropped cycles could not be voided.`,
        },
        zh: {
          title: '合同提前终止，有账单待核对',
          body: `${clientName}的合同 ${number} 已提前终止，部分已取消周期的账单未能作废。`,
        },
      },
    },
  );
}
