import { defineRoute } from '../../http/route.ts';
import { balancePageSchema, listBalancesQuerySchema } from './schemas.ts';
import { listBalances } from './service.ts';

export const balanceRoutes = [
  defineRoute({
    method: 'get',
    path: '/balances',
    operationId: 'listBalances',
    summary:
      'List outstanding amounts and their aging by counterparty, largest overdue amount first',
    permission: 'balance.read',
    query: listBalancesQuerySchema,
    response: balancePageSchema,
    handle: (context, { query }) => listBalances(context, query),
  }),
];
