import { z } from 'zod';
import {
  nameField,
  phoneField,
  sharePctField,
  timestampSchema,
  updatedAtField,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/paging.ts';

export const partnerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    contactPhone: z.string(),
    defaultSharePct: z.number(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Partner' });

export const partnerPageSchema = createPageSchema(partnerSchema);

export const createPartnerBodySchema = z.object({
  name: nameField,
  contactPhone: phoneField,
  defaultSharePct: sharePctField,
});

export const updatePartnerBodySchema = createPartnerBodySchema
  .partial()
  .extend({ updatedAt: updatedAtField });
