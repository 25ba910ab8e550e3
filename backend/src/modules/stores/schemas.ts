import { z } from 'zod';
import { FIRST_STAGE, LAST_STAGE } from '../../domain/stages.ts';
import { booleanQueryField, idField, nameField, timestampSchema } from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

export const storeSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    name: z.string(),
    address: z.string(),
    engineerId: z.string().nullable(),
    engineerName: z.string().nullable(),
    partnerId: z.string().nullable(),
    partnerName: z.string().nullable(),
    partnerDefaultSharePct: z
      .number()
      .nullable()
      .meta({ description: 'Null unless the user drafts contracts' }),
    stage: z.int(),
    stageUpdatedAt: timestampSchema,
    archived: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Store' });
export type StoreResponse = z.input<typeof storeSchema>;

export const storePageSchema = createPageSchema(storeSchema);

export const listStoresQuerySchema = searchQuerySchema.extend({
  clientId: idField.optional(),
  stage: z.coerce.number().int().min(FIRST_STAGE).max(LAST_STAGE).optional(),
  archived: booleanQueryField
    .optional()
    .meta({ description: '`true` lists the archived stores instead' }),
});
export type ListStoresQuery = z.output<typeof listStoresQuerySchema>;

export const createStoreBodySchema = z.object({
  clientId: idField,
  name: nameField,
  address: nameField,
  engineerId: idField.nullish(),
  partnerId: idField.nullish(),
});
export type CreateStoreBody = z.output<typeof createStoreBodySchema>;
