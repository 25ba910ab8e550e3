import type { ServiceContext } from '../../context.ts';
import type { StatementReview } from '../../db/models/StatementReview.ts';
import type { Language } from '../../domain/enums.ts';
import { formatMonth } from '../notifications/dateFormat.ts';
import { notifyUsers } from '../notifications/writer.ts';

const TITLES = {
  confirmed: { en: 'Statement confirmed', zh: '对账单已确认' },
  disputed: { en: 'Statement disputed', zh: '对账单有异议' },
};

export function notifyStatementReviewed(
  context: ServiceContext,
  { partnerId, month, decision, comment }: StatementReview,
  partnerName: string,
): Promise<void> {
  const composeBody = (language: Language): string =>
    [partnerName, formatMonth(month, language), comment].filter(Boolean).join(' · ');
  return notifyUsers(
    context,
    { roles: ['finance'] },
    {
      type: 'system',
      targetType: 'statement',
      targetParams: { kind: 'partner_share', partnerId, month },
      translations: {
        en: { title: TITLES[decision].en, body: composeBody('en') },
        zh: { title: TITLES[decision].zh, body: composeBody('zh') },
      },
    },
  );
}
