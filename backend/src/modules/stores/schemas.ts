import { z } from 'zod';
import { FIRST_STAGE, LAST_STAGE, STAGE_DIRECTIONS } from '../../domain/stages.ts';
import {
  booleanQueryField,
  idField,
  nameField,
  noteField,
  optionalNameField,
  timestampSchema,
  updatedAtField,
} from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';
import { UploadedPhoto } from './photoUpload.ts';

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

export const updateStoreBodySchema = createStoreBodySchema.partial().extend({
  address: optionalNameField
    .optional()
    .meta({ description: 'May stay empty on an imported store' }),
  archived: z.boolean().optional(),
  updatedAt: updatedAtField,
});
export type UpdateStoreBody = z.output<typeof updateStoreBodySchema>;

export const changeStageBodySchema = z.object({
  direction: z.enum(STAGE_DIRECTIONS),
  note: noteField,
  photos: z
    .array(z.instanceof(UploadedPhoto).meta({ type: 'string', format: 'binary' }))
    .optional(),
  updatedAt: updatedAtField,
});
export type ChangeStageBody = z.output<typeof changeStageBodySchema>;

export const createCommentBodySchema = z.object({ body: noteField });

const stageEventSchema = z
  .object({
    type: z.literal('stage_event'),
    id: z.string(),
    storeId: z.string(),
    fromStage: z.int(),
    toStage: z.int(),
    note: z.string(),
    photoPaths: z.array(z.string()).meta({
      description: 'API paths that need the bearer token. Append `/thumbnail` for a small version.',
    }),
    actorId: z.string(),
    actorName: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'StageEvent' });
export type StageEventResponse = z.input<typeof stageEventSchema>;

export const commentSchema = z
  .object({
    type: z.literal('comment'),
    id: z.string(),
    storeId: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    body: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type CommentResponse = z.input<typeof commentSchema>;

export const stageEventPageSchema = createPageSchema(stageEventSchema);
export const commentPageSchema = createPageSchema(commentSchema);
export const timelinePageSchema = createPageSchema(z.union([stageEventSchema, commentSchema]));
