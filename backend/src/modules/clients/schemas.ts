import { z } from 'zod';
import { CLIENT_STATUSES } from '../../domain/enums.ts';
import {
  idField,
  nameField,
  optionalNoteField,
  phoneField,
  timestampSchema,
  updatedAtField,
} from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

const statusSchema = z.enum(CLIENT_STATUSES);

export const clientSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    contactName: z.string(),
    contactPhone: z.string(),
    address: z.string(),
    notes: z.string(),
    status: statusSchema,
    statusReason: z.string().nullable(),
    ownerId: z.string(),
    ownerName: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Client' });
export type ClientResponse = z.input<typeof clientSchema>;

const clientSummarySchema = z
  .object({ id: z.string(), name: z.string(), status: statusSchema.optional() })
  .meta({
    id: 'ClientSummary',
    description: 'An engineer gets the name; a partner also gets the status.',
  });

export const visibleClientSchema = z
  .union([clientSchema, clientSummarySchema])
  .meta({ id: 'VisibleClient' });
export type VisibleClientResponse = z.input<typeof visibleClientSchema>;

export const clientPageSchema = createPageSchema(visibleClientSchema);

export const listClientsQuerySchema = searchQuerySchema.extend({ status: statusSchema.optional() });
export type ListClientsQuery = z.output<typeof listClientsQuerySchema>;

export const createClientBodySchema = z.object({
  name: nameField,
  contactName: nameField,
  contactPhone: phoneField,
  address: nameField,
  notes: optionalNoteField.optional(),
  ownerId: idField.optional(),
});
export type CreateClientBody = z.output<typeof createClientBodySchema>;

export const updateClientBodySchema = createClientBodySchema
  .partial()
  .extend({ updatedAt: updatedAtField });
export type UpdateClientBody = z.output<typeof updateClientBodySchema>;

export const changeClientStatusBodySchema = z.object({
  status: statusSchema,
  reason: optionalNoteField.optional(),
  updatedAt: updatedAtField,
});
export type ChangeClientStatusBody = z.output<typeof changeClientStatusBodySchema>;
