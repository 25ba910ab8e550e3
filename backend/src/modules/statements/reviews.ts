import { isDeepStrictEqual } from 'node:util';
import type { WhereOptions } from 'sequelize';
import type { UserContext } from '../../context.ts';
import { StatementReview } from '../../db/models/StatementReview.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { calculateStatementFigures, type StatementFigures } from '../../domain/statements.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { findPartner } from '../partners/queries.ts';
import { notifyStatementReviewed } from './notifications.ts';
import { selectLineTotals } from './queries.ts';
import type { ReviewBody, ReviewResponse } from './schemas.ts';

/** Lists the reviews that match `where`, newest first. */
export function listReviews(where: WhereOptions<StatementReview>): Promise<StatementReview[]> {
  return StatementReview.findAll({
    where,
    include: [{ association: 'reviewer', attributes: ['displayName'] }],
    order: [
      ['at', 'DESC'],
      ['id', 'DESC'],
    ],
  });
}

export function serializeReview(
  review: StatementReview,
  currentFigures: StatementFigures,
): ReviewResponse {
  return {
    month: review.month,
    decision: review.decision,
    closingBalanceCents: review.figures.closingBalanceCents,
    status: isDeepStrictEqual(review.figures, currentFigures) ? review.decision : 'outdated',
    comment: review.comment,
    reviewedByName: review.reviewer.displayName,
    at: review.at,
  };
}

function assertValidReview(
  { month, decision, comment, closingBalanceCents }: ReviewBody,
  figures: StatementFigures,
  today: string,
): void {
  if (month > getMonthOfDate(today)) {
    throw new BusinessRuleError('month_in_future', `month ${month} has not begun`, {
      field: 'month',
    });
  }
  if (decision === 'disputed' && !comment) {
    throw new BusinessRuleError('required', 'comment is required to dispute a statement', {
      field: 'comment',
    });
  }
  if (closingBalanceCents !== figures.closingBalanceCents) {
    throw new BusinessRuleError(
      'statement_changed',
      `closingBalanceCents ${closingBalanceCents} is not the current balance, ${figures.closingBalanceCents}`,
      { field: 'closingBalanceCents' },
    );
  }
}

/** Records the signed-in partner's decision on its own statement. */
export async function reviewStatement(
  context: UserContext,
  body: ReviewBody,
): Promise<ReviewResponse> {
  const { user, now } = context;
  const { month, decision, comment = '' } = body;
  const { id: partnerId, name } = await findPartner(String(user.partnerId));
  const totals = await selectLineTotals(user, { kind: 'partner_share', partnerId, month });
  const figures = calculateStatementFigures(totals, month);
  assertValidReview(body, figures, context.today);

  const values = { partnerId, month, decision, comment, figures };
  const review = await StatementReview.create({ ...values, reviewedBy: user.id, at: now });
  await writeAuditEvents(context, [
    { recordType: 'StatementReview', recordId: review.id, action: 'created', newValues: values },
  ]);
  await notifyStatementReviewed(context, review, name);
  return { ...body, status: decision, comment, reviewedByName: user.displayName, at: now };
}
