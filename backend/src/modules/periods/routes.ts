import { monthParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getCloseChecklist } from './checklist.ts';
import { getClosedThroughMonth } from './lock.ts';
import { checklistSchema, periodsSchema, reopenBodySchema } from './schemas.ts';
import { closeMonth, reopenMonth } from './service.ts';

export const periodRoutes = [
  defineRoute({
    method: 'get',
    path: '/periods',
    operationId: 'getPeriods',
    summary: 'Get the latest closed month',
    permission: 'period.close',
    response: periodsSchema,
    handle: async () => ({ closedThroughMonth: await getClosedThroughMonth() }),
  }),
  defineRoute({
    method: 'get',
    path: '/periods/:month/checklist',
    operationId: 'getCloseChecklist',
    summary:
      'List the unbilled cycles and unconfirmed statements of the open months up to this one',
    permission: 'period.close',
    params: monthParamsSchema,
    response: checklistSchema,
    handle: (context, { params }) => getCloseChecklist(context.user, params.month),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/:month/close',
    operationId: 'closeMonth',
    summary: 'Close a past month and every earlier one',
    permission: 'period.close',
    idempotent: true,
    params: monthParamsSchema,
    handle: (context, { params }) => closeMonth(context, params.month),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/:month/reopen',
    operationId: 'reopenMonth',
    summary: 'Reopen a closed month and every later one',
    permission: 'period.reopen',
    idempotent: true,
    params: monthParamsSchema,
    body: reopenBodySchema,
    handle: (context, { params, body }) => reopenMonth(context, params.month, body.reason),
  }),
];
