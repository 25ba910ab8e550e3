import { MAX_PAGE_SIZE } from '@domain/limits';
import type { ReviewDecision } from '@domain/statements';
import {
  getStatement,
  reviewStatement,
  type Statement,
  type StatementLine,
  type StatementQuery,
} from '@/services/api/statements';
import type { ResultOf } from '@/services/api/types';
import { usePagedQuery, type PagedQuery } from './useQueries';
import { useWrite, type Write } from './useWrite';

/** `items` are the lines of all loaded pages. */
export type PagedStatement = Omit<Statement, 'lines'> & { items: StatementLine[] };

export function useStatement(query: StatementQuery): PagedQuery<PagedStatement> {
  return usePagedQuery(['statements', query], async (cursor) => {
    const { lines, ...statement } = await getStatement({ ...query, cursor, limit: MAX_PAGE_SIZE });
    return { ...statement, items: lines };
  });
}

/** The review applies to the closing balance that the partner is looking at. */
export function useReviewStatement(
  { month, closingBalanceCents }: PagedStatement,
  decision: ReviewDecision,
): Write<{ comment: string }, ResultOf<'reviewStatement'>> {
  return useWrite(({ comment }, idempotencyKey) =>
    reviewStatement({ month, closingBalanceCents, decision, comment }, idempotencyKey),
  );
}
