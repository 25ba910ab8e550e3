import { Op } from 'sequelize';
import type { Actor } from '../../context.ts';
import { Partner } from '../../db/models/Partner.ts';
import { calculateStatementFigures } from '../../domain/statements.ts';
import { listUnbilledMonths } from '../bills/unbilledMonths.ts';
import { selectLineTotals } from '../statements/queries.ts';
import { listReviews, serializeReview } from '../statements/reviews.ts';
import { getClosedThroughMonth } from './lock.ts';
import type { ChecklistResponse, UnconfirmedStatement } from './schemas.ts';

/** Covers each open month up to `toMonth` in which a partner's statement has a line or a review. */
async function listUnconfirmedStatements(
  user: Actor,
  toMonth: string,
): Promise<UnconfirmedStatement[]> {
  // The empty string sorts before every month.
  const closedThroughMonth = (await getClosedThroughMonth()) ?? '';
  const [partners, allTotals, allReviews] = await Promise.all([
    Partner.findAll({ attributes: ['id', 'name'], order: ['name'], raw: true }),
    selectLineTotals(user, { kind: 'partner_share', month: toMonth }),
    listReviews({ month: { [Op.gt]: closedThroughMonth, [Op.lte]: toMonth } }),
  ]);

  const statements = partners.flatMap(({ id: partnerId, name: partnerName }) => {
    const totals = allTotals.filter((total) => total.partnerId === partnerId);
    const reviews = allReviews.filter((review) => review.partnerId === partnerId);
    const openMonths = new Set(
      [...totals, ...reviews]
        .map(({ month }) => month)
        .filter((month) => month > closedThroughMonth),
    );
    return [...openMonths].map((month) => {
      const review = reviews.find((candidate) => candidate.month === month);
      const reviewStatus =
        review && serializeReview(review, calculateStatementFigures(totals, month)).status;
      return { partnerId, partnerName, month, reviewStatus };
    });
  });
  return statements
    .filter(({ reviewStatus }) => reviewStatus !== 'confirmed')
    .sort((first, second) => second.month.localeCompare(first.month));
}

/** Lists what finance may want to finish before closing `month`. Nothing in it blocks the close. */
export async function getCloseChecklist(user: Actor, month: string): Promise<ChecklistResponse> {
  const [unbilledMonths, unconfirmedStatements] = await Promise.all([
    listUnbilledMonths(month),
    listUnconfirmedStatements(user, month),
  ]);
  return { unbilledMonths, unconfirmedStatements };
}
