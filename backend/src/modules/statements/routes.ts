import { CSV_CONTENT_TYPE } from '../../http/csv.ts';
import { defineRoute } from '../../http/route.ts';
import { findCounterparty } from '../balances/counterparty.ts';
import { exportStatement } from './csvExport.ts';
import { reviewStatement } from './reviews.ts';
import {
  pagedStatementQuerySchema,
  reviewBodySchema,
  reviewSchema,
  statementQuerySchema,
  statementSchema,
} from './schemas.ts';
import { getStatement } from './service.ts';

export const statementRoutes = [
  defineRoute({
    method: 'get',
    path: '/statements',
    operationId: 'getStatement',
    summary: "Get a counterparty's statement for a month; a partner gets only its own",
    permission: 'statement.read',
    query: pagedStatementQuerySchema,
    response: statementSchema,
    handle: async (context, { query }) =>
      getStatement(context.user, await findCounterparty(context, query), query),
  }),
  defineRoute({
    method: 'get',
    path: '/statements.csv',
    operationId: 'exportStatement',
    summary: "Export every line of a statement as CSV, in the user's language",
    permission: 'statement.read',
    query: statementQuerySchema,
    fileContentType: CSV_CONTENT_TYPE,
    handle: async (context, { query }) =>
      exportStatement(context.user, await findCounterparty(context, query), query.month),
  }),
  defineRoute({
    method: 'post',
    path: '/statements/review',
    operationId: 'reviewStatement',
    summary: "Confirm or dispute the partner's own statement",
    permission: 'statement.review',
    idempotent: true,
    body: reviewBodySchema,
    status: 201,
    response: reviewSchema,
    handle: (context, { body }) => reviewStatement(context, body),
  }),
];
