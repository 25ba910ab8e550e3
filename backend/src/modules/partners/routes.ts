import { Partner } from '../../db/models/Partner.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { searchQuerySchema } from '../../http/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createAuditedRecord, updateAuditedRecord } from '../audit/writer.ts';
import { findPartner, listPartners } from './queries.ts';
import {
  createPartnerBodySchema,
  partnerPageSchema,
  partnerSchema,
  updatePartnerBodySchema,
} from './schemas.ts';

export const partnerRoutes = [
  defineRoute({
    method: 'get',
    path: '/partners',
    operationId: 'listPartners',
    summary: 'List partners, newest first',
    permission: 'partner.pick',
    query: searchQuerySchema,
    response: partnerPageSchema,
    handle: (_context, { query }) => listPartners(query),
  }),
  defineRoute({
    method: 'post',
    path: '/partners',
    operationId: 'createPartner',
    summary: 'Create a partner',
    permission: 'partner.write',
    idempotent: true,
    body: createPartnerBodySchema,
    status: 201,
    response: partnerSchema,
    handle: (context, { body }) => createAuditedRecord(context, Partner, body),
  }),
  defineRoute({
    method: 'get',
    path: '/partners/:id',
    operationId: 'getPartner',
    summary: 'Get a partner',
    permission: 'partner.pick',
    params: idParamsSchema,
    response: partnerSchema,
    handle: (_context, { params }) => findPartner(params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/partners/:id',
    operationId: 'updatePartner',
    summary: 'Edit a partner',
    permission: 'partner.write',
    params: idParamsSchema,
    body: updatePartnerBodySchema,
    response: partnerSchema,
    load: (_context, { id }) => findPartner(id, { lock: WRITE_LOCK }),
    handle: async (context, { record, body }) => {
      await updateAuditedRecord(context, record, body);
      return record;
    },
  }),
];
