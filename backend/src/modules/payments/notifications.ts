import type { ServiceContext } from '../../context.ts';
import type { Language } from '../../domain/enums.ts';
import { formatCurrency } from '../../domain/moneyFormat.ts';
import type { BillResponse } from '../bills/schemas.ts';
import { formatMonth } from '../notifications/dateFormat.ts';
import { notifyUsers } from '../notifications/writer.ts';

export function composePaymentTitles(
  context: ServiceContext,
  bill: Pick<BillResponse, 'kind' | 'partnerName'>,
  amountCents: number,
): Record<Language, string> {
  const amount = formatCurrency(amountCents, context.config.currency);
  return {
    receivable: { en: `Received ${amount}`, zh: `收到回款 ${amount}` },
    payable: { en: `Paid ${amount} to the operating company`, zh: `已向运营方付款 ${amount}` },
    partner_share: {
      en: `Paid ${amount} to ${bill.partnerName}`,
      zh: `已向${bill.partnerName}支付分成 ${amount}`,
    },
  }[bill.kind];
}

export async function notifyPaymentRecorded(
  context: ServiceContext,
  bill: BillResponse,
  amountCents: number,
): Promise<void> {
  const titles = composePaymentTitles(context, bill, amountCents);
  const composeBody = (language: Language): string =>
    `${bill.clientName} · ${bill.contractNumber} · ${formatMonth(bill.periodMonth, language)}`;

  await notifyUsers(
    context,
    { roles: ['finance'], creatorOfContractId: bill.contractId },
    {
      type: 'payment_received',
      targetType: 'bill',
      targetId: bill.id,
      translations: {
        en: { title: titles.en, body: composeBody('en') },
        zh: { title: titles.zh, body: composeBody('zh') },
      },
    },
  );
}
