import type { ServiceContext } from '../../context.ts';
import type { NotificationTranslations } from '../../db/models/Notification.ts';
import { formatMonth } from '../notifications/dateFormat.ts';
import { notifyUsers } from '../notifications/writer.ts';
import type { ContractResponse } from './schemas.ts';

function notifyFinance(
  context: ServiceContext,
  contractId: string,
  translations: NotificationTranslations,
): Promise<void> {
  return notifyUsers(
    context,
    { roles: ['finance'] },
    { type: 'system', targetType: 'contract', targetId: contractId, translations },
  );
}

export function notifyDraftCreated(
  context: ServiceContext,
  { id, number, clientName }: ContractResponse,
): Promise<void> {
  return notifyFinance(context, id, {
    en: {
      title: 'Contract awaiting activation',
      body: `${number} for ${clientName} is ready to review.`,
    },
    zh: { title: '合同待生效', body: `${clientName}的合同 ${number} 等待审核生效。` },
  });
}

export function notifyBillsKept(
  context: ServiceContext,
  { id, number, clientName }: ContractResponse,
): Promise<void> {
  return notifyFinance(context, id, {
    en: {
      title: 'Bills to review after an early end',
      body: `${number} for ${clientName} ended early. Some bills of its dropped cycles could not be voided.`,
    },
    zh: {
      title: '合同提前终止，有账单待核对',
      body: `${clientName}的合同 ${number} 已提前终止，部分已取消周期的账单未能作废。`,
    },
  });
}

export function notifyReplacementNeeded(
  context: ServiceContext,
  { id, number, clientName }: ContractResponse,
  months: string[],
): Promise<void> {
  return notifyFinance(context, id, {
    en: {
      title: 'Bills to create by hand',
      body: `${number} for ${clientName} was changed or renewed. Its voided bills of ${months.map((month) => formatMonth(month, 'en')).join(', ')} are not generated again, so create their replacements.`,
    },
    zh: {
      title: '有账单需手工补建',
      body: `${clientName}的合同 ${number} 已变更或续签。${months.map((month) => formatMonth(month, 'zh')).join('、')}已作废的账单不会重新生成，请手工补建。`,
    },
  });
}
