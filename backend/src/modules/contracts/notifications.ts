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
