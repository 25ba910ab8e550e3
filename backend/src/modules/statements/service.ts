import type { Actor } from '../../context.ts';
import { readInSnapshot } from '../../db/snapshot.ts';
import { calculateStatementFigures } from '../../domain/statements.ts';
import type { PageQuery } from '../../http/paging.ts';
import type { Counterparty } from '../balances/counterparty.ts';
import { selectLinePage, selectLineTotals } from './queries.ts';
import { listReviews, serializeReview } from './reviews.ts';
import type { StatementResponse } from './schemas.ts';

export function getStatement(
  user: Actor,
  counterparty: Counterparty,
  { month, ...pageQuery }: { month: string } & PageQuery,
): Promise<StatementResponse> {
  const { kind, name, partnerId } = counterparty;
  const query = { ...counterparty, month };
  return readInSnapshot(async () => {
    const figures = calculateStatementFigures(await selectLineTotals(user, query), month);
    const { items: lines, nextCursor } = await selectLinePage(user, query, pageQuery);
    const [latestReview] = partnerId ? await listReviews({ partnerId, month }) : [];
    const review = latestReview ? serializeReview(latestReview, figures) : null;
    return { kind, month, counterpartyName: name, ...figures, lines, nextCursor, review };
  });
}
