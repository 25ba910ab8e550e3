import { calculateStatementFigures } from '../../src/domain/statements.ts';
import { closeMonth } from '../../src/modules/periods/service.ts';
import { selectLineTotals } from '../../src/modules/statements/queries.ts';
import { reviewStatement } from '../../src/modules/statements/reviews.ts';
import { createUserEvent, findPartnerOfUser, type Login } from './accounts.ts';
import {
  getRelativeDate,
  getRelativeMonth,
  MONTH_OFFSETS,
  type TimelineEvent,
} from './timeline.ts';

/** The partner confirms the statement, or disputes it if there is a `disputeComment`. */
function createReviewEvent(
  today: string,
  monthOffset: number,
  login: Login,
  disputeComment?: string,
): TimelineEvent {
  const month = getRelativeMonth(today, monthOffset);
  return createUserEvent(getRelativeDate(today, monthOffset + 1, 1), login, async (context) => {
    const { id: partnerId } = await findPartnerOfUser(login);
    const totals = await selectLineTotals(context.user, {
      kind: 'partner_share',
      partnerId,
      month,
    });
    await reviewStatement(context, {
      month,
      decision: disputeComment ? 'disputed' : 'confirmed',
      comment: disputeComment,
      closingBalanceCents: calculateStatementFigures(totals, month).closingBalanceCents,
    });
  });
}

/** Last month stays open, and the partner test login has not reviewed it yet. */
export function listMonthEndEvents(today: string): TimelineEvent[] {
  const closedMonthEvents = MONTH_OFFSETS.filter((offset) => offset < -1).flatMap((offset) => [
    createReviewEvent(today, offset, 'partner'),
    createReviewEvent(today, offset, 'wu.min'),
    createReviewEvent(today, offset, 'zheng.kai'),
    createUserEvent(getRelativeDate(today, offset + 1, 8), 'finance', (context) =>
      closeMonth(context, getRelativeMonth(today, offset)),
    ),
  ]);
  return [
    ...closedMonthEvents,
    createReviewEvent(today, -1, 'zheng.kai'),
    createReviewEvent(today, -1, 'wu.min', '奥体试点店的分成为 0，与此前沟通的不一致，请核对。'),
  ];
}
